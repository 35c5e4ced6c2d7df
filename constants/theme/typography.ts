import { Platform, type TextStyle } from 'react-native';

type Font = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

/** Android selects a bundled face by file name, so each weight is a family of its own. */
function selectFont(androidFamily: string, fontWeight: Font['fontWeight']): Font {
  return Platform.OS === 'android'
    ? { fontFamily: androidFamily, fontWeight: 'normal' }
    : { fontFamily: 'System', fontWeight };
}

export const fonts = {
  regular: selectFont('PlusJakartaSans-Regular', '400'),
  medium: selectFont('PlusJakartaSans-Medium', '500'),
  bold: selectFont('PlusJakartaSans-Bold', '700'),
};

export const textStyles = {
  display: { ...fonts.bold, fontSize: 30, lineHeight: 40, letterSpacing: -0.6 },
  heading: { ...fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  figure: { ...fonts.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  title: { ...fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  cardTitle: { ...fonts.bold, fontSize: 16, lineHeight: 23 },
  rowTitle: { ...fonts.medium, fontSize: 15, lineHeight: 21 },
  paragraph: { ...fonts.regular, fontSize: 17, lineHeight: 29 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { ...fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  footnote: { ...fonts.medium, fontSize: 12, lineHeight: 16 },
  tabLabel: { ...fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** The text scale limit inside fixed-size graphics, such as rings and the tab bar. */
export const GRAPHIC_MAX_FONT_SCALE = 1.3;
