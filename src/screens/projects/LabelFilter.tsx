import type { TagSummary } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { sizes, spacing } from '../../theme';

interface LabelFilterProps {
  labels: readonly TagSummary[];
  /** `undefined` selects All. */
  selectedId: string | undefined;
  onSelect: (labelId: string | undefined) => void;
}

export function LabelFilter({ labels, selectedId, onSelect }: LabelFilterProps) {
  return (
    <View style={styles.labels}>
      <ChipRow isScrollable inset={sizes.cardMargin}>
        <Chip
          label="All"
          selectedVariant="solid"
          isSelected={selectedId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {labels.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotColor={color}
            selectedVariant="solid"
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { marginTop: -spacing.xs, paddingBottom: spacing.sm } });
