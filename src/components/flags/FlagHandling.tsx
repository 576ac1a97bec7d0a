import { deducts } from '@guard/core/schemas/flagKinds';
import type { Flag } from '@guard/core/schemas/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../themes/metrics';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';
import { Quote } from '../text/Quote';
import { Txt } from '../text/Txt';

/** What the guard said, and who acknowledged or resolved the flag, when and why. */
export function FlagHandling({ flag, brief }: { flag: Flag; brief: boolean }) {
  const { t } = useTranslation('flags');
  const format = useFormat();
  const step = (
    key: 'acknowledgedBy' | 'resolvedBy',
    name: string | null,
    at: string | null,
  ) =>
    name !== null &&
    at !== null && (
      <Txt variant="caption" tone="muted">
        {t(key, { name, when: format.dateTime(at) })}
      </Txt>
    );

  return (
    <>
      {!!flag.explanation && (
        <Txt>{t('guardSays', { words: flag.explanation })}</Txt>
      )}
      {step('acknowledgedBy', flag.acknowledgedByName, flag.acknowledgedAt)}
      {step('resolvedBy', flag.resolvedByName, flag.resolvedAt)}
      {flag.outcome && (
        <Txt variant="label">{t(`outcome.${flag.outcome}`)}</Txt>
      )}
      {brief ? (
        <LatestNote flag={flag} />
      ) : (
        !!flag.notes?.length && (
          <Stack gap="sm" style={styles.notes}>
            {flag.notes.map(({ at, byName, text }, index) => (
              <Quote
                key={index}
                by={t('noteBy', { name: byName, when: format.dateTime(at) })}
                words={text}
              />
            ))}
          </Stack>
        )
      )}
      {flag.state === 'resolved' && <StillDeducting flag={flag} />}
    </>
  );
}

export function LatestNote({ flag }: { flag: Flag }) {
  const { t } = useTranslation('flags');
  return !!flag.note && <Txt>{t('noteReads', { words: flag.note })}</Txt>;
}

/** Resolving a flag does not stop what raised it. */
export function StillDeducting({ flag }: { flag: Flag }) {
  const { t } = useTranslation('flags');
  return (
    deducts(flag.kind) &&
    !flag.closedAt &&
    !flag.withdrawn && (
      <Notice tone="warn" message={t(`stillGoing.${flag.kind}`)} />
    )
  );
}

const styles = StyleSheet.create({ notes: { marginVertical: space.sm } });
