const LIGHT_COLORS = {
  background: '#f5f7f8',
  card: '#ffffff',
  fill: '#eef2f3',
  text: '#14201f',
  textMuted: '#5c6b6d',
  border: '#e0e6e7',
  inputBorder: '#849395',
  primary: '#087a70',
  onPrimary: '#ffffff',
  primarySoft: '#e1f3f1',
  success: '#15753a',
  successSoft: '#e3f4e8',
  danger: '#c22727',
  dangerSoft: '#fdeaea',
  warning: '#935708',
  warningSoft: '#fdf1d9',
  modelSurface: '#e9ddc8',
  toothCrown: '#ffffff',
  toothRoot: '#f2ebdd',
  toothRootOutline: '#ddd0b6',
  normBand: '#9cc7aa',
  selection: '#087a7033',
  backdrop: '#0b101180',
  shadow: '#087a7047',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Palette = {
  background: '#0b1011',
  card: '#141b1d',
  fill: '#1d2628',
  text: '#e8eeee',
  textMuted: '#97a6a8',
  border: '#273235',
  inputBorder: '#667577',
  primary: '#3cc9b9',
  onPrimary: '#04211e',
  primarySoft: '#12332f',
  success: '#5ed68a',
  successSoft: '#14301f',
  danger: '#ff8a85',
  dangerSoft: '#3a1a1a',
  warning: '#f5bf54',
  warningSoft: '#372a10',
  modelSurface: '#e9ddc8',
  toothCrown: '#d9e1e0',
  toothRoot: '#363c39',
  toothRootOutline: '#4b524c',
  normBand: '#2f6b47',
  selection: '#3cc9b94d',
  backdrop: '#000000a6',
  shadow: '#00000080',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const COLOR_NAMES = Object.keys(LIGHT_COLORS) as ColorName[];

/** Foreground and background colors of each semantic tone. */
export const TONE_COLORS = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

/** One shade is the avatar's fill and the other its initials; the dark scheme swaps them. */
export const AVATAR_COLORS = [
  { light: '#ead7f5', dark: '#4f1a6e' },
  { light: '#f5e4d5', dark: '#63380f' },
  { light: '#d7f3d7', dark: '#175a19' },
  { light: '#d6eaf5', dark: '#14496b' },
  { light: '#f6eec2', dark: '#574a08' },
  { light: '#d8e0f5', dark: '#1c3470' },
  { light: '#bfeae4', dark: '#0a554e' },
  { light: '#fadbd4', dark: '#772414' },
  { light: '#dde3ea', dark: '#334252' },
  { light: '#f5d7e1', dark: '#6e1836' },
];

/** Returns the CSS variable through which Tailwind classes read the color `name`. */
export function getColorVariable(name: ColorName): string {
  return `--color-${name}`;
}
