import { createSyncMetadata, type EntityRecord } from '@daymark/domain';
import { buildTask, TEST_USER_ID } from '@daymark/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import type { TestServices } from '../../../dev/testServices';
import { pressButton, typeInto } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import { renderTaskDetail } from '../../testing/renderTaskDetail';

const NETWORK_WAIT = { timeout: 10_000 };

function buildCommentRecord(taskId: string, authorId: string | null): EntityRecord {
  const metadata = createSyncMetadata(createUuid(), TEST_USER_ID, new Date().toISOString());
  return { entity: 'comment', record: { ...metadata, taskId, authorId, body: 'Looks good' } };
}

async function attachFile(services: TestServices, text = 'Signed') {
  services.files.setNextPickedFiles([{ fileName: 'lease.txt', mime: 'text/plain', text }]);
  await pressButton('Attach a file');
  await pressButton('Choose a file');
}

async function renderTaskWithAttachment() {
  const app = await renderTaskDetail();
  await attachFile(app.services);
  await pressButton('Send comment');
  await app.syncNow();
  await screen.findByRole('button', { name: 'Open lease.txt, 6 B' }, NETWORK_WAIT);
  return app;
}

it('keeps an unsent comment for the next visit', async () => {
  const { openTask } = await renderTaskDetail();

  await typeInto('Comment', 'Nearly there');
  await pressButton('Close');
  await openTask();

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Nearly there');
});

it('names an author without an account "Former member"', async () => {
  const id = createUuid();

  await renderTaskDetail({ id }, { records: [buildCommentRecord(id, null)] });

  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

it('marks a task until the comment of another member has been shown', async () => {
  const task = buildTask();
  await renderApp({ tasks: [task], records: [buildCommentRecord(task.id, createUuid())] });
  await screen.findByText('New', { includeHiddenElements: true });

  await pressButton(task.name);

  expect(screen.queryByText('New', { includeHiddenElements: true })).toBeNull();
});

it('opens an uploaded file', async () => {
  const { services } = await renderTaskWithAttachment();

  await pressButton('Open lease.txt, 6 B');

  await waitFor(() => expect(services.files.openedFiles).toMatchObject([{ fileName: 'lease.txt' }]));
});

it('uploads a file that the server refused when the user retries', async () => {
  const { services, syncNow } = await renderTaskDetail();
  jest
    .spyOn(services.files, 'uploadFile')
    .mockResolvedValueOnce({ status: 413, body: '{"code":"storage_full","message":""}' });
  await attachFile(services);
  await pressButton('Send comment');
  await syncNow();
  await screen.findByText('Storage full – upgrade or remove files.', {}, NETWORK_WAIT);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Open lease.txt, 6 B' }, NETWORK_WAIT)).toBeOnTheScreen();
});

it('deletes the files of a deleted comment', async () => {
  const { workspace, task } = await renderTaskWithAttachment();

  await pressButton('Delete your comment');
  await pressButton('Delete comment');

  expect(workspace.reader.listTaskChildren('attachment', task.id)).toMatchObject([{ deleted: true }]);
});

it('counts queued files against the storage limit while offline', async () => {
  const account = { plan: 'free', trialEndsAt: '2020-01-01T00:00:00.000Z', storageBytes: 99_999_990 } as const;
  const { services } = await renderTaskDetail({}, { account, settings: { isOnline: false } });
  await attachFile(services);
  await pressButton('Send comment');
  await screen.findByText('6 B · Uploads when you’re online');

  await attachFile(services);

  expect(screen.getByText('Storage full – upgrade or remove files.')).toBeOnTheScreen();
});
