import type { RejectionCode } from '@daymark/domain';

import type { RejectedChange } from '../workspace';

/** Changes that the user resolves together: those of one task or other record, or of a project that was never created. */
export interface RejectedGroup {
  id: string;
  /** The name of the task or other record, when the first change was made. */
  name: string;
  /** The first change's code. The later changes usually failed as a consequence. */
  rejectionCode: RejectionCode;
  changes: [RejectedChange, ...RejectedChange[]];
}

export function isCreation(change: RejectedChange): boolean {
  return change.op === 'upsert' && !change.isEdit;
}

export function groupRejectedChanges(changes: readonly RejectedChange[]): RejectedGroup[] {
  const uncreatedProjectIds = new Set<string | null>(
    changes.filter((change) => change.entity === 'project' && isCreation(change)).map((change) => change.entityId),
  );
  const groups = new Map<string, RejectedGroup>();
  for (const change of changes) {
    const { name, taskId, projectId } = change.subject;
    const id = (uncreatedProjectIds.has(projectId) ? projectId : taskId) ?? change.entityId;
    const group = groups.get(id);
    if (group) group.changes.push(change);
    else groups.set(id, { id, name, rejectionCode: change.rejectionCode, changes: [change] });
  }
  return Array.from(groups.values());
}
