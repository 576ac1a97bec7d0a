import type { Post } from '@guard/core/schemas/post';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { Card } from '../cards/Card';
import { Row } from '../layout/Stack';
import { distanceText } from '../maps/scene/distanceText';
import { Badge } from '../text/Badge';
import { Txt } from '../text/Txt';

interface Props {
  post: Post;
  /** Given only where they are many. */
  doubtfulBreaches?: number;
}

export function PostCard({ post, doubtfulBreaches }: Props) {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const shape =
    post.shape === 'circle'
      ? t('circleOf', { radius: distanceText(post.radiusM) })
      : t('polygonOf', { corners: post.polygon.length });
  const facts = [
    t(`type.${post.type}`),
    shape,
    post.roundTheClock && t('roundTheClockShort'),
  ];
  const isDoubted = post.active && !!doubtfulBreaches;
  return (
    <Card bar={isDoubted ? 'warn' : post.active ? 'good' : 'neutral'}>
      <Row>
        <Tappable
          onPress={() => navigation.navigate('PostForm', { postId: post.id })}
          style={styles.words}
        >
          <Txt variant="heading">{post.name}</Txt>
          <Txt tone="muted">{post.client}</Txt>
          <Txt variant="caption" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Txt>
          {isDoubted && (
            <Badge
              tone="warn"
              icon={LocateOff}
              label={t('doubted', { breaches: doubtfulBreaches })}
            />
          )}
          {!post.active && <Badge label={t('inactive')} />}
        </Tappable>
        <IconButton
          icon={CalendarDays}
          label={t('rosterOf', { name: post.name })}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Roster',
              params: { postId: post.id },
            })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs } });
