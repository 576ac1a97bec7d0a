import type { Verdict } from '@guard/core/geofence/aor';
import type { Colors } from '../../../themes/colors';
import { useTheme, type ThemeName } from '../../../themes/theme';
import type { AreaTone } from './mapContent';

const grounds: Record<
  ThemeName,
  { ground: string; minorLine: string; majorLine: string }
> = {
  dark: { ground: '#0E1211', minorLine: '#161C1A', majorLine: '#242D2A' },
  light: { ground: '#F3F5F2', minorLine: '#E9EDE8', majorLine: '#D6DDD6' },
};

/** The blue that every map uses for "you are here". */
export const OWN_DOT = { fill: '#2F80ED', ring: '#2F80ED2E', edge: '#FFFFFF' };

export const useMapGround = () => grounds[useTheme().name];

export function areaColors(colors: Colors, tone: AreaTone = 'normal') {
  const { fill, text } = {
    normal: colors.good,
    alert: colors.bad,
    muted: { fill: colors.neutral.fill, text: colors.neutral.fill },
  }[tone];
  return { stroke: text, fill: `${fill}29` };
}

export const verdictColor = (colors: Colors, verdict: Verdict) =>
  ({
    inside: colors.good.text,
    outside: colors.bad.fill,
    unknown: colors.neutral.fill,
  })[verdict] ?? colors.neutral.fill;
