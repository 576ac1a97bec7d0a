import { SECOND } from '@guard/core/time/units';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useIsInView } from '../../hooks/useIsInView';
import { useNow } from '../../hooks/useNow';
import { useObservable } from '../../hooks/useObservable';
import { liveApi } from '../../redux/endpoints/live';
import { useStoreSelector } from '../../redux/store';
import { flagNews } from '../../services/watch/flagNews';
import { iconSize, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Row } from '../layout/Stack';
import { Txt } from '../text/Txt';

/** Long enough that one lost poll raises no alarm. */
const QUIET_FOR = 4 * SECOND;

const livePicture = liveApi.endpoints.livePicture.select();

/** Says how old the screen is once its poll stops being answered. */
export function ConnectionNotice({ poll }: { poll: 'live' | 'flags' }) {
  const heardAt = {
    live: useStoreSelector(state => livePicture(state).data?.heardAt),
    flags: useObservable(flagNews, news => news?.heardAt),
  }[poll];
  const isInView = useIsInView();
  const [silentSince, setSilentSince] = useState<number>();
  useEffect(() => {
    if (isInView) {
      const timer = setTimeout(() => setSilentSince(heardAt), QUIET_FOR);
      return () => clearTimeout(timer);
    }
  }, [heardAt, isInView]);

  return (
    heardAt !== undefined &&
    heardAt === silentSince && <Age heardAt={heardAt} />
  );
}

function Age({ heardAt }: { heardAt: number }) {
  const { t } = useTranslation('live');
  const format = useFormat();
  const { tint, text } = useTheme().colors.warn;
  const now = useNow();
  return (
    <Row gap="md" style={[styles.band, { backgroundColor: tint }]}>
      <CloudOff size={iconSize.medium} color={text} aria-hidden />
      <View style={styles.words}>
        <Txt variant="label" tone="warn" role="alert">
          {t('disconnected')}
        </Txt>
        <Txt variant="caption">
          {t('pictureAge', {
            time: format.time(heardAt),
            age: format.duration(now - heardAt),
          })}
        </Txt>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    marginBottom: space.sm,
  },
  words: { flex: 1 },
});
