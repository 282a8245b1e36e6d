import { useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldError } from '../../components/form/FieldError';
import { GrowingTextInput } from '../../components/form/GrowingTextInput';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { CapacityHint } from './CapacityHint';
import { QuickAddChips } from './QuickAddChips';
import { MAX_LINE_COUNT } from './quickAddDraft';
import { ReferenceSuggestions } from './ReferenceSuggestions';
import type { QuickAddController } from './useQuickAdd';

function StatusLine({ quickAdd: { confirmation, fields } }: { quickAdd: QuickAddController }) {
  useAnnouncement(confirmation);
  if (confirmation !== undefined) {
    return (
      <Text role="status" variant="metadataStrong" color="accentText" numberOfLines={2}>
        {confirmation}
      </Text>
    );
  }
  if (fields.deadline !== null) return <CapacityHint deadline={fields.deadline} timeNeededMin={fields.timeNeededMin} />;
  return (
    <Text variant="metadata" color="textTertiary">
      Try Friday 3pm, ~45m or +project
    </Text>
  );
}

function MultilineActions({ quickAdd }: { quickAdd: QuickAddController }) {
  const { lineCount, matches, clearFields, saveLines, saveAsOneTask } = quickAdd;
  const distinctMatches = [...new Map(matches.map((match) => [match.phrase, match])).values()];
  return (
    <>
      <ChipRow isScrollable>
        {distinctMatches.map((match) => (
          <Chip key={match.phrase} label={match.phrase} isSelected onRemove={() => clearFields([match])} />
        ))}
      </ChipRow>
      <View style={styles.multilineActions}>
        <Button
          label="Keep as one task"
          variant="secondary"
          size="small"
          onPress={saveAsOneTask}
          style={styles.action}
        />
        <Button
          label={lineCount > MAX_LINE_COUNT ? 'Add one per line' : `Add ${lineCount} tasks`}
          size="small"
          onPress={saveLines}
          style={styles.action}
        />
      </View>
    </>
  );
}

export function QuickAddForm({ quickAdd, onDictate }: { quickAdd: QuickAddController; onDictate: () => void }) {
  const input = useRef<TextInput>(null);
  const hasSeveralLines = quickAdd.lineCount > 1;

  function addTask() {
    quickAdd.saveLines();
    input.current?.focus();
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="always" bounces={false} style={styles.scrollView}>
        <GrowingTextInput
          ref={input}
          label="Task"
          placeholder="What needs doing?"
          variant="leadMedium"
          autoFocus
          returnKeyType={hasSeveralLines ? 'default' : 'done'}
          paddingVertical={spacing.sm}
          value={quickAdd.text}
          highlights={quickAdd.matches}
          onChangeText={quickAdd.setText}
          onSubmit={hasSeveralLines ? undefined : addTask}
        />
        <ReferenceSuggestions quickAdd={quickAdd} />
        <QuickAddChips quickAdd={quickAdd} onPickerClose={() => input.current?.focus()} />
      </ScrollView>
      <FieldError message={quickAdd.error} />
      {hasSeveralLines ? (
        <MultilineActions quickAdd={quickAdd} />
      ) : (
        <View style={styles.footer}>
          <View style={styles.status}>
            <StatusLine quickAdd={quickAdd} />
          </View>
          <IconButton icon="mic-outline" label="Dictate" size={22} onPress={onDictate} />
          <IconButton icon="arrow-up" label="Save task" variant="primary" onPress={addTask} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginTop: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  status: { flex: 1 },
  multilineActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  action: { flexGrow: 1 },
});
