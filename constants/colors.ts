/** Colours that are the same in both themes. */
const fixedColors = {
  /** Text and icons on a gradient, a solid fill, an avatar or video. */
  onFill: '#FFFFFF',
  primaryFill: '#00756B',
  dangerFill: '#C41C1C',
  /** The logo on a dark background. */
  brandAccent: '#5CE0D2',
  /** Translucent fill for a label on a gradient. */
  highlight: 'rgba(255, 255, 255, 0.14)',
  /** Translucent fill behind a sheet, or behind a label on video. */
  scrim: 'rgba(0, 0, 0, 0.62)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F6F6',
  border: '#E1E6E6',
  inputBorder: '#869092',
  text: '#11181C',
  textSecondary: '#5A6466',
  primary: '#00756B',
  primarySurface: '#E6F8F6',
  success: '#0B6E2E',
  successSurface: '#E5F6EA',
  warning: '#875300',
  warningSurface: '#FFF3DC',
  info: '#2238B8',
  infoSurface: '#ECEFFF',
  danger: '#C41C1C',
  dangerSurface: '#FDECEC',
  star: '#B87400',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#0E1617',
  surface: '#172223',
  surfaceMuted: '#1F2C2D',
  border: '#2A3839',
  inputBorder: '#6B7A7C',
  text: '#F2F6F6',
  textSecondary: '#A3B0B1',
  primary: '#5CE0D2',
  primarySurface: '#123330',
  success: '#7ADB96',
  successSurface: '#12301C',
  warning: '#F5C46B',
  warningSurface: '#33270F',
  info: '#A9B6FF',
  infoSurface: '#1B2148',
  danger: '#FF8A8A',
  dangerSurface: '#3A1717',
  star: '#F5C46B',
};

/** The foreground and background colour of each status tone. */
export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  live: { foreground: 'onFill', background: 'dangerFill' },
  onGradient: { foreground: 'onFill', background: 'highlight' },
  onMedia: { foreground: 'onFill', background: 'scrim' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;

export const gradients = {
  primary: ['#00857A', '#00635B'],
  hero: ['#00635B', '#062B2A'],
} as const;

export const avatarColors = [
  '#1F4E9E',
  '#7B3F9E',
  '#A8431B',
  '#356B2D',
  '#875300',
  '#00635B',
  '#9C2F5B',
] as const;

/** A QR code stays dark on light in both themes, because scanners expect that. */
export const qrCodeColors = { foreground: '#062B2A', background: '#FFFFFF' } as const;

export const roadSceneColors = {
  sky: {
    night: ['#062B2A', '#00857A'],
    dawn: ['#3B3050', '#B8703A'],
    dusk: ['#1B2148', '#7B3F9E'],
  },
  hills: '#0B3B38',
  ground: '#082827',
  road: '#0E1617',
  edgeLine: '#5CE0D2',
  centreLine: '#F5C46B',
} as const;
