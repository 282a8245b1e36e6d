import type { Project } from '@daymark/domain';

import { IconButton } from '../../components/IconButton';
import { useWorkspace } from '../../store/hooks';
import { useShareProject } from './useShareProject';

/** Renders nothing for a member who is not the owner. */
export function ShareProjectButton({ project }: { project: Project }) {
  const { userId } = useWorkspace();
  const shareProject = useShareProject();
  if (project.ownerId !== userId) return null;
  return <IconButton icon="person-add-outline" label="Share project" onPress={() => shareProject(project)} />;
}
