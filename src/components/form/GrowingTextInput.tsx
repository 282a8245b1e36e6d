import type { ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { type ColorRole, getMaxTextScale, type TextVariant, typography, useTextScale, useTheme } from '../../theme';
import { Text } from '../Text';

interface TextRange {
  start: number;
  end: number;
}

interface GrowingTextInputProps extends Omit<TextInputProps, 'style' | 'multiline' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Makes the return key submit. Without it, the key starts a new line. */
  onSubmit?: () => void;
  variant?: TextVariant;
  color?: ColorRole;
  isStruckThrough?: boolean;
  /** Ordered and without overlaps. */
  highlights?: readonly TextRange[];
  /** Space above and below the text that is part of the touch target. */
  paddingVertical?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Keeps the height of a last line that is still empty. */
const ZERO_WIDTH_SPACE = '\u200B';

function isLineBreakInsertion(previousText: string, text: string): boolean {
  return text.length === previousText.length + 1 && text.replace(/\n/g, '') === previousText.replace(/\n/g, '');
}

/**
 * A borderless input as tall as its text. A copy of the text behind it sets the height. While there are `highlights`,
 * the copy is visible instead of the input's own text. Both use one font weight, which keeps the caret aligned.
 */
export function GrowingTextInput(props: GrowingTextInputProps) {
  const { label, value, onChangeText, onSubmit, highlights = [], isStruckThrough, style, ...otherProps } = props;
  const { variant = 'body', color = 'text', paddingVertical = 0, ...inputProps } = otherProps;
  const { colors } = useTheme();
  const font = typography[variant];
  const maxScale = getMaxTextScale(variant);
  const scale = Math.min(useTextScale(), maxScale);
  const hasHighlights = highlights.length > 0;

  const segments: ReactNode[] = highlights.flatMap(({ start, end }, index) => [
    value.slice(highlights[index - 1]?.end ?? 0, start),
    <Text
      key={start}
      variant={variant}
      color="accentText"
      style={[styles.highlight, { backgroundColor: colors.accentTint }]}
    >
      {value.slice(start, end)}
    </Text>,
  ]);

  // Hardware keyboards and some Android keyboards insert a line break instead of submitting.
  const handleChangeText = (text: string) =>
    onSubmit && isLineBreakInsertion(value, text) ? onSubmit() : onChangeText(text);

  return (
    <View style={style}>
      <Text
        aria-hidden
        variant={variant}
        color={color}
        textBreakStrategy="simple"
        style={[!hasHighlights && styles.invisible, { paddingVertical }]}
      >
        {segments}
        {(value === '' ? (props.placeholder ?? '') : value.slice(highlights.at(-1)?.end ?? 0)) + ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        aria-label={label}
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        submitBehavior={onSubmit ? 'submit' : 'newline'}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.text}
        maxFontSizeMultiplier={maxScale}
        value={value}
        onChangeText={handleChangeText}
        {...inputProps}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          font,
          { color: colors[color], fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale },
          { paddingTop: paddingVertical },
          hasHighlights && styles.invisible,
          isStruckThrough && styles.struckThrough,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android treats a fully transparent black as no colour.
  invisible: { color: 'rgba(255, 255, 255, 0)' },
  highlight: { borderRadius: 6 },
  input: { paddingHorizontal: 0, paddingBottom: 0, textAlignVertical: 'top', overflow: 'hidden' },
  struckThrough: { textDecorationLine: 'line-through' },
});
