import type { Task } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FieldError } from '../form/FieldError';
import { GrowingTextInput } from '../form/GrowingTextInput';
import { IconButton } from '../IconButton';
import { useOverlay } from '../overlay/useOverlay';
import { isImage } from './FileTile';
import { UPLOAD_FAILURE_MESSAGES } from './uploadMessages';
import { type ComposerFailure, useCommentComposer } from './useCommentComposer';

const FAILURE_MESSAGES: Record<ComposerFailure, string> = {
  storage_full: UPLOAD_FAILURE_MESSAGES.storage_full,
  file_too_large: UPLOAD_FAILURE_MESSAGES.file_too_large,
  permission_denied: 'Allow Daymark to use the camera and your photos to attach a picture.',
  unreadable: 'That file couldn’t be copied. Check that your phone has free space, then attach it again.',
};

export function CommentComposer({ task, onSent }: { task: Task; onSent: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openSystemSettings } = useServices();
  const { showMenu } = useOverlay();
  const composer = useCommentComposer(task, onSent);
  const { failure, stagedFiles, stageFiles } = composer;

  const failureActions: Partial<Record<ComposerFailure, { label: string; onPress: () => void }>> = {
    storage_full: { label: 'Upgrade', onPress: () => navigation.navigate('Upgrade', { reason: 'storage' }) },
    permission_denied: { label: 'Open Settings', onPress: () => void openSystemSettings() },
  };

  function showFileSources() {
    showMenu({
      title: 'Attach',
      items: [
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => void stageFiles('camera') },
        { label: 'Choose a photo', icon: 'image-outline', onPress: () => void stageFiles('photos') },
        { label: 'Choose a file', icon: 'document-outline', onPress: () => void stageFiles('documents') },
      ],
    });
  }

  return (
    <View style={styles.composer}>
      {failure && (
        <Banner
          isInline
          tone="error"
          message={FAILURE_MESSAGES[failure]}
          action={failureActions[failure]}
          onDismiss={composer.dismissFailure}
        />
      )}
      {stagedFiles.length > 0 && (
        <ChipRow isScrollable>
          {stagedFiles.map((file, index) => (
            <View key={index} style={styles.stagedFile}>
              <Chip
                label={file.fileName}
                icon={isImage(file.mime) ? 'image-outline' : 'document-outline'}
                onRemove={() => composer.unstageFile(file)}
              />
            </View>
          ))}
        </ChipRow>
      )}
      <FieldError message={composer.bodyError} />
      <View style={styles.row}>
        <IconButton icon="attach" label="Attach a file" onPress={showFileSources} />
        <ScrollView keyboardShouldPersistTaps="always" style={styles.field}>
          <GrowingTextInput
            label="Comment"
            placeholder="Write a comment"
            variant="rowRegular"
            paddingVertical={spacing.md - 1}
            value={composer.body}
            onChangeText={composer.setBody}
            style={styles.input}
          />
        </ScrollView>
        {composer.hasContent && (
          <IconButton
            icon="arrow-up"
            label="Send comment"
            variant="primary"
            onPress={() => void composer.sendComment()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margins cancel the padding of the screen's footer, so that the border spans the screen.
  composer: {
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  stagedFile: { maxWidth: 220 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginStart: -spacing.xs },
  field: { flex: 1, maxHeight: 132, borderRadius: radii.chip + 2, backgroundColor: colors.input },
  input: { marginHorizontal: spacing.lg },
}));
