import type { Statement } from '@guard/core/schemas/statement';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../buttons/PillButton';
import { ClaimCard } from '../../claims/ClaimCard';
import { Section } from '../../layout/Section';
import { Txt } from '../../text/Txt';
import { canDecide, seenLineOf } from '../decisions/decision';
import type { StatementActions } from './actions';

export function Claims({
  statement,
  onDecide,
}: StatementActions & { statement: Statement }) {
  const { t } = useTranslation('timesheets');
  const line = seenLineOf(statement);
  return statement.claims.length > 0 ? (
    <Section
      title={t('section.claims')}
      action={
        onDecide &&
        line &&
        canDecide('takeBack', line) && (
          <PillButton
            variant="quiet"
            label={t('decision.takeBack')}
            onPress={() => onDecide('takeBack')}
          />
        )
      }
    >
      {statement.claims.map(claim => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
      {!line && (
        <Txt variant="caption" tone="muted">
          {t('claim.afterShift')}
        </Txt>
      )}
    </Section>
  ) : null;
}
