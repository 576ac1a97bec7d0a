import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { PANEL_PERCENT } from '../maps/MapAndPanel';
import { GuardDetails, type GuardDetailsProps } from './GuardDetails';

const HEIGHTS = [`${PANEL_PERCENT}%`, '100%'];

/** Opens to the height of the list and has no scrim, so the trail stays in sight and in reach. */
export function GuardSheet(details: GuardDetailsProps) {
  return (
    <BottomSheet
      snapPoints={HEIGHTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={details.onClose}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={Grip}
      style={useStyles().sheet}
    >
      <BottomSheetScrollView>
        <GuardDetails key={details.guard.shiftId} {...details} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const Grip = () => <View style={useStyles().grip} />;

const useStyles = themedStyles(colors => ({
  sheet: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));
