import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorRole, getMaxTextScale, type TextVariant, typography, useTextScale, useTheme } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const variantStyle = typography[variant];
  const maxScale = props.maxFontSizeMultiplier ?? getMaxTextScale(variant);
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
