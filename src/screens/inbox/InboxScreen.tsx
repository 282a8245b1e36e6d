import { type Account, sortBySortKey, getEffectivePlan, getTrialDaysLeft } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { SyncStatusLabel } from '../../components/SyncStatusLabel';
import { TaskList, type TaskListHandle } from '../../components/tasks/TaskList';
import { formatCount } from '../../format';
import { useAccount, useHasLoaded, useOpenProjectTasks, useServerNow, useUser } from '../../store/hooks';
import { EmailInCard } from './EmailInCard';
import { QuickAddBar } from './QuickAddBar';

function describeInbox(taskCount: number, account: Account | undefined, now: string): string {
  const isOnTrial = account !== undefined && getEffectivePlan(account, now) === 'trial';
  if (taskCount === 0 && isOnTrial) return `Trial · ${formatCount(getTrialDaysLeft(account, now), 'day')} left`;
  return taskCount === 0 ? 'No tasks' : formatCount(taskCount, 'task');
}

export function InboxScreen() {
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const user = useUser();
  const account = useAccount();
  const now = useServerNow();
  const hasLoaded = useHasLoaded();
  const listRef = useRef<TaskListHandle>(null);
  const inboxTasks = useOpenProjectTasks(null);
  const tasks = useMemo(() => sortBySortKey(inboxTasks), [inboxTasks]);
  const sections = useMemo(() => [{ key: 'inbox', tasks }], [tasks]);

  const openImport = () => navigation.navigate('ImportExport');

  function showOptions(): void {
    showMenu({
      title: 'Inbox',
      items: [
        {
          label: 'Select or reorder',
          icon: 'checkmark-circle-outline',
          isDisabled: tasks.length === 0,
          onPress: () => listRef.current?.startSelection(),
        },
        { label: 'Completed tasks', icon: 'checkmark-done-outline', onPress: () => navigation.navigate('Logbook') },
        { label: 'Import tasks', icon: 'download-outline', onPress: openImport },
      ],
    });
  }

  return (
    <Screen
      layout="list"
      leading="none"
      title="Inbox"
      subtitle={hasLoaded ? describeInbox(tasks.length, account, now) : 'Loading…'}
      subtitleEnd={<SyncStatusLabel />}
      actions={
        <>
          <IconButton icon="search-outline" label="Search" onPress={() => navigation.navigate('Search')} />
          <IconButton icon="ellipsis-horizontal" label="Inbox options" onPress={showOptions} />
        </>
      }
    >
      <TaskList
        ref={listRef}
        sections={sections}
        isLoading={!hasLoaded}
        isReorderable
        header={<QuickAddBar />}
        footer={user && <EmailInCard address={user.emailInAddress} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={'Nothing here –\nadd your first task.'}
            message="Try “Pay rent Friday ~10m”, or tap the mic and say it."
            action={{ label: 'Import from Todoist or TickTick', variant: 'link', onPress: openImport }}
          />
        }
      />
    </Screen>
  );
}
