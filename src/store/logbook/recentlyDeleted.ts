import { LIMITS, MILLISECONDS_PER_DAY, type Project, type SyncMetadata, type Task } from '@daymark/domain';

export type DeletedItem = { deletedAt: string; daysLeft: number } & (
  { entity: 'project'; record: Project } | { entity: 'task'; record: Task }
);

/**
 * `null` unless a user deleted `record` within the retention period. A successor that reopening removed has no
 * time for `deleted`, because no change wrote that field.
 */
function getRetention(record: SyncMetadata, now: string): { deletedAt: string; daysLeft: number } | null {
  const deletedAt = record.fieldUpdatedAt.deleted;
  if (!record.deleted || deletedAt === undefined) return null;
  const elapsedDays = Math.max(0, Math.floor((Date.parse(now) - Date.parse(deletedAt)) / MILLISECONDS_PER_DAY));
  const daysLeft = LIMITS.deletedRetentionDays - elapsedDays;
  return daysLeft > 0 ? { deletedAt, daysLeft } : null;
}

/**
 * What `userId` can restore, latest deletion first. Only its owner restores a project, and a task of a deleted
 * project is listed again once that project is back.
 */
export function selectRecentlyDeleted(
  deletedTasks: readonly Task[],
  deletedProjects: readonly Project[],
  userId: string,
  now: string,
): DeletedItem[] {
  const deletedProjectIds = new Set<string | null>(deletedProjects.map((project) => project.id));
  const items: DeletedItem[] = [];
  for (const record of deletedProjects) {
    const retention = getRetention(record, now);
    if (retention && record.ownerId === userId) items.push({ entity: 'project', record, ...retention });
  }
  for (const record of deletedTasks) {
    const retention = getRetention(record, now);
    if (retention && !deletedProjectIds.has(record.projectId)) items.push({ entity: 'task', record, ...retention });
  }
  return items.sort((first, second) => (first.deletedAt > second.deletedAt ? -1 : 1));
}
