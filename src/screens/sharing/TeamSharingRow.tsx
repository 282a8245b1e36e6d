import type { Project } from '@daymark/domain';

import { SettingsRow } from '../../components/SettingsRow';
import { Switch } from '../../components/Switch';
import { useWorkspace } from '../../store/hooks';
import { useServerConfirmation } from './useServerConfirmation';

const LABEL = 'Share with the whole team';

const START_TEXTS = {
  title: `${LABEL}?`,
  message: 'Everyone in your team can edit this project, and so can anyone who joins later.',
  confirmLabel: 'Share with team',
  successMessage: 'Shared with the team',
};

const STOP_TEXTS = {
  title: 'Stop adding new team members?',
  message: 'Current members keep their access until you remove them.',
  confirmLabel: 'Stop adding',
  successMessage: 'New team members won’t be added',
};

export function TeamSharingRow({ project }: { project: Project }) {
  const workspace = useWorkspace();
  const confirmRequest = useServerConfirmation();

  const confirmChange = (isSharedWithTeam: boolean) =>
    confirmRequest({
      ...(isSharedWithTeam ? START_TEXTS : STOP_TEXTS),
      async send(api) {
        await workspace.requestSync();
        return api.PUT('/projects/{id}/team-sharing', {
          params: { path: { id: project.id } },
          body: { isSharedWithTeam },
        });
      },
    });

  return (
    <SettingsRow
      label={LABEL}
      description="Includes people who join later"
      icon="people-outline"
      trailing={<Switch label={LABEL} value={project.isSharedWithTeam} onValueChange={confirmChange} />}
    />
  );
}
