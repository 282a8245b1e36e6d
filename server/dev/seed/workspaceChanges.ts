import { randomUUID } from 'node:crypto';

import {
  addDaysToDate,
  type Change,
  type ChangeDraft,
  deviceZoneConverter,
  draftCreation,
  draftDeletion,
  draftEdit,
} from '@daymark/domain';

import type { SeedFile, SeedProject, SeedTask, SeedUserKey, SeedWorkspace } from './definitions';

export interface SeedContext {
  now: string;
  /** The process's time zone, in which the seed's dates and times are meant. */
  timeZone: string;
  teamId: string;
  getUserId(userKey: SeedUserKey): string;
}

export interface SeedChange {
  author: SeedUserKey;
  change: Change;
  /** Attached to the comment that `change` creates. */
  file?: SeedFile;
}

export interface WorkspaceChanges {
  /** The owner's categories, labels, templates and projects. */
  setupChanges: SeedChange[];
  projects: { id: string; definition: SeedProject }[];
  /** Apply these after the projects have their members, because members author some of them. */
  taskChanges: SeedChange[];
}

const MILLISECONDS_PER_HOUR = 3_600_000;
const WORKSPACE_AGE_DAYS = 100;

/** A valid fractional index that rises with `index`, up to 99. */
function createSortKey(index: number): string {
  return `b${String(index % 100).padStart(2, '0')}`;
}

/** Translates a workspace's definition into the changes that its users would have pushed. */
export function createWorkspaceChanges(workspace: SeedWorkspace, context: SeedContext): WorkspaceChanges {
  const { owner } = workspace;
  const today = deviceZoneConverter.toWallClock(context.now).date;
  const tagIdsByName = new Map(
    Object.keys({ ...workspace.categories, ...workspace.labels }).map((name) => [name, randomUUID()]),
  );

  function getTagId(name: string): string {
    const id = tagIdsByName.get(name);
    if (!id) throw new Error(`name must be a category or label of the workspace of ${owner}, received ${name}`);
    return id;
  }

  function getInstant(dayOffset: number, time: string): string {
    return deviceZoneConverter.toInstant({ date: addDaysToDate(today, dayOffset), time });
  }

  function getPastInstant(daysAgo: number): string {
    const instant = getInstant(-daysAgo, '16:00');
    return instant < context.now ? instant : context.now;
  }

  function createChange(draft: ChangeDraft, createdAt: string, author = owner): SeedChange {
    const payload = Object.fromEntries(Object.entries(draft.payload).filter(([, value]) => value !== undefined));
    return { author, change: { ...draft, payload, createdAt } };
  }

  /** Earlier than every other change, and rising with `index`, so that creation order is definition order. */
  function getCreationInstant(index: number): string {
    return new Date(Date.parse(getPastInstant(WORKSPACE_AGE_DAYS)) + index * 1000).toISOString();
  }

  function getDeadline({ dueInDays, time }: SeedTask): string | null {
    if (dueInDays === undefined) return null;
    return time === undefined ? addDaysToDate(today, dueInDays) : getInstant(dueInDays, time);
  }

  function createTaskChanges(task: SeedTask, index: number, projectId: string | null): SeedChange[] {
    const taskId = randomUUID();
    const createdAt = getCreationInstant(index);
    const taskDraft = draftCreation('task', taskId, {
      projectId,
      name: task.name,
      note: task.note,
      deadline: getDeadline(task),
      reminderAt: task.reminderTime && getInstant(task.dueInDays ?? 0, task.reminderTime),
      timeNeededMin: task.timeNeededMin,
      categoryIds: task.categories?.map(getTagId),
      starred: task.starred,
      assigneeId: task.assignee && context.getUserId(task.assignee),
      repeat: task.repeat && { interval: 1, weekdays: null, until: null, timeZone: context.timeZone, ...task.repeat },
      source: task.source,
      sortKey: createSortKey(index),
    });
    const changes = [createChange(taskDraft, createdAt)];

    task.checklist?.forEach((item, itemIndex) => {
      const payload = { ...item, taskId, sortKey: createSortKey(itemIndex) };
      changes.push(createChange(draftCreation('checklistItem', randomUUID(), payload), createdAt));
    });
    for (const { author, hoursAgo, body, file } of task.comments ?? []) {
      const postedAt = new Date(Date.parse(context.now) - hoursAgo * MILLISECONDS_PER_HOUR).toISOString();
      changes.push({
        ...createChange(draftCreation('comment', randomUUID(), { taskId, body }), postedAt, author),
        file,
      });
    }
    if (task.completedDaysAgo !== undefined) {
      const completedAt = getPastInstant(task.completedDaysAgo);
      changes.push(createChange(draftEdit('task', taskId, { completedAt }), completedAt, task.assignee));
    }
    if (task.deletedDaysAgo !== undefined) {
      changes.push(createChange(draftDeletion('task', taskId), getPastInstant(task.deletedDaysAgo)));
    }
    return changes;
  }

  const projects = workspace.projects.map((definition) => ({ id: randomUUID(), definition }));
  const setupDrafts = [
    ...Object.entries(workspace.categories).map(([name, color]) =>
      draftCreation('category', getTagId(name), { name, color }),
    ),
    ...Object.entries(workspace.labels).map(([name, color]) => draftCreation('label', getTagId(name), { name, color })),
    ...projects.map(({ id, definition: { name, color, labels, isArchived } }) =>
      draftCreation('project', id, {
        name,
        color,
        labelIds: labels?.map(getTagId),
        status: isArchived ? 'archived' : 'active',
      }),
    ),
    ...workspace.templates.map(({ name, isTeamTemplate, tasks }) =>
      draftCreation('template', randomUUID(), {
        name,
        teamId: isTeamTemplate ? context.teamId : null,
        tasks: tasks.map(({ categories = [], ...task }) => ({
          note: '',
          offsetDays: null,
          timeNeededMin: null,
          checklistItemNames: [],
          categoryIds: categories.map(getTagId),
          ...task,
        })),
      }),
    ),
  ];

  return {
    setupChanges: setupDrafts.map((draft, index) => createChange(draft, getCreationInstant(index))),
    projects,
    taskChanges: [
      ...workspace.inbox.flatMap((task, index) => createTaskChanges(task, index, null)),
      ...projects.flatMap(({ id, definition }) =>
        definition.tasks.flatMap((task, index) => createTaskChanges(task, index, id)),
      ),
    ],
  };
}
