import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { agencyApi } from '../../redux/endpoints/agency';
import { MenuRow } from '../buttons/MenuRow';
import { Card } from '../cards/Card';
import { Txt } from '../text/Txt';

const STEPS = [
  { step: 'post', icon: MapPin, screen: 'Posts' },
  { step: 'guard', icon: UserPlus, screen: 'Guards' },
  { step: 'shift', icon: CalendarDays, screen: 'Roster' },
] as const;

/** Leads a new agency to its first shift, then disappears. */
export function FirstSteps() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { data: done } = agencyApi.useSetUpProgressQuery();
  if (!done || done.shift) {
    return null;
  }
  return (
    <Card bar="good">
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('firstSteps.title')}
      </Txt>
      <View>
        {STEPS.map(({ step, icon, screen }) => (
          <MenuRow
            key={step}
            icon={done[step] ? CircleCheck : icon}
            tone={done[step] ? 'good' : undefined}
            label={t(`firstSteps.${step}`)}
            detail={t(
              done[step] ? 'firstSteps.done' : `firstSteps.${step}Hint`,
            )}
            onPress={() => navigation.navigate('Tabs', { screen })}
          />
        ))}
      </View>
    </Card>
  );
}
