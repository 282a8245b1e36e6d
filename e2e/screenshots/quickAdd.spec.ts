import {
  captureScreen,
  expect,
  getButton,
  getVisibleText,
  openTab,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
  updateDevSettings,
} from '../support';
import { closeQuickAdd, openQuickAdd } from '../support/editor';

const SENTENCE = 'Send proposal tomorrow 3pm ~45m +Website';

test('quick add', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openTab(page, 'Today');
  const input = await openQuickAdd(page);
  await captureScreen(page, 'quick-add/empty');

  await input.fill(SENTENCE);
  await captureScreen(page, 'quick-add/phrases');
  await input.fill('Send the report every 2 weeks on Thursday +Website @');
  await captureScreen(page, 'quick-add/suggestions');
  await input.fill('- Buy stamps tomorrow\n- Call the printer ~10m\n- Book a room');
  await captureScreen(page, 'quick-add/several-lines');
  await input.fill('A name that goes on and on. '.repeat(20));
  await getButton(page, 'Save task').click();
  await captureScreen(page, 'quick-add/too-long');
  await closeQuickAdd(page);
  await captureScreen(page, 'quick-add/discard');
  await getButton(page, 'Keep editing').click();
  await input.fill('Buy stamps');
  await getButton(page, 'Save task').click();
  await captureScreen(page, 'quick-add/added');

  await updateDevSettings(page, { dictationOutcome: 'listen', dictationTranscript: 'Call the bank tomorrow' });
  await getButton(page, 'Dictate').click();
  await expect(getVisibleText(page, 'Call the bank tomorrow')).toBeVisible();
  await captureScreen(page, 'quick-add/listening');
  await getButton(page, 'Cancel').click();

  const failureSettings = {
    silence: { dictationOutcome: 'no_speech' },
    unavailable: { dictationOutcome: 'unavailable' },
    denied: { microphonePermission: 'denied' },
  } as const;
  for (const [name, settings] of Object.entries(failureSettings)) {
    await updateDevSettings(page, settings);
    await getButton(page, 'Dictate').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `quick-add/dictation-${name}`);
  }
});

test('quick add on a small phone with large text', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya'), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await (await openQuickAdd(page)).fill(SENTENCE);
  await captureScreen(page, 'quick-add/large-text');
});
