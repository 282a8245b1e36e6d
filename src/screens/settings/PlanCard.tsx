import { getTrialDaysLeft, PLAN_LIMITS } from '@daymark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { PlanSummary } from '../../store/plans/usePlan';
import { spacing } from '../../theme';
import { PLAN_NAMES } from '../upgrade/planText';
import { describeSubscription } from './describeSubscription';
import { StorageMeter, UsageMeter } from './UsageMeter';

const { freeActiveProjectCount, trialDays } = PLAN_LIMITS;

export function PlanCard({ summary, action }: { summary: PlanSummary; action?: ReactNode }) {
  const { account, plan, now, activeProjects } = summary;
  const description = describeSubscription(summary);

  return (
    <Card isPadded>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {plan === 'trial' ? 'Premium trial' : `${PLAN_NAMES[plan]} plan`}
          </Text>
          {description && (
            <Text variant="metadata" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {action}
      </View>
      {plan === 'trial' && (
        <ProgressBar label="Trial days left" color="teal" fraction={getTrialDaysLeft(account, now) / trialDays} />
      )}
      {plan === 'free' ? (
        <UsageMeter
          label="Active projects"
          value={`${activeProjects.length} of ${freeActiveProjectCount}`}
          fraction={activeProjects.length / freeActiveProjectCount}
        />
      ) : (
        <UsageMeter label="Active projects" value={`${activeProjects.length} · no limit`} />
      )}
      <StorageMeter label="Storage" summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
});
