import type { CallInput } from '@guard/core/api/call';
import type { flagCalls } from '@guard/core/api/flags';
import type { Flag } from '@guard/core/schemas/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { flagsApi } from '../../redux/endpoints/flags';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { nextStates, type FlagMove } from './FlagActions';

interface Props {
  /** What the list shows, loaded or not. */
  filter: CallInput<typeof flagCalls.list>['query'];
  picked: Flag[];
  onPick: (flags: Flag[]) => void;
  onMove: (move: FlagMove) => void;
}

export const canPick = (flag: Flag) => flag.state !== 'resolved';

export function FlagSelection({ filter, picked, onPick, onMove }: Props) {
  const { t } = useTranslation('flags');
  const [loadAll, all] = flagsApi.useLazyAllFlagsQuery({
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });

  async function pickAll() {
    const { data } = await loadAll({
      query: { ...filter, state: filter.state ?? 'unresolved' },
    });
    onPick(data?.filter(canPick) ?? []);
  }

  return (
    <>
      <FailureNotice error={all.error} />
      <Row>
        <Stack grow>
          <Txt variant="label" aria-live="polite">
            {t('bulk.selected', { number: picked.length })}
          </Txt>
        </Stack>
        <PillButton
          variant="quiet"
          label={t(picked.length > 0 ? 'bulk.none' : 'bulk.all')}
          busy={all.isFetching}
          onPress={picked.length > 0 ? () => onPick([]) : pickAll}
        />
      </Row>
      <Row wrap>
        {(['acknowledged', 'resolved'] as const).map(to => {
          const flags = picked.filter(flag =>
            nextStates(flag.state).includes(to),
          );
          return (
            <PillButton
              key={to}
              variant={to === 'resolved' ? 'primary' : 'secondary'}
              label={t(`moveTo.${to}`)}
              disabled={flags.length === 0}
              onPress={() => onMove({ flags, to })}
              style={styles.action}
            />
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
