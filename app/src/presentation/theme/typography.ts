import type { TextStyle } from 'react-native';

// One family per weight, named as its file: Android finds fonts by file name, iOS by PostScript name.
export const fonts = {
  regular: 'NotoSansThai-Regular',
  semibold: 'NotoSansThai-SemiBold',
  heavy: 'NotoSansThai-ExtraBold',
};

export type FontWeight = keyof typeof fonts;

// Any tighter and Thai tone marks are clipped.
const LINE_HEIGHT = 1.55;

const style = (fontSize: number, weight: FontWeight): TextStyle => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight: Math.ceil(fontSize * LINE_HEIGHT),
});

export const typeScale = {
  hero: style(28, 'heavy'),
  header: style(20, 'heavy'),
  section: style(18, 'heavy'),
  title: style(16, 'heavy'),
  strong: style(15, 'semibold'),
  body: style(15, 'regular'),
  label: style(13, 'semibold'),
  caption: style(13, 'regular'),
};

export type TextVariant = keyof typeof typeScale;
