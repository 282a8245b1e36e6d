import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Draws the tile in grey, for content that is missing or failed to load. */
  isUnavailable?: boolean;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isUnavailable, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.tile, isUnavailable && styles.unavailableTile]}>
        <Icon name={icon} size={38} color={isUnavailable ? 'textSecondary' : 'accentText'} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text
        color="textSecondary"
        isCentered
        textBreakStrategy="balanced"
        lineBreakStrategyIOS="standard"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button size="small" style={action.variant !== 'link' && styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, palette }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.xxl + spacing.sm,
  },
  tile: {
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  unavailableTile: { backgroundColor: palette.slate.tint },
  message: { maxWidth: 280 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
