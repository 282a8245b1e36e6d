import { draftCreation } from '@daymark/domain';
import { TEST_USER_ID } from '@daymark/domain/testing';
import { v4 as createUuid } from 'uuid';

import { createJsonResponse } from '../../dev/apiServer';
import { openMemoryDevice } from '../testing/memoryDevices';
import type { SimulatedDevice } from '../testing/simulatedDevice';

function waitUntilPushed(device: SimulatedDevice): Promise<void> {
  return new Promise((resolve) => {
    device.workspace.store.subscribe(({ pendingCount }) => pendingCount === 0 && resolve());
  });
}

it('drops a record of a half-stored page that the server has removed since', async () => {
  const { server, device } = await openMemoryDevice();
  const purgedId = createUuid();
  server.applyDrafts(TEST_USER_ID, [
    draftCreation('task', purgedId, { name: 'Purged' }),
    draftCreation('task', createUuid(), { name: 'Kept' }),
  ]);
  device.faults.killAtWriteCount = device.faults.writeCount + 2;
  await device.sync();
  server.purgeRecord('task', purgedId);
  await device.restart();
  const namesAfterKill = device.listOpenTaskNames();

  await device.sync();

  expect([namesAfterKill, device.listOpenTaskNames()]).toEqual([['Purged'], ['Kept']]);
});

it('keeps a moved task when the removal from its old scope arrives on a later page', async () => {
  const { device } = await openMemoryDevice();
  const removal = { entity: 'task', entityId: device.createTask('Moved'), scopeId: createUuid() };
  await device.sync();
  device.interceptRequest = async (request, forward) =>
    createJsonResponse({ ...(await (await forward(request)).json()), removals: [removal] });

  await device.sync();

  expect(device.listOpenTaskNames()).toEqual(['Moved']);
});

it('keeps an accepted change that is newer than the pulled page', async () => {
  const { server, device } = await openMemoryDevice();
  server.applyDrafts(TEST_USER_ID, [draftCreation('task', createUuid(), { name: 'Pulled' })]);
  device.interceptRequest = async (request, forward) => {
    const outdatedPage = await forward(request);
    device.interceptRequest = (nextRequest) =>
      nextRequest.method === 'POST' ? forward(nextRequest) : Promise.reject(new TypeError('the connection was lost'));
    device.createTask('Pushed');
    void device.sync();
    await waitUntilPushed(device);
    return outdatedPage;
  };

  await device.sync();

  expect(device.listOpenTaskNames()).toEqual(['Pulled', 'Pushed']);
});
