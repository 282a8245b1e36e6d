import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format';
import { sizes, spacing } from '../../theme';

interface AvailableTimeFilterProps {
  /** `null` shows every task. */
  availableMin: number | null;
  onChange: (availableMin: number | null) => void;
}

const MINUTE_OPTIONS = [15, 30, 60];

export function AvailableTimeFilter({ availableMin, onChange }: AvailableTimeFilterProps) {
  return (
    <View style={styles.filter}>
      <ChipRow isScrollable inset={sizes.pageInset}>
        <Text variant="subtitle" color="textSecondary">
          I have
        </Text>
        {MINUTE_OPTIONS.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            aria-label={`I have ${minutes} minutes`}
            isSelected={minutes === availableMin}
            selectedVariant="solid"
            onPress={() => onChange(minutes === availableMin ? null : minutes)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ filter: { marginTop: -spacing.xs, marginBottom: spacing.sm } });
