import { draftEdit, type Task } from '@daymark/domain';
import { StyleSheet } from 'react-native';

import { useCommit } from '../../hooks/useCommit';
import { sizes, spacing } from '../../theme';
import { usePickers } from '../pickers/usePickers';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function EstimateButton({ task }: { task: Task }) {
  const { pickTimeNeeded } = usePickers();
  const commit = useCommit();

  async function estimateTask(): Promise<void> {
    const timeNeededMin = await pickTimeNeeded(null);
    if (timeNeededMin) commit([draftEdit('task', task.id, { timeNeededMin })]);
  }

  return (
    <Touchable aria-label={`Estimate ${task.name}`} onPress={() => void estimateTask()} style={styles.button}>
      <Text variant="metadataStrong" color="accentText" maxFontSizeMultiplier={1.3}>
        Estimate
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget + 2,
    justifyContent: 'center',
    paddingStart: spacing.sm,
    paddingEnd: spacing.lg,
  },
});
