import { captureScreen, getButton, openTab, SMALL_PHONE_WITH_LARGE_TEXT, test } from '../support';

test('calendar', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar/week');
  await getButton(page, /^Wednesday,? 13/).click();
  await captureScreen(page, 'calendar/over-capacity');
  await getButton(page, 'Next week').click();
  await getButton(page, /^Monday,? 18/).click();
  await captureScreen(page, 'calendar/repeat-previews');

  await getButton(page, 'Go to today').click();
  await page.getByRole('radio', { name: 'Day' }).click();
  await captureScreen(page, 'calendar/day');
  await getButton(page, /^Tuesday,? 12/).click();
  await getButton(page, 'Add a task at 13:00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar/day-overlap');
});

test('empty calendar', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser() });
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar/empty');
});

test('calendar on a small phone with large text', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya'), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar/week-small');
  await getButton(page, 'Show the day').click();
  await getButton(page, /^Review homepage copy/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar/day-small');
});
