const DARK_TEXT = '#0D1117';
const WHITE = '#FFFFFF';

const sharedColors = {
  yes: '#166534',
  no: '#991B1B',
  onAnswer: WHITE,
  help: '#FBBF24',
  onHelp: DARK_TEXT,
  scrim: '#020617',
};

export const darkPalette = {
  ...sharedColors,
  background: '#131922',
  surface: '#182230',
  surfaceVariant: '#1F2D3D',
  outline: '#2F3E52',
  tileOutline: '#5F7088',
  onSurface: '#F8FAFC',
  onSurfaceVariant: '#A9B7C9',
  primary: '#00E592',
  onPrimary: DARK_TEXT,
  primaryContainer: '#113C37',
  error: '#FCA5A5',
  errorContainer: '#43202A',
  warning: '#FBBF24',
  warningContainer: '#3A321F',
  shadow: 'rgba(0, 0, 0, 0.25)',
  tintBlue: '#1D3B52',
  tintAmber: '#3A392E',
  tintViolet: '#2E3252',
  tintRose: '#3B2B3A',
  tintGreen: '#16423F',
};

export const lightPalette = {
  ...sharedColors,
  background: '#F1F5F9',
  surface: WHITE,
  surfaceVariant: '#F1F5F9',
  outline: '#D5DEE9',
  tileOutline: '#7C8BA1',
  onSurface: '#0F172A',
  onSurfaceVariant: '#475569',
  primary: '#1565C0',
  onPrimary: WHITE,
  primaryContainer: '#DEEDFE',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  shadow: 'rgba(15, 23, 42, 0.08)',
  tintBlue: '#DFF3FE',
  tintAmber: '#FEF4DC',
  tintViolet: '#EFEAFE',
  tintRose: '#FDE6E8',
  tintGreen: '#DAF4E9',
};

/** Colours of pain levels 1-10, the same in both themes. */
const painColors = [
  { fill: '#22C55E', gradientEnd: '#4ED37F', text: DARK_TEXT },
  { fill: '#5BCB45', gradientEnd: '#7CD66A', text: DARK_TEXT },
  { fill: '#93D12F', gradientEnd: '#A9DB59', text: DARK_TEXT },
  { fill: '#C9D31D', gradientEnd: '#D5DC4A', text: DARK_TEXT },
  { fill: '#FACC15', gradientEnd: '#FBD744', text: DARK_TEXT },
  { fill: '#FBAE17', gradientEnd: '#FCBE45', text: DARK_TEXT },
  { fill: '#F98316', gradientEnd: '#FA9C45', text: DARK_TEXT },
  { fill: '#F4511E', gradientEnd: '#F66E43', text: DARK_TEXT },
  { fill: '#DC2626', gradientEnd: '#C22020', text: WHITE },
  { fill: '#B91C1C', gradientEnd: '#991717', text: WHITE },
];

export function getPainColors(level) {
  return painColors[level - 1];
}

const CATEGORY_TINTS = {
  basic_needs: 'tintBlue',
  feelings: 'tintAmber',
  body_parts: 'tintViolet',
  time: 'tintRose',
  numbers: 'tintBlue',
  mine: 'tintAmber',
  pain: 'tintRose',
  urgent: 'tintRose',
};

export function getCategoryTint(palette, category) {
  return palette[CATEGORY_TINTS[category] ?? 'tintGreen'];
}
