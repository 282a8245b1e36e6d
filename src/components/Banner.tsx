import type { ColorName } from '@daymark/domain';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing, useIsLargeText, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PillButton } from './PillButton';
import { Text } from './Text';

type BannerTone = 'info' | 'success' | 'warning' | 'error';

interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Drops the card margins, for use inside a form or a sheet. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<BannerTone, { color: ColorName; icon: IconName }> = {
  info: { color: 'slate', icon: 'information-circle-outline' },
  success: { color: 'teal', icon: 'checkmark-circle-outline' },
  warning: { color: 'amber', icon: 'warning-outline' },
  error: { color: 'coral', icon: 'alert-circle-outline' },
};

export function Banner({ message, title, tone = 'info', icon, action, onDismiss, isInline, style }: BannerProps) {
  const swatch = useTheme().palette[TONES[tone].color];
  const textStyle = { color: swatch.text };
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, !isInline && styles.margins, { backgroundColor: swatch.tint }, style]}
    >
      {!isLargeText && <Icon name={icon ?? TONES[tone].icon} size={21} tintColor={swatch.text} />}
      <View style={styles.content}>
        <View style={[styles.texts, isLargeText && styles.fullWidthTexts]}>
          {title ? (
            <Text variant="bodyStrong" style={textStyle}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'metadata' : 'body'} style={textStyle}>
            {message}
          </Text>
        </View>
        {action && <PillButton {...action} textColor={swatch.text} />}
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" size={18} onPress={onDismiss} style={styles.dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  margins: { marginHorizontal: sizes.cardMargin, marginBottom: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flexGrow: 1, flexBasis: 150, paddingVertical: spacing.sm },
  fullWidthTexts: { flexBasis: '100%' },
  dismiss: { marginHorizontal: -spacing.md },
});
