import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { getSessionStore } from './sessionStore';

/** Restores the session, and keeps its workspace in sync while the app is in the foreground. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const sessionStore = getSessionStore(useServices());
  const workspace = useStore(sessionStore.store, (state) => state.workspace);
  const [restoreError, setRestoreError] = useState<unknown>();
  // Screens still render while they animate out after a sign-out, so the context keeps the closed workspace.
  const [lastWorkspace, setLastWorkspace] = useState(workspace);
  if (workspace && workspace !== lastWorkspace) setLastWorkspace(workspace);

  useEffect(() => {
    sessionStore.restoreSession().catch(setRestoreError);
  }, [sessionStore]);

  useEffect(() => {
    if (!workspace) return;
    workspace.setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      workspace.setForeground(state !== 'background'),
    );
    return () => {
      subscription.remove();
      workspace.setForeground(false);
    };
  }, [workspace]);

  if (restoreError) throw restoreError;
  return <WorkspaceContext value={workspace ?? lastWorkspace}>{children}</WorkspaceContext>;
}
