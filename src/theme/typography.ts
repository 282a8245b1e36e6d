import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select a bundled font by `fontWeight`. */
export const fonts = {
  display: 'BricolageGrotesque_800ExtraBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

function createDisplayStyle(fontSize: number, lineHeight: number) {
  // At small sizes, the tracking of a large title would close the gaps between words.
  const tracking = fontSize >= 28 ? -0.03 : -0.01;
  return { fontFamily: fonts.display, fontSize, lineHeight, letterSpacing: fontSize * tracking };
}

export const typography = {
  hero: createDisplayStyle(40, 42),
  screenTitle: createDisplayStyle(34, 40),
  taskTitle: createDisplayStyle(28, 33),
  heading: createDisplayStyle(20, 26),
  sectionTitle: createDisplayStyle(17, 22),
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 27 },
  leadMedium: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 27 },
  code: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: 2 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  rowRegular: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  rowStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  metadataStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Titles are large already, so they follow the system text size less far than the rest. */
export function getMaxTextScale(variant: TextVariant): number {
  return typography[variant].fontFamily === fonts.display ? 1.3 : 2;
}
