export const spacing = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { input: 12, card: 16, sheet: 28, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 52;
export const MIN_REGULAR_WIDTH = 360;

// Each weight is a font family of its own, so styles never set fontWeight.
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const createTextStyle = (fontSize, lineHeight, fontFamily) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

const createHeadingStyle = (fontSize, lineHeight) => ({
  ...createTextStyle(fontSize, lineHeight, fonts.extraBold),
  letterSpacing: -0.03 * fontSize,
});

export const typography = {
  countdown: createHeadingStyle(136, 132),
  timer: createHeadingStyle(80, 84),
  displayLarge: createHeadingStyle(48, 54),
  display: createHeadingStyle(36, 42),
  headline: createHeadingStyle(30, 36),
  title: createHeadingStyle(22, 28),
  subtitle: { ...createTextStyle(17, 22, fonts.bold), letterSpacing: -0.2 },
  body: { ...createTextStyle(15, 20, fonts.medium), letterSpacing: -0.1 },
  small: { ...createTextStyle(13, 18, fonts.medium), letterSpacing: 0 },
  caption: { ...createTextStyle(12, 16, fonts.medium), letterSpacing: 0 },
  label: { ...createTextStyle(11, 14, fonts.bold), letterSpacing: 0.8, textTransform: 'uppercase' },
};

export const shadows = {
  card: { boxShadow: '0 4px 12px rgba(16, 16, 30, 0.05)' },
  control: { boxShadow: '0 1px 4px rgba(16, 16, 30, 0.14)' },
  floating: { boxShadow: '0 8px 24px rgba(10, 10, 10, 0.3)' },
  primaryButton: { boxShadow: '0 8px 20px rgba(39, 77, 211, 0.28)' },
};
