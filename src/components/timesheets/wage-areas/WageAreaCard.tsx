import { displayPesos } from '@guard/core/money/pesos';
import type { MinimumWage, WageArea } from '@guard/core/schemas/wageArea';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { trustedNow } from '../../../services/clock/trustedTime';
import { IconButton } from '../../buttons/IconButton';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { Divider } from '../../layout/Divider';
import { Row, Stack } from '../../layout/Stack';
import { Badge } from '../../text/Badge';
import { Txt } from '../../text/Txt';

interface Props {
  area: WageArea;
  postNames: string;
  onEdit: () => void;
  /** With none, for a new rate. */
  onRate: (wage?: MinimumWage) => void;
}

export function WageAreaCard({ area, postNames, onEdit, onRate }: Props) {
  const { t } = useTranslation(['timesheets', 'guards']);
  const format = useFormat();
  const today = format.dateOf(trustedNow());
  const latestFirst = [...area.rates].reverse();
  const current = latestFirst.find(wage => wage.effectiveFrom <= today);
  const named = (label: string) => ({
    label,
    spokenLabel: `${label}: ${area.name}`,
  });

  return (
    <Card
      bar={current && postNames ? 'good' : 'warn'}
      footer={
        <>
          <PillButton
            {...named(t('wageArea.newRate'))}
            variant={area.rates.length > 0 ? 'secondary' : 'primary'}
            icon={Plus}
            onPress={() => onRate()}
          />
          <PillButton
            {...named(t('wageArea.nameAndPosts'))}
            variant="quiet"
            onPress={onEdit}
          />
        </>
      }
    >
      <Stack gap="xs">
        <Txt variant="heading">{area.name}</Txt>
        <Txt variant="caption" tone={postNames ? 'muted' : 'warn'}>
          {postNames || t('wageArea.noPosts')}
        </Txt>
      </Stack>
      <Divider />
      {area.rates.length === 0 && (
        <Txt tone="warn">{t('wageArea.noRates')}</Txt>
      )}
      {latestFirst.map(wage => {
        const from = t('guards:terms.from', {
          date: format.date(wage.effectiveFrom),
        });
        return (
          <Row key={wage.effectiveFrom}>
            <Stack grow gap="xs">
              <Txt>
                {t('wageArea.aDay', { rate: displayPesos(wage.dailyRate) })}
              </Txt>
              <Row wrap>
                <Txt variant="caption" tone="muted">
                  {from}
                </Txt>
                {wage === current && (
                  <Badge tone="good" label={t('guards:terms.current')} />
                )}
              </Row>
            </Stack>
            <IconButton
              icon={Pencil}
              label={`${t('wageArea.correctRateOf', { name: area.name })}: ${from}`}
              onPress={() => onRate(wage)}
            />
          </Row>
        );
      })}
    </Card>
  );
}
