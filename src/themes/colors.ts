/** What a colour means. No state is told by its tone alone. */
export type Tone = 'good' | 'bad' | 'warn' | 'neutral';

interface ToneColors {
  /** Bars, dots and filled shapes. */
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
  /** Text and icons on the ground, a card or `tint`. */
  text: string;
  /** The ground of a notice or badge. */
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  ground: string;
  card: string;
  cardLine: string;
  field: string;
  tabBar: string;
  /** Sheets and dialogs. */
  raised: string;
  text: string;
  muted: string;
  /** Dividers. */
  line: string;
  /** The edge of a control, which must reach 3:1. */
  outline: string;
  ripple: string;
  scrim: string;
}

const green = { fill: '#62C268', onFill: '#000000' };
const red = { fill: '#E53131', onFill: '#000000' };
const amber = { fill: '#FFB020', onFill: '#000000' };
const grey = { fill: '#8B8B8B', onFill: '#000000' };

export const darkColors: Colors = {
  ground: '#000000',
  card: '#272727',
  cardLine: '#272727',
  field: '#222222',
  tabBar: '#111111',
  raised: '#141414',
  text: '#FFFFFF',
  muted: '#B5B5B5',
  line: '#3D3D3D',
  outline: '#8B8B8B',
  ripple: 'rgba(255,255,255,0.16)',
  scrim: 'rgba(0,0,0,0.72)',
  good: { ...green, text: '#62C268', tint: '#152B17' },
  bad: { ...red, text: '#FF8080', tint: '#3A1414' },
  warn: { ...amber, text: '#FFB020', tint: '#35270A' },
  neutral: { ...grey, text: '#D0D0D0', tint: '#353535' },
};

export const lightColors: Colors = {
  ground: '#FFFFFF',
  card: '#FFFFFF',
  cardLine: '#E0E0E0',
  field: '#F1F1F1',
  tabBar: '#F5F5F5',
  raised: '#FFFFFF',
  text: '#000000',
  muted: '#5F5F5F',
  line: '#E0E0E0',
  outline: '#8B8B8B',
  ripple: 'rgba(0,0,0,0.12)',
  scrim: 'rgba(0,0,0,0.45)',
  good: { ...green, text: '#23752A', tint: '#E8F6E9' },
  bad: { ...red, text: '#C21F1F', tint: '#FDECEC' },
  warn: { ...amber, text: '#8A5A00', tint: '#FFF4DC' },
  neutral: { ...grey, text: '#4A4A4A', tint: '#ECECEC' },
};
