import type { PaidPlan } from '@daymark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, spacing } from '../../theme';
import { PLAN_FEATURES, PLAN_NAMES } from './planText';

interface PlanOptionProps {
  plan: PaidPlan | 'free';
  /** For one month, and for one seat of a team. */
  price?: string;
  isCurrent: boolean;
  isSelected?: boolean;
  onSelect?: () => void;
  /** Controls below the features. */
  children?: ReactNode;
}

const BORDER_WIDTH = 2;

export function PlanOption({ plan, price, isCurrent, isSelected, onSelect, children }: PlanOptionProps) {
  const styles = useStyles();
  const summary = (
    <>
      <View style={styles.header}>
        <Text variant="heading" style={styles.name}>
          {PLAN_NAMES[plan]}
        </Text>
        {isCurrent && <Text variant="rowStrong">Your plan</Text>}
        {!isCurrent && price !== undefined && (
          <Text variant="metadata" color="textSecondary">
            <Text variant="rowStrong">{price}</Text> {plan === 'team' ? 'a seat a month' : 'a month'}
          </Text>
        )}
      </View>
      {PLAN_FEATURES[plan].map((feature) => (
        <View key={feature} style={styles.feature}>
          <Icon name="checkmark" size={18} color="accentText" />
          <Text color="textSecondary" style={styles.featureText}>
            {feature}
          </Text>
        </View>
      ))}
    </>
  );

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      {onSelect ? (
        <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      {children ? <View style={styles.controls}>{children}</View> : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: BORDER_WIDTH, borderColor: colors.card },
  selectedCard: { borderColor: colors.primary },
  summary: { padding: spacing.lg - BORDER_WIDTH, gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', marginBottom: spacing.xs },
  name: { flexGrow: 1, paddingEnd: spacing.md },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  featureText: { flex: 1 },
  controls: { padding: spacing.lg - BORDER_WIDTH, paddingTop: 0 },
}));
