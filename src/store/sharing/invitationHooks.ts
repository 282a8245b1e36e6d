import { useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { components } from '../../api/generated/schema';
import { useServerQuery, useWorkspace } from '../hooks';
import { memoizeByInstance } from '../memoizeByInstance';
import type { Workspace } from '../workspace';

export type SentInvitation = components['schemas']['SentInvitation'];
export type ReceivedInvitation = components['schemas']['ReceivedInvitation'];

// Invitations are not synced records, so a screen that changes one tells the others to load them again.
const getRevisionStore = memoizeByInstance<Workspace, StoreApi<number>>(() => createStore(() => 0));

export function useInvalidateInvitations(): () => void {
  const store = getRevisionStore(useWorkspace());
  return () => store.setState((revision) => revision + 1);
}

/** Calls `reload` when an invitation changes on this phone, or a pull changes the record with `recordId`. */
function useReloadOnChange(reload: () => void, recordId: string): void {
  const workspace = useWorkspace();
  const store = getRevisionStore(workspace);
  useEffect(() => store.subscribe(reload), [store, reload]);
  useEffect(
    () =>
      workspace.subscribe((updates) => {
        if (updates.some((update) => update.id === recordId)) reload();
      }),
    [workspace, recordId, reload],
  );
}

export function useProjectInvitations(projectId: string, isEnabled: boolean) {
  const query = useServerQuery(isEnabled ? `invitations/${projectId}` : null, (api) =>
    api.GET('/projects/{id}/invitations', { params: { path: { id: projectId } } }),
  );
  useReloadOnChange(query.reload, projectId);
  return query;
}

export function useReceivedInvitations(isEnabled: boolean) {
  const query = useServerQuery(isEnabled ? 'invitations/received' : null, (api) => api.GET('/invitations'));
  useReloadOnChange(query.reload, useWorkspace().userId);
  return query;
}

export function useTeam(teamId: string) {
  const query = useServerQuery(`team/${teamId}`, (api) => api.GET('/team'));
  useReloadOnChange(query.reload, useWorkspace().accountId);
  return query;
}
