import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FlagList } from '../../components/flags/FlagList';
import { FlagPage } from './FlagPage';
import { ConnectionNotice } from '../../components/live/ConnectionNotice';
import { WatchBar } from '../../components/watch/WatchBar';
import { useIsWide } from '../../hooks/useIsWide';
import { themedStyles } from '../../themes/theme';

export function FlagsScreen() {
  const { t } = useTranslation('flags');
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [chosenId, choose] = useState<string>();
  const openPage = useCallback(
    (flagId: string) => navigation.navigate('FlagDetail', { flagId }),
    [navigation],
  );

  return (
    <View style={styles.beside}>
      <View style={isWide ? styles.deskList : styles.phoneList}>
        <FlagList
          chosenId={isWide ? chosenId : undefined}
          onOpen={isWide ? choose : openPage}
        >
          <ConnectionNotice poll="flags" />
          <WatchBar />
        </FlagList>
      </View>
      {isWide && (
        <View
          role="region"
          aria-label={t('detailTitle')}
          style={styles.evidence}
        >
          {chosenId ? (
            <FlagPage key={chosenId} flagId={chosenId} />
          ) : (
            <EmptyState
              icon={Flag}
              title={t('chooseTitle')}
              message={t('chooseMessage')}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  beside: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  phoneList: { flex: 1 },
  deskList: { width: '40%', minWidth: 340, maxWidth: 480 },
  evidence: {
    flex: 1,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
}));
