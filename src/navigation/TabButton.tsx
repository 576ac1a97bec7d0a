import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '../components/buttons/Tappable';
import { Txt } from '../components/text/Txt';
import { TAB_ICONS, type StaffTab } from '../constants/staffTabs';
import { iconSize, radius, space } from '../themes/metrics';
import { themedStyles, useTheme } from '../themes/theme';
import { useOpenFlagCount } from './useOpenFlagCount';

interface Props {
  tab: StaffTab;
  place: 'bar' | 'rail';
  selected: boolean;
  onPress: () => void;
}

const LARGEST_COUNT = 99;

export function TabButton(props: Props) {
  return props.tab === 'Flags' ? <FlagsTab {...props} /> : <Tab {...props} />;
}

function FlagsTab(props: Props) {
  return <Tab {...props} count={useOpenFlagCount()} />;
}

function Tab({
  tab,
  place,
  selected,
  onPress,
  count,
}: Props & { count?: number }) {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = TAB_ICONS[tab];
  const label = t(`tab.${tab}`);
  const shownCount =
    count && count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count;
  const inRail = place === 'rail';
  return (
    <Tappable
      role="tab"
      aria-label={count ? t('openFlags', { shownCount }) : label}
      aria-selected={selected}
      onPress={onPress}
      style={[styles[place], inRail && selected && styles.tinted]}
    >
      <View style={!inRail && [styles.pill, selected && styles.tinted]}>
        <Icon
          size={iconSize.medium}
          color={selected ? colors.good.text : colors.muted}
          aria-hidden
        />
      </View>
      <Txt
        variant={inRail ? 'label' : 'caption'}
        tone={selected ? 'good' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={inRail ? undefined : 1.2}
        style={inRail && styles.railLabel}
      >
        {label}
      </Txt>
      {!!count && (
        <View style={[styles.badge, !inRail && styles.overIcon]}>
          <Txt variant="caption" allowFontScaling={false} style={styles.count}>
            {shownCount}
          </Txt>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  tinted: { backgroundColor: colors.good.tint },
  railLabel: { flex: 1 },
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.bad.fill,
  },
  overIcon: { position: 'absolute', top: 2, left: '50%', marginLeft: space.xs },
  count: { color: colors.bad.onFill, textAlign: 'center' },
}));
