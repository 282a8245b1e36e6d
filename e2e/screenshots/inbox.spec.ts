import {
  captureScreen,
  dragByTouch,
  expect,
  getButton,
  openTab,
  signIn,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
} from '../support';
import { pushTasks, selectByLongPress } from '../support/tasks';

test('Inbox before the first task', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await expect(page.getByText('Trial · 30 days left')).toBeVisible();
  await captureScreen(page, 'inbox/empty');

  await openTab(page, 'Today');
  await captureScreen(page, 'today/empty');
});

test('Inbox while loading', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice();
  await page.route('**/sync/pull*', () => undefined);
  await signIn(page, user);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'inbox/loading');
});

test('Inbox with tasks', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await expect(getButton(page, 'Call supplier')).toBeVisible();
  await captureScreen(page, 'inbox/filled');

  await page.context().setOffline(true);
  await dragByTouch(getButton(page, 'Order printer paper'), { deltaX: -150 });
  await captureScreen(page, 'inbox/swiped-left');
  await page.getByRole('button', { name: 'Star', exact: true }).click();
  await dragByTouch(getButton(page, 'Book train to Leeds'), { deltaX: 90 });
  await captureScreen(page, 'inbox/offline-swiped-right-undo');

  await selectByLongPress(page, 'Call supplier');
  await expect(page.getByRole('status')).toBeHidden({ timeout: 10_000 });
  await captureScreen(page, 'inbox/selecting');
  await page.getByRole('button', { name: 'Other', exact: true }).click();
  await captureScreen(page, 'inbox/bulk-menu');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await expect(page.getByText('Duplicate')).toBeHidden();
  await dragByTouch(page.getByRole('button', { name: 'Reorder Call supplier' }), { deltaY: 80, shouldRelease: false });
  await captureScreen(page, 'inbox/dragging');
});

test('Inbox with long text on a small phone', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const name = 'Ask the regional suppliers for revised quotes before the quarterly budget review, and compare them';
  await pushTasks(user, [{ name, deadline: '2027-01-12', timeNeededMin: 150, starred: true, source: 'email' }]);
  const page = await openDevice({ user, ...SMALL_PHONE_WITH_LARGE_TEXT });
  await expect(getButton(page, name)).toBeVisible();
  await captureScreen(page, 'inbox/small-large-text');
});
