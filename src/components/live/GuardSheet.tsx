import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { PANEL_PERCENT } from '../maps/MapAndPanel';
import { useSheetLook } from '../sheets/Sheet';
import { GuardDetails, type GuardDetailsProps } from './GuardDetails';

const HEIGHTS = [`${PANEL_PERCENT}%`, '100%'];

function useAndroidBack(onBack: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        }).remove;
      }
    }, [onBack]),
  );
}

/** Opens to the height of the list and has no scrim, so the trail stays in sight and in reach. */
export function GuardSheet(details: GuardDetailsProps) {
  useAndroidBack(details.onClose);
  return (
    <BottomSheet
      snapPoints={HEIGHTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={details.onClose}
      {...useSheetLook()}
    >
      <BottomSheetScrollView>
        <GuardDetails key={details.guard.shiftId} {...details} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
