import type { Attachment } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AttachmentTile } from '../../components/comments/AttachmentTile';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import { useRecord } from '../../store/hooks';
import { useOwnedFiles } from '../../store/plans/useOwnedFiles';
import { usePlan } from '../../store/plans/usePlan';
import { sizes, spacing } from '../../theme';
import { StorageMeter } from './UsageMeter';

function OwnedFile({ attachment }: { attachment: Attachment }) {
  const { taskId, scopeId } = attachment;
  const navigation = useNavigation();
  const task = useRecord('task', taskId);
  const project = useRecord('project', scopeId);
  const location =
    !task || task.deleted || project?.deleted
      ? { name: 'Recently deleted', onOpen: () => navigation.navigate('RecentlyDeleted') }
      : { name: task.name, onOpen: () => navigation.navigate('TaskDetail', { taskId }) };
  return (
    <View style={styles.file}>
      <AttachmentTile attachment={attachment} task={location} />
    </View>
  );
}

export function StorageScreen() {
  const navigation = useNavigation();
  const summary = usePlan();
  const files = useOwnedFiles();

  const header = summary && (
    <>
      <Card isPadded>
        <StorageMeter label="Used" summary={summary} />
        <Text variant="metadata" color="textSecondary">
          Files and text in your Inbox and the projects you own. Deleting a file frees its space straight away.
        </Text>
        {summary.plan === 'free' && (
          <Button label="Get unlimited storage" size="small" onPress={() => navigation.navigate('Upgrade')} />
        )}
      </Card>
      {files.length > 0 && (
        <Text role="heading" variant="subtitle" color="textSecondary" style={styles.heading}>
          {formatCount(files.length, 'file')}, largest first
        </Text>
      )}
    </>
  );

  return (
    <Screen title="Storage" layout="list">
      <ScreenList
        header={header}
        data={files}
        keyExtractor={({ id }) => id}
        // The key keeps a recycled row from showing another file's thumbnail or download.
        renderItem={({ item }) => <OwnedFile key={item.id} attachment={item} />}
        ListEmptyComponent={
          summary ? (
            <EmptyState icon="attach" title="No files yet" message="Attach one to a comment on any task." />
          ) : (
            <SkeletonRows />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: sizes.pageInset, paddingVertical: spacing.sm },
  file: { paddingHorizontal: sizes.cardMargin, paddingBottom: spacing.sm },
});
