import { parsePesos, toPesos } from '@guard/core/money/pesos';
import type { Difference } from '@guard/core/schemas/difference';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../layout/Stack';
import { ValueRow } from '../../text/ValueRow';
import { sumOf } from '../lineFacts';
import { signedPesos } from '../useWording';

export type Unsettled = Pick<Difference, 'unsettledPay'>;

export const unsettledOf = (differences: readonly Unsettled[]) =>
  toPesos(sumOf(differences, each => parsePesos(each.unsettledPay) ?? 0));

export const directionOf = ({ unsettledPay }: Unsettled) =>
  Number(unsettledPay) < 0 ? 'overpaid' : 'owed';

/** What is owed and what was overpaid stand apart, since a net sum would hide the second. */
export function UnsettledSums(props: { differences: readonly Unsettled[] }) {
  const { t } = useTranslation('timesheets');
  const { differences } = props;
  return (
    <Stack gap="sm">
      {(['owed', 'overpaid'] as const).map(direction => {
        const some = differences.filter(
          each => directionOf(each) === direction,
        );
        return (
          some.length > 0 &&
          differences.length > 1 && (
            <ValueRow
              key={direction}
              label={t(`difference.${direction}To`, { count: some.length })}
              value={signedPesos(unsettledOf(some))}
            />
          )
        );
      })}
      <ValueRow
        strong
        label={t('difference.toSettle')}
        value={signedPesos(unsettledOf(differences))}
      />
    </Stack>
  );
}
