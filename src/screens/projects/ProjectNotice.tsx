import type { Project, ProjectAccess, ReadOnlyReason } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';

interface ProjectNoticeProps {
  project: Project;
  access: ProjectAccess;
  onUnarchive: () => void;
}

const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  comment_only: 'You can read and comment here, but not change tasks.',
  member_on_free_plan: 'Shared projects are read-only on the free plan.',
  owner_on_free_plan: 'This project is read-only while its owner is on the free plan.',
  not_member: 'You’re no longer a member of this project.',
};

/** Says why the project accepts fewer changes than usual, and offers the way out. */
export function ProjectNotice({ project, access, onUnarchive }: ProjectNoticeProps) {
  const navigation = useNavigation();
  const { readOnlyReason, canManage, canAddTasks } = access;

  if (readOnlyReason !== null) {
    const upgradeAction = { label: 'Upgrade', onPress: () => navigation.navigate('Upgrade', { reason: 'sharing' }) };
    return (
      <Banner
        icon="lock-closed-outline"
        message={READ_ONLY_MESSAGES[readOnlyReason]}
        action={readOnlyReason === 'member_on_free_plan' ? upgradeAction : undefined}
      />
    );
  }
  if (project.status === 'archived') {
    return (
      <Banner
        icon="archive-outline"
        title="Archived"
        message="Its tasks stay out of Today and the calendar."
        action={canManage ? { label: 'Unarchive', onPress: onUnarchive } : undefined}
      />
    );
  }
  if (canAddTasks) return null;
  return (
    <Banner
      tone="warning"
      message="The free plan has room for 3 active projects. Choose yours to add tasks here again."
      action={{ label: 'Choose projects', onPress: () => navigation.navigate('ChooseProjects') }}
    />
  );
}
