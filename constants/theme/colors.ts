const sharedColors = {
  'accent-fill': '#0063F8',
  'danger-fill': '#BE123C',
  'text-on-fill': '#FFFFFF',
  'page-wash': '#2773EE',
  'sheet-backdrop': 'rgba(0, 0, 0, 0.4)',
  'video-background': '#000000',
  'video-overlay': 'rgba(0, 0, 0, 0.6)',
  'video-overlay-border': 'rgba(255, 255, 255, 0.28)',
  'recording-indicator': '#FF4D5E',
  'illustration-violet': '#7C5CFF',
  'illustration-orange': '#FF8A3D',
  'illustration-yellow': '#FFC94A',
  'illustration-pink': '#FF5FA2',
  'illustration-green': '#19B87A',
};

export const lightColors = {
  ...sharedColors,
  page: '#F4F4F5',
  surface: '#FFFFFF',
  'muted-fill': '#F4F4F5',
  'card-border': '#E4E4E7',
  'input-border': '#71717A',
  'text-primary': '#18181B',
  'text-secondary': '#62626B',
  'accent-text': '#0054D6',
  'accent-tint': '#E6EFFE',
  'accent-graphic': '#0063F8',
  'success-text': '#036045',
  'success-tint': '#DDF3E9',
  'success-graphic': '#047857',
  'warning-text': '#92400E',
  'warning-tint': '#FFF1D6',
  'warning-graphic': '#B45309',
  'danger-text': '#BE123C',
  'danger-tint': '#FDE6EB',
  'danger-graphic': '#BE123C',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;
/** Each tone has a `-text`, a `-tint` and a `-graphic` token. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export const darkColors: Colors = {
  ...sharedColors,
  page: '#0A0A0B',
  surface: '#161618',
  'muted-fill': '#222226',
  'card-border': '#2E2E33',
  'input-border': '#A1A1AA',
  'text-primary': '#FAFAFA',
  'text-secondary': '#A1A1AA',
  'accent-text': '#8FB4FF',
  'accent-tint': '#14233F',
  'accent-graphic': '#4D90FF',
  'success-text': '#6EE7B7',
  'success-tint': '#152E25',
  'success-graphic': '#6EE7B7',
  'warning-text': '#FFAA00',
  'warning-tint': '#352A14',
  'warning-graphic': '#FFAA00',
  'danger-text': '#FF708D',
  'danger-tint': '#371B24',
  'danger-graphic': '#FF708D',
};
