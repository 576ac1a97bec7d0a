import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackParams } from '../../../constants/routes';
import { ChoiceChips } from '../../inputs/Chips';
import { Row } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { PlacePicker } from '../PlacePicker';

type Params = StackParams['NeedsReview'];

interface Props {
  params: Params;
  onChange: (params: Partial<Params>) => void;
}

/** What the review shows, and of which posts. */
export function ReviewControls({ params, onChange }: Props) {
  const { t } = useTranslation(['timesheets', 'app']);
  const { periodId, cause } = params;
  return (
    <Row wrap gap="md">
      <View style={styles.what}>
        {cause ? (
          <Txt tone="muted">
            {t(`groupMeans.${cause}`, t('app:unknownMeaning'))}
          </Txt>
        ) : (
          <ChoiceChips
            hideLabel
            label={t('review.show')}
            value={params.show}
            onChange={show => onChange({ show })}
            choices={([undefined, 'unreviewed', 'reviewed'] as const).map(
              value => ({
                value,
                label: t(`review.${value ?? 'groups'}`),
              }),
            )}
          />
        )}
      </View>
      <View style={styles.where}>
        <PlacePicker
          periodId={periodId}
          scope={params}
          onChange={place =>
            onChange({ client: undefined, postId: undefined, ...place?.scope })
          }
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  what: { flexGrow: 3, flexShrink: 1, flexBasis: 360 },
  where: { flexGrow: 1, flexBasis: 240 },
});
