import { canActivateProject } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { useAccount, useWorkspace } from '../../store/hooks';

/** Returns a function that opens New project, or Upgrade when the plan allows no further active project. */
export function useStartProject(): (templateId?: string) => void {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const account = useAccount();

  return (templateId) => {
    const projects = workspace.reader.listRecords('project');
    if (account && !canActivateProject(projects, account, workspace.getServerNow())) {
      navigation.navigate('Upgrade', { reason: 'project_limit' });
    } else {
      navigation.navigate('NewProject', { templateId });
    }
  };
}
