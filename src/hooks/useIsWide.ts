import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../themes/metrics';

/** True on a desk or a large tablet. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
