import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

const SHIELD =
  'M50 6 L84 18 Q87 19 87 22 V48 C87 70 72 86 50 95 C28 86 13 70 13 48 V22 Q13 19 16 18 Z';
const PIN =
  'M50 25 C39.5 25 31.5 33 31.5 43.2 C31.5 56 50 75 50 75 S68.5 56 68.5 43.2 C68.5 33 60.5 25 50 25 Z M50 36 a7.2 7.2 0 1 0 0 14.4 a7.2 7.2 0 1 0 0 -14.4 Z';

export function Logo({ size = 72 }: { size?: number }) {
  const { fill, onFill } = useTheme().colors.good;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={SHIELD} fill={fill} />
      <Path d={PIN} fill={onFill} fillRule="evenodd" />
    </Svg>
  );
}
