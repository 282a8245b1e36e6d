import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/screen/Screen';
import { formatCount } from '../../format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { ImportState } from '../../store/transfer/useImport';
import { spacing } from '../../theme';
import { ImportSummary } from './ImportSummary';

const TITLES = {
  reading: 'Reading files',
  preview: 'Ready to import',
  importing: 'Importing',
  done: 'Import complete',
};

interface ImportStepsProps {
  state: Exclude<ImportState, { step: 'idle' }>;
  onStart: () => void;
  onReset: () => void;
}

export function ImportSteps({ state, onStart, onReset }: ImportStepsProps) {
  const navigation = useNavigation();
  const { step, fileNames, fraction } = state;
  const subtitle = fileNames.length === 1 ? fileNames[0] : formatCount(fileNames.length, 'file');
  useAnnouncement(TITLES[step]);
  useBackHandler(step === 'preview', onReset);

  if (state.step === 'reading' || state.step === 'importing') {
    return (
      <Screen title={TITLES[step]} subtitle={subtitle}>
        <EmptyState
          icon="download-outline"
          title={`${Math.round(fraction * 100)}%`}
          message={
            step === 'reading' ? 'Nothing is added until you confirm.' : 'Keep Daymark open until this finishes.'
          }
        >
          <ProgressBar label={TITLES[step]} fraction={fraction} height={10} style={styles.progress} />
        </EmptyState>
      </Screen>
    );
  }

  const { plan } = state;
  if (plan.draftGroups.length === 0) {
    const duplicatesMessage = `You imported ${formatCount(plan.duplicateTaskCount, 'task')} from here before, and there are no new ones.`;
    return (
      <Screen title="Import" subtitle={subtitle} onLeadingPress={onReset}>
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing new to import"
          message={plan.duplicateTaskCount > 0 ? duplicatesMessage : 'There are no tasks in what you chose.'}
          action={{ label: 'Choose other files', onPress: onReset }}
        />
      </Screen>
    );
  }

  const resultTab = plan.counts.project > 0 ? 'Projects' : 'Inbox';
  const footer =
    step === 'preview' ? (
      <Button
        label={plan.counts.task > 0 ? `Import ${formatCount(plan.counts.task, 'task')}` : 'Import'}
        onPress={onStart}
      />
    ) : (
      <Button
        label={`Go to ${resultTab}`}
        onPress={() => navigation.navigate('Tabs', { screen: resultTab }, { pop: true })}
      />
    );
  return (
    <Screen title={TITLES[step]} subtitle={subtitle} onLeadingPress={onReset} footer={footer}>
      <ImportSummary plan={plan} isDone={step === 'done'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', marginTop: spacing.md },
});
