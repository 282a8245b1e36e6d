import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Workspace, WorkspaceReader } from '../workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a signed-in session');
  return workspace;
}

/** Renders again when the result of `select` changes identity, so `select` must not build a new object or array. */
export function useReader<Value>(select: (reader: WorkspaceReader) => Value): Value {
  const { store, reader } = useWorkspace();
  return useStore(store, () => select(reader));
}
