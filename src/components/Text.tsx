import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorRole, fonts, type TextVariant, typography, useTextScale, useTheme } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

/** Titles are large already, so they follow the system text size less far than the rest. */
const MAX_TITLE_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const variantStyle = typography[variant];
  const maxScale =
    props.maxFontSizeMultiplier ?? (variantStyle.fontFamily === fonts.display ? MAX_TITLE_SCALE : MAX_TEXT_SCALE);
  const scale = props.allowFontScaling === false ? 1 : Math.min(textScale, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        variantStyle,
        { color: colors[color], fontSize: variantStyle.fontSize * scale, lineHeight: variantStyle.lineHeight * scale },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
