import { deviceZoneConverter } from '@daymark/domain';

import { Card } from '../../components/Card';
import { useOverlay } from '../../components/overlay/useOverlay';
import { SettingsRow, type SettingsRowProps } from '../../components/SettingsRow';
import { formatRepeatRule } from '../../format/repeats';
import { useServices } from '../../services/ServicesContext';
import { useAsyncAction, useHasLoaded, useToday, useWorkspace } from '../../store/hooks';
import { formatJsonChunks } from '../../store/transfer/chunkedJson';
import { createExportDocument } from '../../store/transfer/exportDocument';
import type { ExportDocument } from '../../store/transfer/exportFormat';
import { formatTasksCsv } from '../../store/transfer/exportTasksCsv';
import { createTransferSnapshot } from '../../store/transfer/transferSnapshot';

interface ExportRowProps extends Pick<SettingsRowProps, 'label' | 'description' | 'icon'> {
  extension: string;
  mime: string;
  formatDocument: (document: ExportDocument) => AsyncIterable<string>;
}

function ExportRow({ extension, mime, formatDocument, ...rowProps }: ExportRowProps) {
  const { files } = useServices();
  const workspace = useWorkspace();
  const { showToast } = useOverlay();
  const hasLoaded = useHasLoaded();
  const fileName = `daymark-${useToday()}.${extension}`;
  const { runAction, isRunning } = useAsyncAction(async () => {
    const document = await createExportDocument(await createTransferSnapshot(workspace), workspace.getServerNow());
    await files.shareTextAsFile({ fileName, mime, chunks: formatDocument(document) });
  });

  async function exportFile() {
    if (!(await runAction()).isSuccess) showToast('The export couldn’t be saved. Check your free space and try again.');
  }
  return <SettingsRow {...rowProps} isLoading={isRunning} isDisabled={!hasLoaded} onPress={exportFile} />;
}

export function ExportCard() {
  return (
    <Card header={{ title: 'Export' }} hasSeparators>
      <ExportRow
        label="Everything, as JSON"
        description="Imports into any Daymark account. Files are listed by name"
        icon="archive-outline"
        extension="json"
        mime="application/json"
        formatDocument={formatJsonChunks}
      />
      <ExportRow
        label="Tasks, as CSV"
        description="Opens in any spreadsheet"
        icon="grid-outline"
        extension="csv"
        mime="text/csv"
        formatDocument={(document) => formatTasksCsv(document, deviceZoneConverter, formatRepeatRule)}
      />
    </Card>
  );
}
