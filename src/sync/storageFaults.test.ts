import { draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import { buildProject, buildTask, TEST_USER_ID } from '@daymark/domain/testing';
import { v4 as createUuid } from 'uuid';

import { StorageError } from '../db/jsonStore';
import { UserDatabase } from '../db/userDatabase';
import { openMemoryDevice } from '../testing/memoryDevices';
import type { SimulatedDevice } from '../testing/simulatedDevice';

/** A phone whose next sync gets a new record, a change of tier, a removal and a rejection. */
async function openOutdatedDevice(isReset: boolean) {
  const context = await openMemoryDevice();
  const { server, device } = context;
  const project = buildProject();
  const [completedTask, purgedTask] = [buildTask({ name: 'Completed' }), buildTask({ name: 'Purged' })];
  server.writeRecords([
    { entity: 'project', record: project },
    { entity: 'task', record: completedTask },
    { entity: 'task', record: purgedTask },
  ]);
  await device.sync();

  server.purgeRecord('task', purgedTask.id);
  server.writeRecords([{ entity: 'project', record: { ...project, deleted: true } }]);
  server.writeRecords([{ entity: 'task', record: { ...completedTask, completedAt: '2020-01-01T00:00:00.000Z' } }]);
  server.applyDrafts(TEST_USER_ID, [draftCreation('task', createUuid(), { name: 'From elsewhere' })]);
  if (isReset) new UserDatabase(device.services.storage, TEST_USER_ID).setState('cursor', 'unknown');
  await device.restart();
  return { ...context, projectId: project.id };
}

/** Resolves to the names of the tasks whose commit returned. */
async function runSession(device: SimulatedDevice, projectId: string): Promise<string[]> {
  const savedNames: string[] = [];
  const tryCreateTask = (name: string, taskProjectId: string | null = null) => {
    try {
      device.createTask(name, { projectId: taskProjectId });
      savedNames.push(name);
    } catch (error) {
      if (!(error instanceof StorageError) && !device.faults.isKilled) throw error;
    }
  };
  tryCreateTask('First');
  tryCreateTask('Rejected', projectId);
  await device.sync();
  tryCreateTask('Second');
  await device.sync();
  return savedNames;
}

describe.each([
  ['an incremental pull', false],
  ['a reset', true],
])('a session with %s', (_description, isReset) => {
  async function runWithFaultAtEachWrite(
    fault: 'killAtWriteCount' | 'fullAtWriteCount',
    recover: (device: SimulatedDevice) => unknown,
  ) {
    const reference = await openOutdatedDevice(isReset);
    await runSession(reference.device, reference.projectId);
    expect(reference.device.faults.writeCount).toBeGreaterThan(15);

    for (let writeCount = 0; writeCount < reference.device.faults.writeCount; writeCount += 1) {
      const { server, device, projectId } = await openOutdatedDevice(isReset);
      device.faults[fault] = writeCount;
      const savedNames = await runSession(device, projectId);

      await recover(device);
      device.createTask('After recovery');
      await device.sync();
      await device.restart();
      await device.workspace.loadHistory();

      const { rejectedChanges, pendingCount } = device.getState();
      const keptNames = [...device.listOpenTaskNames(), ...rejectedChanges.map((change) => change.subject.name)];
      const serverEntries = Array.from(server.records.iterateEntries());
      expect({ writeCount, keptNames: keptNames.sort(), pendingCount, entries: device.listEntries() }).toEqual({
        writeCount,
        keptNames: [...savedNames, 'After recovery', 'From elsewhere'].sort(),
        pendingCount: 0,
        entries: serverEntries.sort((a, b) => a.record.id.localeCompare(b.record.id)),
      });
    }
  }

  it('loses nothing when the app is killed at each storage write in turn', async () => {
    await runWithFaultAtEachWrite('killAtWriteCount', (device) => device.restart());
  });

  it('loses nothing when the storage fills at each write in turn', async () => {
    await runWithFaultAtEachWrite('fullAtWriteCount', (device) => (device.faults.fullAtWriteCount = Infinity));
  });
});

describe('a full storage', () => {
  it('refuses a whole action when only its first change fits', async () => {
    const { device } = await openMemoryDevice();
    const taskId = device.createTask('Call supplier');
    device.faults.fullAtWriteCount = device.faults.writeCount + 1;

    expect(() => device.commit(draftEdit('task', taskId, { name: 'Renamed' }), draftDeletion('task', taskId))).toThrow(
      StorageError,
    );
    const namesBeforeRestart = device.listOpenTaskNames();
    await device.restart();

    expect(namesBeforeRestart).toEqual(['Call supplier']);
    expect(device.listOpenTaskNames()).toEqual(['Call supplier']);
  });

  it('does not stop a push', async () => {
    const { device, listServerTaskNames } = await openMemoryDevice();
    device.createTask('Call supplier');
    device.faults.fullAtWriteCount = 0;

    await device.sync();

    expect(listServerTaskNames()).toEqual(['Call supplier']);
  });

  it('shows in the sync status', async () => {
    const { device } = await openOutdatedDevice(false);
    device.faults.fullAtWriteCount = 0;

    await device.sync();

    expect(device.getState().phase).toBe('storage_full');
  });

  it('does not download an unsaved page again', async () => {
    const { device } = await openOutdatedDevice(true);
    device.faults.fullAtWriteCount = 0;
    await device.sync();
    device.interceptRequest = jest.fn(device.interceptRequest);

    await device.sync();

    expect(device.interceptRequest).not.toHaveBeenCalled();
  });
});
