import { captureScreen, getButton, openMoreEntry, SMALL_PHONE_WITH_LARGE_TEXT, test } from '../support';

test('search and logbook', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openMoreEntry(page, 'Search');
  await captureScreen(page, 'search/start');
  const searchField = page.getByRole('textbox', { name: 'Search' });
  for (const [query, state] of [
    ['home', 'results'],
    ['pricng', 'typo'],
    ['zebra', 'no-results'],
  ] as const) {
    await searchField.fill(query);
    await searchField.press('Enter');
    await captureScreen(page, `search/${state}`);
  }
  await getButton(page, 'Clear search').click();
  await captureScreen(page, 'search/recent');

  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Logbook');
  await captureScreen(page, 'logbook/days');
  await getButton(page, 'Recently deleted').click();
  await captureScreen(page, 'logbook/deleted');
});

test('empty logbook', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser() });
  await openMoreEntry(page, 'Logbook');
  await captureScreen(page, 'logbook/empty');
  await getButton(page, 'Recently deleted').click();
  await captureScreen(page, 'logbook/deleted-empty');
});

test('search and logbook on a small phone with large text', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya'), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openMoreEntry(page, 'Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('pricing');
  await captureScreen(page, 'search/results-small');
  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Logbook');
  await getButton(page, 'Recently deleted').click();
  await captureScreen(page, 'logbook/deleted-small');
});
