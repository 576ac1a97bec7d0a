import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { takeBackButton } from '../../services/device/backButton';
import { PANEL_PERCENT } from '../maps/MapAndPanel';
import { useSheetLook } from '../sheets/Sheet';
import { GuardDetails, type GuardDetailsProps } from './GuardDetails';

const HEIGHTS = [`${PANEL_PERCENT}%`, '100%'];

/** Opens to the height of the list and has no scrim, so the trail stays in sight and in reach. */
export function GuardSheet(details: GuardDetailsProps) {
  const close = useStableCallback(details.onClose);
  useFocusEffect(useCallback(() => takeBackButton(close), [close]));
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
