import { PLAN_LIMITS, type Project, type ProjectAccess } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';

interface ProjectNoticeProps {
  project: Project;
  access: ProjectAccess;
  onUnarchive: () => void;
}

/** Says why the project accepts fewer changes than usual, and offers the way out. */
export function ProjectNotice({ project, access, onUnarchive }: ProjectNoticeProps) {
  const navigation = useNavigation();
  const { readOnlyReason, canManage, canAddTasks } = access;

  if (readOnlyReason !== null) return <ReadOnlyBanner reason={readOnlyReason} />;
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
      message={`The free plan has room for ${PLAN_LIMITS.freeActiveProjectCount} active projects. Choose yours to add tasks here again.`}
      action={{ label: 'Choose projects', onPress: () => navigation.navigate('ChooseProjects') }}
    />
  );
}
