import {
  type Account,
  addDaysToDate,
  deviceZoneConverter,
  type EntityName,
  type RecordsByEntity,
  type TagSummary,
  type Task,
  type TaskChildEntity,
  type User,
} from '@daymark/domain';
import { useMemo } from 'react';

import type { ListedEntity } from '../../sync/recordView';
import { useReader, useWorkspace } from './useWorkspace';

// Lists are unsorted. A list and each record in it keep their identity until they change.

/** Includes a deleted record. */
export function useRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): RecordsByEntity[Entity] | undefined {
  return useReader((reader) => (id ? reader.getRecord(entity, id) : undefined));
}

export function useRecords<Entity extends ListedEntity>(entity: Entity): readonly RecordsByEntity[Entity][] {
  return useReader((reader) => reader.listRecords(entity));
}

/** `undefined` until the first download. */
export function useUser(): User | undefined {
  return useRecord('user', useWorkspace().userId);
}

/** `undefined` until the first download. */
export function useAccount(): Account | undefined {
  return useRecord('account', useWorkspace().accountId);
}

export function useOpenTasks(): readonly Task[] {
  return useReader((reader) => reader.listOpenTasks());
}

/** The open tasks that `selectToday` can select on `today`. */
export function useTodayCandidates(today: string): readonly Task[] {
  return useReader((reader) => reader.listTodayCandidates(today));
}

/** `null` is the Inbox. */
export function useOpenProjectTasks(projectId: string | null): readonly Task[] {
  return useReader((reader) => reader.listOpenProjectTasks(projectId));
}

export function useCompletedTasks(): readonly Task[] {
  return useReader((reader) => reader.listCompletedTasks());
}

export function useDeletedTasks(): readonly Task[] {
  return useReader((reader) => reader.listDeletedTasks());
}

/** `date` is a calendar date in the device's time zone. */
export function useTasksCompletedOn(date: string): readonly Task[] {
  const startAt = deviceZoneConverter.toInstant({ date, time: '00:00' });
  const endAt = deviceZoneConverter.toInstant({ date: addDaysToDate(date, 1), time: '00:00' });
  const startDateTasks = useReader((reader) => reader.listTasksCompletedOnUtcDate(startAt.slice(0, 10)));
  const endDateTasks = useReader((reader) => reader.listTasksCompletedOnUtcDate(endAt.slice(0, 10)));
  return useMemo(
    () =>
      Array.from(new Set([...startDateTasks, ...endDateTasks])).filter(
        ({ completedAt }) => completedAt !== null && completedAt >= startAt && completedAt < endAt,
      ),
    [startDateTasks, endDateTasks, startAt, endAt],
  );
}

/** Omits deleted children. */
export function useTaskChildren<Entity extends TaskChildEntity>(
  entity: Entity,
  taskId: string,
): readonly RecordsByEntity[Entity][] {
  const children = useReader((reader) => reader.listTaskChildren(entity, taskId));
  return useMemo(() => children.filter((child) => !child.deleted), [children]);
}

/** The user's own categories, and those of other members that shared projects use. */
export function useCategories(): readonly TagSummary[] {
  const { reader } = useWorkspace();
  const ownCategories = useRecords('category');
  const projects = useRecords('project');
  return useMemo(() => {
    const otherCategories = projects
      .flatMap((project) => project.categories)
      .filter((category) => !reader.getRecord('category', category.id));
    return [...ownCategories, ...new Map(otherCategories.map((category) => [category.id, category])).values()];
  }, [ownCategories, projects, reader]);
}
