import { ChangeRejection, deviceZoneConverter } from '@daymark/domain';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { describeFailure } from '../failure';
import { useWorkspace } from '../hooks';
import { commitImport } from './commitImport';
import { ImportError } from './importModel';
import { type ImportPlan, planImport } from './planImport';
import { readImportFiles } from './readImportFile';
import { createTransferSnapshot } from './transferSnapshot';

export type ImportState =
  | { step: 'idle'; error?: { title: string; message: string } }
  | { step: 'reading'; fileNames: string[]; fraction: number }
  | { step: 'preview' | 'importing' | 'done'; fileNames: string[]; fraction: number; plan: ImportPlan };

function describeError(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  if (error instanceof ChangeRejection) return 'Your plan or your projects changed during the import.';
  return describeFailure(error).message;
}

/** Leaving the screen does not stop an import that has started. */
export function useImport() {
  const { files, getLocale } = useServices();
  const workspace = useWorkspace();
  const [state, setState] = useState<ImportState>({ step: 'idle' });

  async function chooseFiles(): Promise<void> {
    try {
      const pickedFiles = await files.pickFiles('documents');
      if (pickedFiles === 'permission_denied')
        throw new ImportError('Allow Daymark to open files in your phone’s settings.');
      if (pickedFiles.length === 0) return;

      const fileNames = pickedFiles.map((file) => file.fileName);
      const reportProgress = (fraction: number) => setState({ step: 'reading', fileNames, fraction });
      reportProgress(0.1);
      const now = workspace.getServerNow();
      const importedFiles = await readImportFiles(
        pickedFiles.map((file) => ({ ...file, readText: () => files.readText(file) })),
        { now, zone: deviceZoneConverter, timeZone: getLocale().timeZone },
      );
      const snapshot = await createTransferSnapshot(workspace);
      const plan = await planImport(importedFiles, snapshot, now, (fraction) => reportProgress(0.3 + 0.7 * fraction));
      setState({ step: 'preview', fileNames, fraction: 0, plan });
    } catch (error) {
      setState({ step: 'idle', error: { title: 'Nothing was imported', message: describeError(error) } });
    }
  }

  async function startImport(): Promise<void> {
    if (state.step !== 'preview') return;
    const reportProgress = (fraction: number) => setState({ ...state, step: 'importing', fraction });
    reportProgress(0);
    try {
      await commitImport(state.plan, (drafts) => workspace.commitChanges(drafts), reportProgress);
      setState({ ...state, step: 'done' });
    } catch (error) {
      const message = `${describeError(error)} Choose the same files again to add the rest; nothing is added twice.`;
      setState({ step: 'idle', error: { title: 'The import stopped part-way', message } });
    }
  }

  return { state, chooseFiles, startImport, resetImport: () => setState({ step: 'idle' }) };
}
