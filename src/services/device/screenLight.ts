import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';

/** Turns the screen up full, and returns the function that puts it back. */
export type BrightenScreen = () => () => void;

/** On Android the level is the window's own, and this hands it back to the system. */
const FOLLOW_SYSTEM = -1;

let lastChange: Promise<unknown> = Promise.resolve();

function inTurn(change: () => Promise<void>) {
  lastChange = lastChange.then(change).catch(console.warn);
}

export const brightenScreen: BrightenScreen = () => {
  let before = FOLLOW_SYSTEM;
  inTurn(async () => {
    if (Platform.OS === 'ios') {
      before = await getBrightnessLevel();
    }
    await setBrightnessLevel(1);
  });
  return () => inTurn(() => setBrightnessLevel(before));
};
