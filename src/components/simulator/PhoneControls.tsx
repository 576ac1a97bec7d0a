import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import {
  changeSimulatedPhone,
  simulatedPhone,
} from '../../services/device/simulatedPhone';
import { PERMISSION_ORDER } from '../../services/permissions/permissions';
import { radius, space } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { Card } from '../cards/Card';
import { distanceWords } from '../duty/positionWords';
import { ChoiceChips } from '../inputs/Chips';
import { SwitchRow } from '../inputs/ToggleRows';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { AorMap } from '../maps/AorMap';
import { Txt } from '../text/Txt';
import { RingCheckButton } from './RingCheckButton';
import { useSimulatedWalk } from './useSimulatedWalk';

const ACCURACIES_M = [8, 35, 120];
const SWITCHES = ['airplaneMode', 'mocked', 'locationOn', 'webcam'] as const;
const RESULTS = [
  'passed',
  'cancelled',
  'failed',
  'locked_out',
  'not_enrolled',
  'no_hardware',
] as const;

export function PhoneControls() {
  const { t } = useTranslation(['simulator', 'permissions']);
  const phone = useObservable(simulatedPhone);
  const { post, position, goInside, walkOutside } = useSimulatedWalk();
  return (
    <ScrollView contentContainerStyle={styles.controls}>
      <Txt variant="caption" tone="muted">
        {t('about')}
      </Txt>
      <Stack gap="sm">
        <AorMap
          label={t('map')}
          areas={post && [{ id: post.id, aor: post.aor }]}
          ownFix={position && { ...position, accuracyM: phone.accuracyM }}
          onPress={tapped => changeSimulatedPhone({ position: tapped })}
          controls="recentre"
          style={styles.map}
        />
        <Txt variant="caption" tone="muted">
          {t('tapMap')}
        </Txt>
        <Row wrap>
          {[
            { label: t('goInside'), onPress: goInside },
            { label: t('walkOutside'), onPress: walkOutside },
          ].map(walk => (
            <PillButton
              key={walk.label}
              {...walk}
              variant="secondary"
              disabled={!post}
              style={styles.walk}
            />
          ))}
        </Row>
        <RingCheckButton />
      </Stack>
      {phone.notices.length > 0 && (
        <Section title={t('notices')}>
          {phone.notices.map(({ id, title, body }) => (
            <Card key={id}>
              <Txt variant="label">{title}</Txt>
              <Txt variant="caption" tone="muted">
                {body}
              </Txt>
            </Card>
          ))}
        </Section>
      )}
      <ChoiceChips
        label={t('accuracy')}
        choices={ACCURACIES_M.map(value => ({
          value,
          label: distanceWords(value),
        }))}
        value={phone.accuracyM}
        onChange={accuracyM => changeSimulatedPhone({ accuracyM })}
      />
      <Stack gap="xs">
        {SWITCHES.map(name => (
          <SwitchRow
            key={name}
            label={t(name)}
            value={phone[name]}
            onChange={on => changeSimulatedPhone({ [name]: on })}
          />
        ))}
      </Stack>
      <ChoiceChips
        label={t('biometric')}
        choices={RESULTS.map(value => ({ value, label: t(`result.${value}`) }))}
        value={phone.biometric as (typeof RESULTS)[number]}
        onChange={biometric => changeSimulatedPhone({ biometric })}
      />
      <Section title={t('permissions')}>
        <Stack gap="xs">
          {PERMISSION_ORDER.map(name => (
            <SwitchRow
              key={name}
              label={t(`permissions:rows.${name}.title`)}
              value={phone.permissions[name] === 'granted'}
              onChange={on =>
                changeSimulatedPhone({
                  permissions: {
                    ...phone.permissions,
                    [name]: on ? 'granted' : 'blocked',
                  },
                })
              }
            />
          ))}
        </Stack>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.lg, padding: space.lg, paddingTop: 0 },
  map: { height: 220, borderRadius: radius.card },
  walk: { flexGrow: 1 },
});
