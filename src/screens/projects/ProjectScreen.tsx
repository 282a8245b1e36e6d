import { type Account, getProjectAccess, type Project } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ProjectCommentsFeed } from '../../components/comments/ProjectCommentsFeed';
import { ProjectFilesList } from '../../components/comments/ProjectFilesList';
import { useProjectHasUnreadComments } from '../../store/comments/unreadComments';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/screen/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { formatDuration } from '../../format';
import { useQuickAddDefaults } from '../../hooks/useQuickAddDefaults';
import type { ScreenProps } from '../../navigation/routeTable';
import { useAccount, useHasLoaded, useRecord, useRecords, useServerNow } from '../../store/hooks';
import { useProjectSummary } from '../../store/projects/projectHooks';
import { EMPTY_TASK_FILTER } from '../../store/projects/taskFilter';
import { useIsLargeText } from '../../theme';
import { ProjectMembers } from '../sharing/ProjectMembers';
import { ShareProjectButton } from '../sharing/ShareProjectButton';
import { MemberAvatars } from './MemberAvatars';
import { ProjectNotice } from './ProjectNotice';
import { type ProjectTab, ProjectTabs } from './ProjectTabs';
import { ProjectTasks } from './ProjectTasks';
import type { ProjectTabParamList } from './routes';
import { useProjectActions } from './useProjectActions';

function ProjectDetail({ project, account }: { project: Project; account: Account }) {
  const [tab, setTab] = useState<ProjectTab>('Tasks');
  const [filter, setFilter] = useState({ ...EMPTY_TASK_FILTER, includesCompleted: project.status === 'archived' });
  const access = getProjectAccess(project, account, account.ownerId, useServerNow(), useRecords('project'));
  const { openCount, completedCount, progress, remainingMin } = useProjectSummary(project.id);
  const { showProjectMenu, unarchiveProject } = useProjectActions(project);
  const hasUnreadComments = useProjectHasUnreadComments(project.id);
  const isLargeText = useIsLargeText();
  useQuickAddDefaults({ projectId: access.canAddTasks ? project.id : undefined });
  const taskCount = openCount + completedCount;

  return (
    <Screen
      layout="list"
      title={project.name}
      titleAccessory={project.shared && !isLargeText && <MemberAvatars members={project.members} />}
      subtitle={taskCount > 0 && `${completedCount} of ${taskCount} done`}
      subtitleEnd={remainingMin > 0 && `${formatDuration(remainingMin)} to do`}
      headerContent={
        <>
          {taskCount > 0 && <ProgressBar label="Progress" fraction={progress} color={project.color} height={10} />}
          <ProjectTabs selectedTab={tab} hasUnreadComments={hasUnreadComments} onSelect={setTab} />
        </>
      }
      actions={
        <>
          <ShareProjectButton project={project} />
          <IconButton icon="ellipsis-horizontal" label="Project actions" onPress={showProjectMenu} />
        </>
      }
    >
      {tab === 'Tasks' && (
        <ProjectTasks
          project={project}
          access={access}
          notice={<ProjectNotice project={project} access={access} onUnarchive={unarchiveProject} />}
          filter={filter}
          onFilterChange={setFilter}
        />
      )}
      {tab === 'Comments' && <ProjectCommentsFeed projectId={project.id} />}
      {tab === 'Files' && <ProjectFilesList projectId={project.id} />}
      {tab === 'Members' && <ProjectMembers project={project} />}
    </Screen>
  );
}

export function ProjectScreen({ route }: ScreenProps<ProjectTabParamList, 'Project'>) {
  const navigation = useNavigation();
  const project = useRecord('project', route.params.projectId);
  const account = useAccount();
  const hasLoaded = useHasLoaded();

  if (project && !project.deleted && account)
    return <ProjectDetail key={project.id} project={project} account={account} />;
  return (
    <Screen>
      {hasLoaded ? (
        <EmptyState
          icon="albums-outline"
          isUnavailable
          title="This project is gone"
          message="It was deleted, or it’s no longer shared with you."
          action={{ label: 'Back to projects', onPress: () => navigation.goBack() }}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
