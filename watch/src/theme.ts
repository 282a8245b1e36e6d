import { StyleSheet } from 'react-native';

import { darkTheme } from '../../src/theme/colors';
import { fonts, typography } from '../../src/theme/typography';

/** A watch is always dark, and pure black switches its pixels off. */
export const colors = { ...darkTheme.colors, page: '#000000' };

export const textStyles = StyleSheet.create({
  title: { ...typography.heading, color: colors.accent, textAlign: 'center' },
  name: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18, color: colors.text },
  detail: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.textSecondary },
  centered: { textAlign: 'center' },
});
