import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  surface: '#141416',
  surfaceRaised: '#1C1C1F',
  outline: '#26262A',
  /** Toasts and the track of a toggle that is off. */
  surfaceHighest: '#303035',
  /** A translucent fill that lightens whatever surface it lies on. */
  highlight: 'rgba(255,255,255,0.12)',
  scrim: 'rgba(10,10,12,0.68)',
  /** Replaces `scrim` in the glass look. */
  glassTint: 'rgba(10,10,12,0.45)',
  glassEdge: 'rgba(255,255,255,0.22)',
  /** Added to `scrim`, so that the words already read keep their contrast over a white picture. */
  teleprompterTextArea: 'rgba(10,10,12,0.56)',
  /** Behind the teleprompter's controls. The script fades into it at both ends. */
  teleprompterBar: 'rgba(10,10,12,0.9)',
  teleprompterBarTransparent: 'rgba(10,10,12,0)',
  controlsBackdrop: 'rgba(0,0,0,0.78)',
  edgeFade: 'rgba(0,0,0,0.9)',
  /** Dims the picture beside the 9:16 crop. */
  cropMask: 'rgba(0,0,0,0.4)',
  gridLine: 'rgba(255,255,255,0.32)',
  /** Behind a dialog or sheet. */
  backdrop: 'rgba(0,0,0,0.72)',
  /** Invisible. On Android, a view with no background lets a gesture under it take its touches. */
  touchTarget: '#00000001',
  text: '#F5F5F7',
  textSecondary: '#9B9CA4',
  /** Secondary text on `scrim`, where `textSecondary` lacks contrast over a white picture. */
  textOnScrim: '#D6D7DC',
  textDisabled: '#74757C',
  accent: '#D4FF4F',
  accentMuted: 'rgba(212,255,79,0.13)',
  onAccent: '#101400',
  danger: '#FF453A',
  dangerMuted: 'rgba(255,69,58,0.1)',
  /** A fill under `text`, which has a contrast of only 3.1 on `danger`. */
  dangerDark: '#D7261C',
  warning: '#FFB340',
  warningMuted: 'rgba(255,179,64,0.13)',
} as const;

export type ColorName = keyof typeof colors;

/** `boxShadow` values. The dark ones keep a white shape visible over a white picture. */
export const shadows = {
  marker: '0 0 0 1px rgba(0,0,0,0.3)',
  gridLine: '0 0 0 0.5px rgba(0,0,0,0.3)',
  horizonLine: '0 0 0 1px rgba(0,0,0,0.35)',
  recordButton: '0 0 2px rgba(0,0,0,0.6)',
  targetRing: '0 0 0 1px rgba(0,0,0,0.35), 0 0 0 5px rgba(212,255,79,0.2)',
  draggedCard: `0 8px 24px ${colors.backdrop}`,
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 6,
  selection: 10,
  small: 12,
  overlay: 14,
  card: 18,
  panel: 24,
  sheet: 32,
  full: 999,
} as const;

/** The minimum width and height of anything tappable, in points. */
export const TOUCH_TARGET_SIZE = 44;

/** The largest system text scale that `ControlText` follows. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  mono: 'GeistMono_500Medium',
  monoSemibold: 'GeistMono_600SemiBold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 37, letterSpacing: -0.9 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  chip: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17 },
  footnote: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  titleInput: { fontFamily: fonts.semibold, fontSize: 18 },
  bodyInput: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  countdown: { fontFamily: fonts.monoSemibold, fontSize: 88, lineHeight: 112 },
  dialValue: { fontFamily: fonts.monoSemibold, fontSize: 22, lineHeight: 28 },
  timer: { fontFamily: fonts.monoSemibold, fontSize: 15, lineHeight: 20 },
  modeOption: { fontFamily: fonts.monoSemibold, fontSize: 12, lineHeight: 17, letterSpacing: -0.3 },
  lensLabel: { fontFamily: fonts.monoSemibold, fontSize: 12, lineHeight: 15, letterSpacing: -0.5 },
  monoSmallStrong: { fontFamily: fonts.monoSemibold, fontSize: 11, lineHeight: 15 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 17 },
  monoSmall: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 15 },
  monitorValue: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 17, letterSpacing: -0.2 },
  monitorCompact: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17, letterSpacing: -0.3 },
  dialTick: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 15, letterSpacing: -0.4 },
  dialTitle: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  monitorLabel: {
    fontFamily: fonts.semibold,
    fontSize: 9,
    lineHeight: 12,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
