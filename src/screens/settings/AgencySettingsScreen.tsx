import {
  agencyChangeSchema,
  CUT_OFFS,
  PAY_PERIOD_TYPES,
  REST_DAY_RULES,
  PRESENCE_CHECKS_MAX,
  type Agency,
} from '@guard/core/schemas/agency';
import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';
import Timer from 'lucide-react-native/icons/timer';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ChoiceChips } from '../../components/inputs/Chips';
import { FormField } from '../../components/inputs/FormField';
import { FormTextField } from '../../components/inputs/FormTextField';
import { SwitchRow } from '../../components/inputs/ToggleRows';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Txt } from '../../components/text/Txt';
import { useApiForm } from '../../hooks/useApiForm';
import { useFreshData } from '../../hooks/useFreshData';
import { agencyApi } from '../../redux/endpoints/agency';
import { updateAgency } from '../../services/session/session';

const NUMBER_FIELDS = [
  { name: 'pingIntervalSec', icon: Radio },
  { name: 'breachGraceSec', icon: Hourglass },
  { name: 'accuracyLimitM', icon: Crosshair },
  { name: 'lateToleranceMin', icon: Timer },
] as const;

const CHECK_COUNTS = Array.from(
  { length: PRESENCE_CHECKS_MAX + 1 },
  (_, value) => ({ value, label: String(value) }),
);

export function AgencySettingsScreen() {
  const { t } = useTranslation('settings');
  const query = agencyApi.useAgencyQuery();
  const agency = useFreshData(query);
  return agency ? (
    <AgencyForm agency={agency} />
  ) : (
    <ScreenFrame header={<ScreenHeader back title={t('agency.title')} />}>
      <Pending error={query.error} onRetry={query.refetch} />
    </ScreenFrame>
  );
}

function AgencyForm({ agency }: { agency: Agency }) {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const [update] = agencyApi.useUpdateAgencyMutation();
  const form = useApiForm({
    schema: agencyChangeSchema,
    defaultValues: {
      ...agency,
      pingIntervalSec: String(agency.pingIntervalSec),
      breachGraceSec: String(agency.breachGraceSec),
      accuracyLimitM: String(agency.accuracyLimitM),
      lateToleranceMin: String(agency.lateToleranceMin),
    },
    save: (_, edited) => update({ body: edited }).unwrap(),
    onSaved(saved) {
      updateAgency(saved);
      toast.success(t('agency.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const payPeriod = useWatch({ control, name: 'payPeriod' });

  return (
    <ScreenFrame
      header={<ScreenHeader back title={t('agency.title')} />}
      footer={
        <>
          <FailureNotice error={form.failure} />
          <PillButton
            label={t('common:save')}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <Txt tone="muted">{t('agency.intro')}</Txt>
      {NUMBER_FIELDS.map(({ name, icon }) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`field.${name}`)}
          hint={t(`hint.${name}`)}
          icon={icon}
          inputMode="numeric"
        />
      ))}
      <FormField
        control={control}
        name="presenceChecks"
        render={field => (
          <ChoiceChips
            {...field}
            value={Number(field.value)}
            label={t('field.presenceChecks')}
            hint={t('hint.presenceChecks')}
            choices={CHECK_COUNTS}
          />
        )}
      />
      <FormField
        control={control}
        name="compareFaces"
        render={({ value = true, onChange }) => (
          <SwitchRow
            label={t('field.compareFaces')}
            detail={t('hint.compareFaces')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="payPeriod"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('field.payPeriod')}
            hint={t('hint.payPeriod')}
            choices={PAY_PERIOD_TYPES.map(value => ({
              value,
              label: t(`payPeriod.${value}`),
            }))}
          />
        )}
      />
      {payPeriod === 'semi_monthly' && (
        <FormField
          control={control}
          name="cutOff"
          render={field => (
            <ChoiceChips
              {...field}
              label={t('field.cutOff')}
              choices={CUT_OFFS.map(value => ({
                value,
                label: t(`cutOff.${value}`),
              }))}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="restDayRule"
        render={field => (
          <ChoiceChips
            {...field}
            label={t('field.restDayRule')}
            hint={t('hint.restDayRule')}
            choices={REST_DAY_RULES.map(value => ({
              value,
              label: t(`restDayRule.${value}`),
            }))}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('field.name')}
        icon={Building}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="timezone"
        label={t('field.timezone')}
        hint={t('hint.timezone')}
        icon={Globe}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ScreenFrame>
  );
}
