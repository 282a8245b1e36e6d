import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, fonts, radii, sizes, spacing, typography, useTextScale, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { useControlFill } from '../surface';
import { Text } from '../Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown opposite the label, such as a link. */
  labelAccessory?: ReactNode;
  icon?: IconName;
  trailing?: ReactNode;
  /** Draws a one-time code large and letter-spaced, so that it is easy to compare with its source. */
  isCode?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field as invalid where its error is displayed elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** With `secureTextEntry`, it adds a button that reveals the text. */
export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, labelAccessory, icon, trailing, isCode, hint, error, isInvalid, style, ...inputProps } =
    props;
  const styles = useStyles();
  const { colors } = useTheme();
  const maxScale = isCode ? 1 : 2;
  const fontSize = typography[isCode ? 'code' : 'rowRegular'].fontSize * Math.min(useTextScale(), maxScale);
  const backgroundColor = useControlFill();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="metadataStrong" color="textSecondary">
            {label}
          </Text>
          {labelAccessory && <View style={styles.labelAccessory}>{labelAccessory}</View>}
        </View>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor },
          isFocused && styles.focusedBox,
          (isInvalid || !!error) && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textTertiary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.text}
          maxFontSizeMultiplier={maxScale}
          {...inputProps}
          secureTextEntry={inputProps.secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontSize },
            isCode && styles.codeInput,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {inputProps.secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide typed text' : 'Show typed text'}
            color="textSecondary"
            size={21}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="metadata" color={error ? 'danger' : 'textSecondary'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs + 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', zIndex: 1 },
  labelAccessory: { marginVertical: -spacing.lg },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md + 2,
    paddingEnd: spacing.xs,
    borderRadius: radii.chip + 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    color: colors.text,
  },
  codeInput: {
    paddingVertical: spacing.lg,
    fontFamily: typography.code.fontFamily,
    letterSpacing: typography.code.letterSpacing,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
}));
