import { draftEdit, LIMITS } from '@daymark/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SkeletonRows } from '../../components/SkeletonRows';
import { formatCount } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useDeletedTasks, useReader, useServerNow, useSyncStatus, useWorkspace } from '../../store/hooks';
import { type DeletedItem, selectRecentlyDeleted } from '../../store/logbook/recentlyDeleted';
import { getProjectName } from '../../store/projects/projectName';
import type { WorkspaceReader } from '../../store/workspace';

function listDeletedProjects(reader: WorkspaceReader) {
  return Array.from(reader.iterateRecords('project')).filter((project) => project.deleted);
}

function DeletedItemRow({ item }: { item: DeletedItem }) {
  const commit = useCommit();
  const { id, name } = item.record;
  const origin = useReader((reader) =>
    item.entity === 'project'
      ? `Project with ${formatCount(reader.listProjectTasks(id).length, 'task')}`
      : getProjectName(reader, item.record.projectId),
  );

  return (
    <ListRow
      title={name}
      description={`${origin} · ${formatCount(item.daysLeft, 'day')} left`}
      leading={<Icon name={item.entity === 'project' ? 'albums-outline' : 'checkbox-outline'} color="textTertiary" />}
      accessory={
        <Button
          label="Restore"
          aria-label={`Restore ${name}`}
          variant="tinted"
          size="small"
          onPress={() => commit([draftEdit(item.entity, id, { deleted: false })], { undoMessage: `Restored ${name}` })}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen() {
  const { userId } = useWorkspace();
  const now = useServerNow();
  const { hasLoaded, hasLoadedHistory } = useSyncStatus();
  const deletedTasks = useDeletedTasks();
  const deletedProjects = useReader(useShallow(listDeletedProjects));
  const items = useMemo(
    () => selectRecentlyDeleted(deletedTasks, deletedProjects, userId, now),
    [deletedTasks, deletedProjects, userId, now],
  );

  return (
    <Screen title="Recently deleted" subtitle={`Kept for ${LIMITS.deletedRetentionDays} days`} layout="list">
      {items.length > 0 ? (
        <ScreenList
          data={items}
          keyExtractor={(item) => item.record.id}
          renderItem={({ item, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
              <DeletedItemRow item={item} />
            </CardSlice>
          )}
        />
      ) : (
        <ScreenScrollView>
          {hasLoaded && hasLoadedHistory ? (
            <EmptyState
              icon="trash-outline"
              title="Nothing deleted"
              message="Tasks and projects that you delete wait here, in case you change your mind."
            />
          ) : (
            <SkeletonRows />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
