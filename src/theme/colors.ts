export const lightColors = {
  background: '#F7F6F4',
  surface: '#FFFFFF',
  surfaceSunken: '#F1EFEC',
  text: '#1C1917',
  textMuted: '#69625D',
  border: '#E7E5E4',
  borderStrong: '#D6D3D1',
  /** The outline of an unchecked control, with a contrast of 3:1 on `surface`. */
  outline: '#8F8882',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryTint: '#EAF1FF',
  primaryBorder: '#D3E1FD',
  warning: '#9A4B08',
  warningTint: '#FEF1D6',
  success: '#047857',
  successTint: '#DDF5EA',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  violet: '#6D28D9',
  violetTint: '#F0E9FE',
  accent: '#F59E0B',
  vote: '#E11D48',
  /** Toasts and the offline banner. */
  inverseSurface: '#292524',
  onInverse: '#FAFAF9',
  inversePrimary: '#93C5FD',
  /** Content on a photo, a cover, a gradient, or a kind, tag or avatar colour. */
  onImage: '#FFFFFF',
  /** The unfilled part of a bar on a gradient. */
  onImageTrack: 'rgba(255, 255, 255, 0.25)',
  onImageDanger: '#FF8A8A',
  /** A translucent fill behind `onImage` content. */
  imageScrim: 'rgba(15, 23, 42, 0.6)',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  /** Behind a full-screen photo. */
  photoBackground: '#000000',
  /** Behind the caption of a full-screen photo, dark enough for `onImage` text over white. */
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  /** A control on a full-screen photo, which must also show on `photoBackground`. */
  photoControl: '#34363B',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F172A',
  surface: '#1E293B',
  surfaceSunken: '#273449',
  text: '#F1F5F9',
  textMuted: '#A2B1C6',
  border: '#2C3A50',
  borderStrong: '#3B4A61',
  outline: '#72829B',
  primary: '#7DB4FF',
  onPrimary: '#0B1B3A',
  primaryTint: '#15264A',
  primaryBorder: '#24407A',
  warning: '#FBBF58',
  warningTint: '#3B2C12',
  success: '#5BE0AE',
  successTint: '#10372F',
  danger: '#FCA5A5',
  dangerTint: '#42202A',
  violet: '#C4B5FD',
  violetTint: '#2A2154',
  accent: '#F59E0B',
  vote: '#FB7185',
  inverseSurface: '#36455E',
  onInverse: '#F8FAFC',
  inversePrimary: '#A8CEFF',
  onImage: '#FFFFFF',
  onImageTrack: 'rgba(255, 255, 255, 0.25)',
  onImageDanger: '#FF8A8A',
  imageScrim: 'rgba(2, 6, 23, 0.6)',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  photoBackground: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  photoControl: '#34363B',
};

/** The foreground and background of each meaning that a badge, banner or icon can carry. */
export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'surfaceSunken' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  onImage: { foreground: 'onImage', background: 'imageScrim' },
  onPhoto: { foreground: 'onImage', background: 'photoControl' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;

export const avatarColors = [
  '#BE185D',
  '#0F766E',
  '#6D28D9',
  '#B45309',
  '#1D4ED8',
  '#4D7C0F',
  '#A21CAF',
  '#B91C1C',
  '#0369A1',
  '#713F12',
];
/** For a user who is shown outside a trip, or who has left it. */
export const neutralAvatarColor = '#52637D';

export const gradients = {
  brand: ['#2563EB', '#1E3A8A'],
  /** From top to bottom, behind text at the lower edge of an image. */
  imageScrim: ['rgba(15, 23, 42, 0)', 'rgba(15, 23, 42, 0.72)'],
  /** From top to bottom, for an image that also lies behind the status bar. */
  heroScrim: [
    'rgba(15, 23, 42, 0.32)',
    'rgba(15, 23, 42, 0.1)',
    'rgba(15, 23, 42, 0.55)',
    'rgba(15, 23, 42, 0.8)',
  ],
} as const;
