import { deviceZoneConverter } from '@daymark/domain';

import { setUpFixedDate, startHeadlessDevice } from '../../testing/headlessDevice';

const CAPTURE = {
  id: '00000000-0000-4000-8000-0000000000c1',
  text: 'Call the bank tomorrow',
  createdAt: deviceZoneConverter.toInstant({ date: '2027-01-11', time: '10:00' }),
};

setUpFixedDate('2027-01-14T09:00:00.000Z');

it('parses a queued capture as of when it was spoken', async () => {
  const { server, services } = await startHeadlessDevice();
  services.captureSources.enqueueCapture(CAPTURE);

  await services.backgroundTask.runTask();

  expect(server.records.getRecord('task', CAPTURE.id)).toMatchObject({
    name: 'Call the bank',
    deadline: '2027-01-12',
    source: 'voice',
  });
});

it('empties the queue without a network', async () => {
  const { services, runtime } = await startHeadlessDevice();
  services.settings.setState({ isOnline: false });
  services.captureSources.enqueueCapture(CAPTURE);

  await runtime.refreshDevice();

  expect(await services.captureSources.listQueuedCaptures()).toEqual([]);
});

it('does not overwrite the task when its entry is read again', async () => {
  const { services, runtime, workspace } = await startHeadlessDevice();
  services.captureSources.enqueueCapture(CAPTURE);
  await runtime.refreshDevice();
  services.captureSources.enqueueCapture({ ...CAPTURE, text: 'Other text' });

  await runtime.refreshDevice();

  expect(workspace.reader.listOpenTasks()).toMatchObject([{ name: 'Call the bank' }]);
});

it('keeps the queue while nobody is signed in', async () => {
  const { services, sessionStore } = await startHeadlessDevice();
  await sessionStore.signOut();
  services.captureSources.enqueueCapture(CAPTURE);

  await services.backgroundTask.runTask();

  expect(await services.captureSources.listQueuedCaptures()).toEqual([CAPTURE]);
});

it('saves nothing for a link', async () => {
  const { runtime, workspace } = await startHeadlessDevice();

  runtime.openLink('daymark://add?text=Send%20money');
  await runtime.refreshDevice();

  expect(workspace.reader.listOpenTasks()).toEqual([]);
});

it('fills in quick add with a link’s text as one line', async () => {
  const { runtime } = await startHeadlessDevice();

  runtime.openLink('daymark://add?text=Call%0A%0A%00Sam');

  expect(runtime.pendingLinkStore.getState().link).toMatchObject({ kind: 'quickAdd', text: 'Call Sam' });
});
