import { draftCreation } from '@daymark/domain';
import { TEST_USER_ID } from '@daymark/domain/testing';
import { v4 as createUuid } from 'uuid';

import { MEMORY_PASSWORD } from '../../../dev/apiServer';
import { UserDatabase } from '../../db/userDatabase';
import { openMemoryDevice } from '../../testing/memoryDevices';
import type { SimulatedDevice } from '../../testing/simulatedDevice';
import { attachTextFile } from '../../testing/uploads';
import { runHeadless } from './runHeadless';
import { getSessionStore } from './sessionStore';

async function countStoredKeys(device: SimulatedDevice) {
  const database = new UserDatabase(device.services.storage, TEST_USER_ID);
  return {
    records: (await database.records.listKeys('current')).length,
    changes: (await database.changes.listKeys()).length,
    uploads: (await database.uploads.listKeys()).length,
  };
}

describe('restoreSession', () => {
  it('drops a token that outlived an uninstall', async () => {
    const { device } = await openMemoryDevice();
    new UserDatabase(device.services.storage, TEST_USER_ID).clearAllData();

    await device.restart();

    expect(device.session.store.getState().status).toBe('signedOut');
  });
});

describe('signOut', () => {
  it('ends the session on the server', async () => {
    const { device } = await openMemoryDevice();
    const { api } = device.workspace;

    await device.session.signOut();

    expect((await api.GET('/account')).response.status).toBe(401);
  });

  it('removes the records and keeps the unsent changes, also offline', async () => {
    const { device } = await openMemoryDevice();
    device.setOnline(false);
    device.createTask('Unsent');

    await device.session.signOut();

    expect(await countStoredKeys(device)).toEqual({ records: 0, changes: 1, uploads: 0 });
  });

  it('sends the unsent changes at the next sign-in', async () => {
    const { device, listServerTaskNames } = await openMemoryDevice();
    device.createTask('Unsent');
    await device.session.signOut();

    await device.signIn({ email: 'ada@example.com', password: MEMORY_PASSWORD });

    expect(listServerTaskNames()).toEqual(['Unsent']);
  });

  it('completes although a listener fails', async () => {
    const { device } = await openMemoryDevice();
    device.session.addSignOutListener(() => Promise.reject(new Error('the calendar is unavailable')));

    await device.session.signOut();
    await device.restart();

    expect(device.session.store.getState().status).toBe('signedOut');
  });
});

describe('deleteAccount', () => {
  it('deletes the records, the queues and the files on the phone', async () => {
    const { device } = await openMemoryDevice();
    const { attachmentId } = await attachTextFile(device, device.createTask('Call supplier'));

    await device.session.deleteAccount();

    expect(await countStoredKeys(device)).toEqual({ records: 0, changes: 0, uploads: 0 });
    expect(await device.services.files.findStoredFileUri(attachmentId)).toBeUndefined();
  });

  it('does not report an expired session when a waiting pull is refused first', async () => {
    const { device } = await openMemoryDevice();
    device.workspace.setForeground(true);
    await device.sync();

    await device.session.deleteAccount();

    expect(device.session.store.getState()).toMatchObject({ status: 'signedOut', expiredEmail: null });
  });

  it('deletes nothing when the server is unreachable', async () => {
    const { device } = await openMemoryDevice();
    device.createTask('Call supplier');
    device.setOnline(false);

    await expect(device.session.deleteAccount()).rejects.toMatchObject({ reason: 'unreachable' });

    expect(device.listOpenTaskNames()).toEqual(['Call supplier']);
  });
});

describe('runHeadless', () => {
  it('sends the changes of its action from a process without screens', async () => {
    const { device, listServerTaskNames } = await openMemoryDevice();
    device.close();

    await runHeadless(device.services, (workspace) => {
      workspace.commitChanges([draftCreation('task', createUuid(), { name: 'From the background' })]);
    });

    expect(listServerTaskNames()).toEqual(['From the background']);
  });

  it('shares the workspace that the screens use', async () => {
    const { device } = await openMemoryDevice();
    device.close();

    const [screenWorkspace, headlessWorkspace] = await Promise.all([
      getSessionStore(device.services).restoreSession(),
      runHeadless(device.services),
    ]);

    expect(headlessWorkspace).toBe(screenWorkspace);
  });
});
