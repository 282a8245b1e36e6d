import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { formatBytes, formatCount } from '../../format';
import { useHasLoaded } from '../../store/hooks';
import { IMPORT_LIMITS } from '../../store/transfer/importModel';
import { useImport } from '../../store/transfer/useImport';
import { spacing } from '../../theme';
import { ExportCard } from './ExportCard';
import { ImportSteps } from './ImportSteps';

export function ImportExportScreen() {
  const hasLoaded = useHasLoaded();
  const { state, chooseFiles, startImport, resetImport } = useImport();
  if (state.step !== 'idle') return <ImportSteps state={state} onStart={startImport} onReset={resetImport} />;

  return (
    <Screen title="Import and export" subtitle="Works offline, on every plan">
      {state.error && <Banner tone="error" {...state.error} onDismiss={resetImport} />}
      {!hasLoaded && <Banner message="Available once this phone has downloaded your tasks." />}
      <Card header={{ title: 'Import', color: 'teal' }}>
        <SettingsRow
          label="Todoist"
          icon="layers-outline"
          description="Export each project as CSV, or unzip a backup"
        />
        <SettingsRow
          label="TickTick"
          icon="checkmark-circle-outline"
          description="Generate a backup in the web app’s settings"
        />
        <SettingsRow label="Daymark" icon="archive-outline" description="A JSON export from any account" />
        <View style={styles.action}>
          <Button label="Choose files" isDisabled={!hasLoaded} onPress={chooseFiles} />
          <Text variant="metadata" color="textSecondary" isCentered>
            You see a preview first. Up to {formatBytes(IMPORT_LIMITS.fileBytes)} and{' '}
            {formatCount(IMPORT_LIMITS.taskCount, 'task')} at a time.
          </Text>
        </View>
      </Card>
      <ExportCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
