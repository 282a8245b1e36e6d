import type { Project } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../components/overlay/useOverlay';
import { useWorkspace } from '../../store/hooks';
import { usePlan } from '../../store/plans/usePlan';
import { InvitationForm } from './InvitationForm';

/** Returns a function that opens the invitation form, or Upgrade on the free plan. */
export function useShareProject(): (project: Project) => void {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { showSheet } = useOverlay();
  const plan = usePlan()?.plan;

  return ({ id, name }) => {
    if (plan === 'free') return navigation.navigate('Upgrade', { reason: 'sharing' });
    showSheet({
      title: `Share “${name}”`,
      message: 'They’ll see its tasks, comments and files, and nothing else of yours.',
      render: (closeSheet) => (
        <InvitationForm
          hasRoleChoice={plan === 'team'}
          onSent={closeSheet}
          send={async (api, body) => {
            // A project that was just created may not have reached the server yet.
            await workspace.requestSync();
            return api.POST('/projects/{id}/invitations', { params: { path: { id } }, body });
          }}
        />
      ),
    });
  };
}
