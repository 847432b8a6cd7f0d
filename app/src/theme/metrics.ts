import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = {
  control: 10,
  card: 12,
  pill: 999,
  // Material 3 has fully rounded buttons and rectangular chips.
  button: Platform.OS === 'android' ? 25 : 12,
  chip: Platform.OS === 'android' ? 8 : 999,
};
export const MIN_TARGET_SIZE = 44;
export const MIN_ROW_HEIGHT = 50;
/** Buttons, chips and search fields stay on screen, so larger labels would leave no room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.5;

// Android selects a font by file name and iOS by PostScript name, so each weight is a family of its own.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 30, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: -0.4 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 17, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 17, letterSpacing: -0.3 },
  detail: { fontFamily: FONTS.regular, fontSize: 15, letterSpacing: -0.2 },
  detailStrong: {
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    letterSpacing: -0.2,
  },
  caption: { fontFamily: FONTS.regular, fontSize: 13 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
