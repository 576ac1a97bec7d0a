import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { handset } from '../../services/device/handset';
import { systemPermissions } from '../../services/device/systemPermissions';
import { PillButton } from '../buttons/PillButton';
import { Card } from '../cards/Card';
import { PickerField } from '../inputs/PickerField';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

/** The makes that share each maker's settings app, as the phones name themselves. */
const FAMILIES = {
  oppo: ['Oppo', 'Realme', 'OnePlus'],
  vivo: ['Vivo', 'iQOO'],
  xiaomi: ['Xiaomi', 'Redmi', 'Poco'],
  samsung: ['Samsung'],
  tecno: ['Tecno', 'Infinix', 'itel'],
};
type Family = keyof typeof FAMILIES;
const familyNames = Object.keys(FAMILIES) as Family[];

const familyOf = (make: string) =>
  familyNames.find(family =>
    FAMILIES[family].some(name => make.includes(name.toLowerCase())),
  ) ?? 'other';

/** Makers add limits of their own, which no app can read or lift. */
export function BatterySteps() {
  const { t } = useTranslation('permissions', { keyPrefix: 'battery' });
  const [family, setFamily] = useState<Family | 'other'>(() =>
    familyOf(handset.make()),
  );
  const steps = [...t(`steps.${family}`).split('\n'), t('last')];
  return (
    <Section title={t('title')}>
      <Txt tone="muted">{t('why')}</Txt>
      <PickerField
        label={t('make')}
        choices={[
          ...familyNames.map(value => ({
            value,
            label: FAMILIES[value].join(', '),
          })),
          { value: 'other' as const, label: t('other') },
        ]}
        value={family}
        onChange={setFamily}
      />
      <Card>
        {steps.map((step, index) => (
          <Row key={step} gap="md" style={styles.step}>
            <Txt variant="label" tone="good">
              {index + 1}
            </Txt>
            <Stack grow>
              <Txt>{step}</Txt>
            </Stack>
          </Row>
        ))}
      </Card>
      <PillButton
        variant="secondary"
        icon={BatteryWarning}
        label={t('open')}
        onPress={systemPermissions.openBatterySettings}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
