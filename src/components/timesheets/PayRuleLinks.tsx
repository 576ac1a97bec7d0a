import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MenuRow } from '../buttons/MenuRow';
import { PillButton } from '../buttons/PillButton';
import { Sheet } from '../sheets/Sheet';

const RULES = [
  { screen: 'WageAreas', words: 'wageArea', icon: Banknote },
  { screen: 'Holidays', words: 'holiday', icon: CalendarDays },
] as const;

/** From this window width, each link fits beside the period switcher. */
const SIDE_BY_SIDE_FROM = 1120;

export function PayRuleLinks() {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const links = RULES.map(({ screen, words, icon }) => ({
    icon,
    label: t(`${words}.title`),
    detail: t(`${words}.summary`),
    onPress() {
      setOpen(false);
      navigation.navigate(screen);
    },
  }));

  if (useWindowDimensions().width >= SIDE_BY_SIDE_FROM) {
    return links.map(link => (
      <PillButton key={link.label} variant="quiet" {...link} />
    ));
  }
  return (
    <>
      <PillButton
        variant="quiet"
        label={t('payRules')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('payRules')} onClose={() => setOpen(false)}>
          <View>
            {links.map(link => (
              <MenuRow key={link.label} {...link} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
