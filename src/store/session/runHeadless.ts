import type { Workspace, WorkspaceServices } from '../workspace';
import { getSessionStore } from './sessionStore';

/**
 * For a background task or a notification action, with or without a mounted app: loads every record, runs `action`,
 * then syncs and uploads once. Resolves to the workspace, or to `null` when nobody is signed in.
 */
export async function runHeadless(
  services: WorkspaceServices,
  action?: (workspace: Workspace) => void | Promise<void>,
): Promise<Workspace | null> {
  const sessionStore = getSessionStore(services);
  const workspace = await sessionStore.restoreSession();
  if (!workspace) return null;
  await workspace.loadHistory();
  await action?.(workspace);
  if (await workspace.requestSync()) await workspace.uploads.runUploads();
  return sessionStore.store.getState().workspace;
}
