const sharedColors = {
  brand: '#17356b',
  brandDark: '#0e2249',
  onBrand: '#ffffff',
  onBrandSecondary: '#d3dcf0',
  onBrandSurface: 'rgba(255, 255, 255, 0.16)',
  highlight: '#ffe27a',
  onHighlight: '#0e2249',
  positiveFill: '#22704f',
  negativeFill: '#b93636',
  neutralFill: '#59627c',
  scrim: 'rgba(6, 14, 32, 0.6)',
  transparent: 'transparent',
};

export const dayColors = {
  ...sharedColors,
  page: '#f5f1e8',
  card: '#ffffff',
  raised: '#ffffff',
  inset: '#e9e5db',
  text: '#14284d',
  textSecondary: '#59627c',
  divider: '#dfe3ec',
  fieldBorder: '#8b93a8',
  accent: '#17356b',
  brandOutline: '#17356b',
  routeLine: '#2563d9',
  positive: '#22704f',
  positiveSurface: '#e1f2e9',
  negative: '#b93636',
  negativeSurface: '#fbe9e7',
  caution: '#5f4300',
  cautionSurface: '#fff2c2',
  highlightSurface: '#fff2c2',
  onHighlightSurface: '#14284d',
  star: '#b57a0c',
};

export const nightColors = {
  ...sharedColors,
  page: '#101a2e',
  card: '#17233d',
  raised: '#2b3c62',
  inset: '#1f2c49',
  text: '#ffffff',
  textSecondary: '#aab7d2',
  divider: '#27375a',
  fieldBorder: '#63749b',
  accent: '#ffe27a',
  brandOutline: '#5b82cc',
  routeLine: '#6aa6ff',
  positive: '#7fd6ac',
  positiveSurface: '#153a31',
  negative: '#ffb4ab',
  negativeSurface: '#47222c',
  caution: '#ffe27a',
  cautionSurface: '#38331f',
  highlightSurface: '#27375a',
  onHighlightSurface: '#ffe27a',
  star: '#ffe27a',
};

/** Fills that tell people apart. Each has a contrast of at least 4.5 with white. */
export const personColors = [
  '#24509e',
  '#8a3a5e',
  '#22756a',
  '#9a5714',
  '#5d48a8',
  '#a83c32',
  '#1c6c91',
  '#586d1e',
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const radii = { sm: 14, md: 20, lg: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 54,
  tabBar: 66,
  sidePanel: 400,
  content: 640,
  narrowWindow: 360,
  shortWindow: 700,
  wideWindow: 820,
};

export const fonts = {
  serif: 'CormorantGaramond_700Bold',
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

const serif = { fontFamily: fonts.serif, fontVariant: ['lining-nums'] };

export const textVariants = {
  wordmark: { ...serif, fontSize: 56, lineHeight: 64 },
  display: { ...serif, fontSize: 36, lineHeight: 40 },
  title: { ...serif, fontSize: 28, lineHeight: 32 },
  heading: { ...serif, fontSize: 24, lineHeight: 28 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

export const shadows = {
  soft: { boxShadow: '0 4px 14px rgba(14, 34, 73, 0.08)' },
  raised: { boxShadow: '0 6px 20px rgba(14, 34, 73, 0.2)' },
};
