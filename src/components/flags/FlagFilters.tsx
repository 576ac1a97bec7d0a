import { FLAG_KINDS } from '@guard/core/schemas/flagKinds';
import { FLAG_STATES, flagListQuery } from '@guard/core/schemas/flag';
import { useTranslation } from 'react-i18next';
import { EVERY_POST, usePostChoices } from '../../hooks/usePostChoices';
import { rememberedChoice } from '../../services/session/rememberedChoice';
import { FilterChip } from '../inputs/FilterChip';
import { Row } from '../layout/Stack';

export const UNRESOLVED = { state: 'unresolved' } as const;

export const flagFilter = rememberedChoice(
  'flagFilter',
  flagListQuery.pick({ state: true, kind: true, postId: true }),
  UNRESOLVED,
);
type FlagFilter = ReturnType<typeof flagFilter.get>;

interface Props {
  filter: FlagFilter;
  onChange: (filter: FlagFilter) => void;
}

export function FlagFilters({ filter, onChange }: Props) {
  const { t } = useTranslation('flags');
  const posts = usePostChoices(EVERY_POST);
  return (
    <Row wrap>
      <FilterChip
        name={t('filter.state')}
        all={t('filter.anyState')}
        choices={(['unresolved', ...FLAG_STATES] as const).map(value => ({
          value,
          label: t(`state.${value}`),
        }))}
        value={filter.state}
        onChange={state => onChange({ ...filter, state })}
      />
      <FilterChip
        name={t('filter.kind')}
        all={t('filter.anyKind')}
        choices={FLAG_KINDS.map(value => ({
          value,
          label: t(`kind.${value}`),
        }))}
        value={filter.kind}
        onChange={kind => onChange({ ...filter, kind })}
      />
      <FilterChip
        name={t('filter.post')}
        all={t('filter.anyPost')}
        {...posts}
        value={filter.postId}
        onChange={postId => onChange({ ...filter, postId })}
      />
    </Row>
  );
}
