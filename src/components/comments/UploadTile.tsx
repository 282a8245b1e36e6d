import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatBytes } from '../../format';
import { useIsOnline, useWorkspace } from '../../store/hooks';
import type { Upload } from '../../store/workspace';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { FileTile } from './FileTile';
import { UPLOAD_FAILURE_MESSAGES } from './uploadMessages';
import { useStoredFileUri } from './useStoredFileUri';

function describeUpload({ state, failure, sentBytes, file }: Upload, isOnline: boolean): string {
  const size = formatBytes(file.sizeBytes);
  if (failure !== undefined) return UPLOAD_FAILURE_MESSAGES[failure];
  if (state === 'uploading') return `${formatBytes(Math.min(sentBytes, file.sizeBytes))} of ${size}`;
  if (state === 'uploaded') return size;
  return `${size} · ${isOnline ? 'Waiting to upload' : 'Uploads when you’re online'}`;
}

export function UploadTile({ upload }: { upload: Upload }) {
  const { attachmentId, file, state, failure, sentBytes } = upload;
  const { uploads } = useWorkspace();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [uri] = useStoredFileUri(attachmentId);
  const canRetry = state === 'failed' && failure !== 'file_too_large' && failure !== 'file_missing';

  return (
    <FileTile
      fileName={file.fileName}
      mime={file.mime}
      uri={uri ?? undefined}
      detail={describeUpload(upload, isOnline)}
      hasFailed={state === 'failed'}
      trailing={
        state !== 'uploaded' && (
          <IconButton
            icon="close"
            label={`Remove ${file.fileName}`}
            size={18}
            color="textSecondary"
            onPress={() => void uploads.cancelUpload(attachmentId)}
          />
        )
      }
    >
      {state === 'uploading' && (
        <ProgressBar
          label={`Uploading ${file.fileName}`}
          fraction={sentBytes / file.sizeBytes}
          height={spacing.xs}
          style={styles.progress}
        />
      )}
      {canRetry && (
        <View style={styles.actions}>
          <Button
            label="Retry"
            variant="link"
            size="small"
            style={styles.retryButton}
            onPress={() => uploads.retryUpload(attachmentId)}
          />
          {failure === 'storage_full' && (
            <Button
              label="Upgrade"
              variant="link"
              size="small"
              onPress={() => navigation.navigate('Upgrade', { reason: 'storage' })}
            />
          )}
        </View>
      )}
    </FileTile>
  );
}

const styles = StyleSheet.create({
  retryButton: { justifyContent: 'flex-start' },
  progress: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginVertical: -spacing.xs },
});
