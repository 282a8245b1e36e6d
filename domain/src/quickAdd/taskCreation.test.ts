import { createTestZone } from '../testing/zones';
import { draftTaskFromText } from '.';

const TASK_ID = '00000000-0000-4000-8000-0000000000f1';
const options = {
  now: '2027-01-11T10:00:00.000Z',
  zone: createTestZone('UTC'),
  timeZone: 'UTC',
  source: 'voice',
  isDefaultReminderEnabled: true,
} as const;

it.each([
  [true, '2027-01-11T15:00:00.000Z'],
  [false, undefined],
])(
  'with isDefaultReminderEnabled %s, gives a timed deadline the reminder %s',
  (isDefaultReminderEnabled, reminderAt) => {
    const { payload } = draftTaskFromText(TASK_ID, 'Call at 3pm', { ...options, isDefaultReminderEnabled });

    expect(payload.reminderAt).toBe(reminderAt);
  },
);

it('cuts a long name at a code point and keeps the whole text in the note', () => {
  const { payload } = draftTaskFromText(TASK_ID, '🌱'.repeat(501), options);

  expect(payload).toMatchObject({ name: '🌱'.repeat(500), note: '🌱'.repeat(501) });
});
