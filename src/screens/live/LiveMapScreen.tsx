import { StyleSheet, View } from 'react-native';
import { Pending } from '../../components/feedback/Pending';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { LiveBoard } from '../../components/live/LiveBoard';
import { LiveHeader } from '../../components/live/LiveHeader';
import { useLivePicture } from '../../components/live/useLivePicture';
import { space } from '../../themes/metrics';

export function LiveMapScreen() {
  const { posts, guards, departures, error, refetch } = useLivePicture();
  return posts && guards && departures ? (
    <LiveBoard posts={posts} guards={guards} departures={departures} />
  ) : (
    <ScreenFrame
      scroll={false}
      width="full"
      header={<LiveHeader isSearching={false} />}
    >
      <View style={styles.waiting}>
        <Pending error={error} onRetry={refetch} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ waiting: { padding: space.lg } });
