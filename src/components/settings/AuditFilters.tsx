import { AUDIT_ACTIONS, type AuditFilter } from '@guard/core/schemas/audit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { PillButton } from '../buttons/PillButton';
import { FilterChip } from '../inputs/FilterChip';
import { WallClockField } from '../inputs/WallClockField';
import { Row, Stack } from '../layout/Stack';

interface Props {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export const isFiltered = (filter: AuditFilter) =>
  Object.values(filter).some(Boolean);

export function AuditFilters({ filter, onChange }: Props) {
  const { t } = useTranslation(['audit', 'app']);
  const members = shiftsApi.useAssignableMembersQuery({ query: {} });
  const people = useMemo(
    () =>
      members.data?.map(({ id, fullName, role, employeeNo }) => ({
        value: id,
        label: fullName,
        detail: [t(`app:role.${role}`), employeeNo].filter(Boolean).join(' · '),
      })),
    [members.data, t],
  );

  return (
    <>
      <Row wrap>
        <FilterChip
          name={t('filter.person')}
          all={t('filter.anyPerson')}
          choices={people}
          loadError={members.error}
          onRetry={members.refetch}
          value={filter.memberId}
          onChange={memberId => onChange({ ...filter, memberId })}
        />
        <FilterChip
          name={t('filter.kind')}
          all={t('filter.anyKind')}
          choices={AUDIT_ACTIONS.map(value => ({
            value,
            label: t(`action.${value}`),
          }))}
          value={filter.action}
          onChange={action => onChange({ ...filter, action })}
        />
        {isFiltered(filter) && (
          <PillButton
            variant="quiet"
            label={t('filter.clear')}
            onPress={() => onChange({})}
          />
        )}
      </Row>
      <Row>
        {(['from', 'to'] as const).map(end => (
          <Stack key={end} grow>
            <WallClockField
              mode="date"
              label={t(`filter.${end}`)}
              value={filter[end] ?? ''}
              onChange={date => onChange({ ...filter, [end]: date })}
            />
          </Stack>
        ))}
      </Row>
    </>
  );
}
