import { getStorageLimitBytes } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatBytes } from '../../format';
import type { PlanSummary } from '../../store/plans/usePlan';
import { spacing } from '../../theme';

interface UsageMeterProps {
  label: string;
  value: string;
  /** The used part of the limit. Without a limit there is no bar. */
  fraction?: number;
}

const NEARLY_FULL_FRACTION = 0.9;

export function UsageMeter({ label, value, fraction }: UsageMeterProps) {
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="metadata" color="textSecondary">
          {label}
        </Text>
        <Text variant="metadataStrong">{value}</Text>
      </View>
      {fraction !== undefined && (
        <ProgressBar label={label} fraction={fraction} color={fraction >= NEARLY_FULL_FRACTION ? 'coral' : 'teal'} />
      )}
    </View>
  );
}

export function StorageMeter({ label, summary: { account, plan } }: { label: string; summary: PlanSummary }) {
  const limitBytes = getStorageLimitBytes(plan);
  const usedText = formatBytes(account.storageBytes);
  if (limitBytes === null) return <UsageMeter label={label} value={`${usedText} · no limit`} />;
  const value = `${usedText} of ${formatBytes(limitBytes)}`;
  return <UsageMeter label={label} value={value} fraction={account.storageBytes / limitBytes} />;
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs + 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
