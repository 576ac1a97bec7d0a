import type { NativeTouchEvent } from 'react-native';
import { TOUCH_TARGET } from '../../themes/metrics';

const DOUBLE_TAP_MS = 400;

export const isSecondPress = (
  press: NativeTouchEvent,
  first: NativeTouchEvent,
) =>
  press.timestamp - first.timestamp < DOUBLE_TAP_MS &&
  Math.hypot(press.pageX - first.pageX, press.pageY - first.pageY) <
    TOUCH_TARGET / 2;
