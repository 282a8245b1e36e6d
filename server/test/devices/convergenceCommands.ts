import { randomUUID } from 'node:crypto';

import { type ChangeDraft, draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import fc from 'fast-check';

import type { SimulatedDevice } from '../../../src/testing/simulatedDevice';
import { DAY_MS, MINUTE_MS } from './devices';

const DEVICE_COUNT = 3;

const WEEKLY = { freq: 'weekly', interval: 1, weekdays: null, until: null, timeZone: 'UTC' } as const;

interface EditTarget {
  taskId: string;
  projectId: string | null;
  /** Unique, so that the oracle can tell which change wrote a value. */
  text: string;
  now: string;
}

const EDITS = {
  createTask: ({ projectId, text }) => draftCreation('task', randomUUID(), { name: text, projectId }),
  createRepeatingTask: ({ projectId, text }) =>
    draftCreation('task', randomUUID(), { name: text, projectId, deadline: '2027-01-11', repeat: WEEKLY }),
  renameTask: ({ taskId, text }) => draftEdit('task', taskId, { name: text }),
  editNote: ({ taskId, text }) => draftEdit('task', taskId, { note: text }),
  completeTask: ({ taskId, now }) => draftEdit('task', taskId, { completedAt: now }),
  reopenTask: ({ taskId }) => draftEdit('task', taskId, { completedAt: null }),
  moveTask: ({ taskId, projectId }) => draftEdit('task', taskId, { projectId }),
  deleteTask: ({ taskId }) => draftDeletion('task', taskId),
  restoreTask: ({ taskId }) => draftEdit('task', taskId, { deleted: false }),
  addComment: ({ taskId, text }) => draftCreation('comment', randomUUID(), { taskId, body: text }),
  addChecklistItem: ({ taskId, text }) => draftCreation('checklistItem', randomUUID(), { taskId, name: text }),
  createProject: ({ text }) => draftCreation('project', randomUUID(), { name: text, color: 'blue' }),
  deleteProject: ({ projectId }) => draftDeletion('project', projectId ?? randomUUID()),
  restoreProject: ({ projectId }) => draftEdit('project', projectId ?? randomUUID(), { deleted: false }),
} satisfies Record<string, (target: EditTarget) => ChangeDraft>;

type EditName = keyof typeof EDITS;

const SYNC_FAULTS = ['none', 'offline', 'losePush', 'losePull', 'refusePush', 'kill', 'fullStorage'] as const;

function createCommand<Type extends string, Fields>(
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const deviceIndex = fc.nat(DEVICE_COUNT - 1);
  return fc.tuple(deviceIndex, fc.record(fields)).map(([index, values]) => ({ type, deviceIndex: index, ...values }));
}

const commandArbitrary = fc.oneof(
  {
    weight: 10,
    arbitrary: createCommand('edit', {
      name: fc.constantFrom(
        'renameTask',
        'renameTask',
        'completeTask',
        'moveTask',
        ...(Object.keys(EDITS) as EditName[]),
      ),
      taskIndex: fc.nat(20),
      projectIndex: fc.nat(20),
    }),
  },
  {
    weight: 6,
    arbitrary: createCommand('sync', { fault: fc.constantFrom('none', ...SYNC_FAULTS), writeCount: fc.nat(6) }),
  },
  { weight: 1, arbitrary: createCommand('syncAllAtOnce', {}) },
  { weight: 1, arbitrary: createCommand('restart', {}) },
  {
    weight: 1,
    arbitrary: createCommand('setClock', { errorMs: fc.constantFrom(0, 365 * DAY_MS, -DAY_MS, 5 * MINUTE_MS) }),
  },
  { weight: 2, arbitrary: createCommand('setMembership', { projectIndex: fc.nat(20), isMember: fc.boolean() }) },
);

export type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 80, size: 'max' });

/** Picks by name, because the ids differ between two runs of one seed. */
export function pickRecordId(device: SimulatedDevice, entity: 'task' | 'project', index: number): string | undefined {
  const records = Array.from(device.workspace.reader.iterateRecords(entity));
  return records.sort((a, b) => a.name.localeCompare(b.name))[index % records.length]?.id;
}

export function draftRandomEdit(device: SimulatedDevice, command: Command & { type: 'edit' }, text: string) {
  const isInbox = command.projectIndex % 4 === 3;
  return EDITS[command.name]({
    taskId: pickRecordId(device, 'task', command.taskIndex) ?? randomUUID(),
    projectId: isInbox ? null : (pickRecordId(device, 'project', command.projectIndex) ?? null),
    text,
    now: device.workspace.getServerNow(),
  });
}
