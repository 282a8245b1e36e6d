import fc from 'fast-check';

import { ENTITIES } from '../records';
import { buildProject } from '../testing';
import { createTestZone } from '../testing/zones';
import { parseQuickAdd, parseSchedulePhrase, type QuickAddContext } from '.';

const ROSA_ID = '00000000-0000-4000-8000-0000000000a1';
const CALLS_ID = '00000000-0000-4000-8000-0000000000c1';
const CAFE_ID = '00000000-0000-4000-8000-0000000000c2';
const website = buildProject({
  name: 'Website launch',
  shared: true,
  members: [{ userId: ROSA_ID, displayName: 'Rosa Ortiz', email: 'rosa@example.com', role: 'editor' }],
});
const home = buildProject({ name: 'Home' });

/** Monday 11 January 2027, 10:00. */
const context: QuickAddContext = {
  now: '2027-01-11T10:00:00.000Z',
  zone: createTestZone('UTC'),
  timeZone: 'UTC',
  projects: [website, home, buildProject({ name: 'Home office' })],
  categories: [
    { id: CALLS_ID, name: 'Calls' },
    { id: CAFE_ID, name: 'Café' },
    { id: '00000000-0000-4000-8000-0000000000c3', name: '42nd Street' },
  ],
};

it('reads every kind of phrase in one sentence', () => {
  expect(parseQuickAdd('Send proposal Friday 3pm ~45m +Website #Calls !', context)).toMatchObject({
    name: 'Send proposal',
    fields: {
      deadline: '2027-01-15T15:00:00.000Z',
      hasTime: true,
      timeNeededMin: 45,
      projectId: website.id,
      categoryIds: [CALLS_ID],
      starred: true,
    },
  });
});

it('reports the range of each phrase', () => {
  const { matches } = parseQuickAdd('Pay rent tomorrow 3pm ~10m', context);

  expect(matches).toMatchObject([
    { kind: 'schedule', start: 9, end: 21 },
    { kind: 'timeNeeded', start: 22, end: 26 },
  ]);
});

it('keeps a rejected phrase in the name', () => {
  const result = parseQuickAdd('Plan party every Friday ~1h', { ...context, rejectedPhrases: ['every friday'] });

  expect([result.name, result.fields]).toEqual(['Plan party every Friday', { timeNeededMin: 60 }]);
});

describe('deadlines', () => {
  it.each([
    ['Call the bank tomorrow', 'Call the bank', '2027-01-12'],
    ['Tomorrow at 3 p.m. call the bank.', 'Call the bank', '2027-01-12T15:00:00.000Z'],
    ['Tomorrow, call the bank', 'Call the bank', '2027-01-12'],
    ['Call the bank tomorrow about the loan', 'Call the bank about the loan', '2027-01-12'],
    ['Call at 3pm about the loan on Friday', 'Call about the loan', '2027-01-15T15:00:00.000Z'],
    ['On Friday call the bank', 'Call the bank', '2027-01-15'],
    ['Call Rosa Monday', 'Call Rosa', '2027-01-18'],
    ['Call Rosa by Fri', 'Call Rosa', '2027-01-15'],
    ['Call Rosa next Wednesday', 'Call Rosa', '2027-01-20'],
    ['Call Rosa next week', 'Call Rosa', '2027-01-18'],
    ['Call Rosa this weekend', 'Call Rosa', '2027-01-16'],
    ['Call Rosa the day after tomorrow', 'Call Rosa', '2027-01-13'],
    ['Call Rosa in three days', 'Call Rosa', '2027-01-14'],
    ['Call Rosa in 20 minutes', 'Call Rosa', '2027-01-11T10:20:00.000Z'],
    ['Call Rosa at 9am', 'Call Rosa', '2027-01-12T09:00:00.000Z'],
    ['Call Rosa at 16:30', 'Call Rosa', '2027-01-11T16:30:00.000Z'],
    ['Call Rosa tomorrow at 5', 'Call Rosa', '2027-01-12T17:00:00.000Z'],
    ['Dinner at 7 tomorrow', 'Dinner at 7', '2027-01-12'],
    ['Flight on 12 June at 6:40', 'Flight at 6:40', '2027-06-12'],
    ['Submit tonight at 12', 'Submit at 12', '2027-01-11'],
    ['Call Ahmed on Friday to confirm', 'Call Ahmed to confirm', '2027-01-15'],
    ['Call Rosa tomorrow morning', 'Call Rosa', '2027-01-12T09:00:00.000Z'],
    ['Call Rosa tonight at 8', 'Call Rosa', '2027-01-11T20:00:00.000Z'],
    ['Call Rosa tomorrow 12am', 'Call Rosa', '2027-01-12T00:00:00.000Z'],
    ['Pay rent on the 1st', 'Pay rent', '2027-02-01'],
    ['Renew passport 4 Jan', 'Renew passport', '2028-01-04'],
    ['Renew passport on the 3rd of May', 'Renew passport', '2027-05-03'],
    ['Renew passport due March 3, 2029', 'Renew passport', '2029-03-03'],
    ['Move the meeting on Friday, decide tomorrow', 'Move the meeting on Friday, decide', '2027-01-12'],
  ])('reads "%s"', (text, name, deadline) => {
    expect(parseQuickAdd(text, context)).toMatchObject({ name, fields: { deadline } });
  });

  it('puts a time without a date on the default date', () => {
    const { fields } = parseQuickAdd('Call at 9am', { ...context, defaultDate: '2027-01-20' });

    expect(fields.deadline).toBe('2027-01-20T09:00:00.000Z');
  });

  it('resolves the date and time in the zone of the context', () => {
    const zone = createTestZone('Pacific/Pago_Pago');

    expect(parseQuickAdd('Call tomorrow 3pm', { ...context, zone }).fields.deadline).toBe('2027-01-12T02:00:00.000Z');
  });
});

describe('repeats', () => {
  it.each([
    ['every 2 weeks on Thursday', '2027-01-14', { freq: 'weekly', interval: 2, weekdays: [4] }],
    ['daily', '2027-01-11', { freq: 'daily', interval: 1 }],
    ['every morning', '2027-01-12T09:00:00.000Z', { freq: 'daily' }],
    ['every other week', '2027-01-11', { freq: 'weekly', interval: 2, weekdays: null }],
    ['every Wed, Fri and Sun', '2027-01-13', { weekdays: [3, 5, 7] }],
    ['every weekday at 8am', '2027-01-12T08:00:00.000Z', { weekdays: [1, 2, 3, 4, 5] }],
    ['on Saturdays', '2027-01-16', { weekdays: [6] }],
    ['every month on the 31st', '2027-01-31', { freq: 'monthly' }],
    ['every 4 Jan', '2028-01-04', { freq: 'yearly' }],
    ['every! 3 days', '2027-01-11', { interval: 3, recurrenceMode: 'completion' }],
    ['every Monday starting 1 March until 30 April', '2027-03-01', { until: '2027-04-30', timeZone: 'UTC' }],
  ])('reads "Water plants %s"', (phrase, deadline, repeat) => {
    expect(parseQuickAdd(`Water plants ${phrase}`, context)).toMatchObject({
      name: 'Water plants',
      fields: { deadline, repeat },
    });
  });
});

describe('time needed', () => {
  it.each([
    ['~45m', 45],
    ['~1h30', 90],
    ['~1.5h', 90],
    ['~20 min', 20],
    ['for 45 minutes', 45],
    ['for half an hour', 30],
    ['for two hours and 15 minutes', 135],
  ])('reads "Practise %s"', (phrase, timeNeededMin) => {
    expect(parseQuickAdd(`Practise ${phrase}`, context)).toMatchObject({ name: 'Practise', fields: { timeNeededMin } });
  });
});

describe('references', () => {
  it('consumes a whole name that spans words', () => {
    expect(parseQuickAdd('Fix +Website launch footer', context).name).toBe('Fix footer');
  });

  it('prefers a whole name to a longer one that starts with it', () => {
    expect(parseQuickAdd('Tidy +home', context).fields.projectId).toBe(home.id);
  });

  it('ignores case and accents, and collects several categories', () => {
    expect(parseQuickAdd('Book table #CAFE #calls', context).fields.categoryIds).toEqual([CAFE_ID, CALLS_ID]);
  });

  it('assigns a member of the project that the text names later', () => {
    expect(parseQuickAdd('Review copy @rosa +Web', context).fields.assigneeId).toBe(ROSA_ID);
  });

  it('assigns a member of the default project', () => {
    expect(parseQuickAdd('Review copy @rosa', { ...context, projectId: website.id }).fields.assigneeId).toBe(ROSA_ID);
  });
});

it.each([
  'Renovation of 2nd floor',
  'Count money',
  'Buy sun cream',
  'Read The 5th Wave',
  'Order the 9/11 report',
  'Ask if we may park here',
  "Prepare Monday's slides",
  'Fix issue #42',
  'Learn C++',
  'Tomorrow',
  'Put on sun cream',
  'Book Friday flight',
  'Write daily report',
  'Prepare for Black Friday',
  'Move the meeting to Friday',
  'Cover Monday to Friday',
  'Read USA Today',
  'Watch Tomorrow Never Dies',
  'Read John 3:16',
  'Set the oven at 12',
  'Look at 3 options',
  'Swim for 400m',
  'Buy ~2m cable',
  'Rest for 25 hours',
  'Celebrate 31 Feb',
  'Service car every 100 days',
  'Meet every 2nd Monday',
  'Tidy +Ho',
  'Ask @rosa',
  'Ship it!',
  'Ask if the shop opens on Sundays',
  'Tell Sam I am out tomorrow',
  'Chase the order placed on 4 January',
  'Archive logs 2026-03-01',
  'Plan next week',
  'Review quarterly and annual targets',
  'Label each month in the chart',
  'Focus on the 1st and most urgent ticket',
  'Check in a week before the flight',
  'Read Around the World in 80 Days',
  'Deliver tomorrow at 12 Oak Road',
  'Holiday August 3 to 10',
  'Practise for an hour and a half',
  'Workshop 9am - 11am Friday',
  'Call Joe next week on Thursday',
  'Call Joe today or tomorrow',
  'Call Joe a week today',
  'Run twice weekly',
  'Invoice Acme for 6 hours',
  'Dinner at 7:30',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAdd(text, context)).toEqual({ name: text, fields: {}, matches: [] });
});

describe('parseSchedulePhrase', () => {
  it.each([
    ['4 Feb', '2027-02-04'],
    ['Oct 20 2026 9:00 AM', '2026-10-20T09:00:00.000Z'],
    ['2026-10-30 14:00', '2026-10-30T14:00:00.000Z'],
    ['today at 05:30', '2027-01-11T05:30:00.000Z'],
    ['every friday at 4pm', '2027-01-15T16:00:00.000Z'],
    ['every 15th', '2027-01-15'],
  ])('reads "%s"', (phrase, expectedDeadline) => {
    expect(parseSchedulePhrase(phrase, context)?.deadline).toBe(expectedDeadline);
  });

  it.each(['', 'every 2nd monday', 'every last day', 'every 3 workdays', 'every 2 hours', 'daily until 1 Jan 2020'])(
    'returns null for "%s"',
    (phrase) => {
      expect(parseSchedulePhrase(phrase, context)).toBeNull();
    },
  );
});

describe('arbitrary text', () => {
  const keywords =
    'every every! other on at by in for the of and until starting next this day weeks months years Friday sun ' +
    'tomorrow morning 29 31st 999 0 Feb 2028 3pm p.m. 24:00 0000-00-00 ~45m ~ hours +Web #Calls @rosa ! , constructor';
  const textArbitrary = fc
    .array(
      fc.oneof(
        { arbitrary: fc.constantFrom(...keywords.split(' ')), weight: 9 },
        { arbitrary: fc.string({ unit: 'binary', maxLength: 5 }), weight: 1 },
      ),
    )
    .map((words) => words.join(' '));

  it('gives valid fields, ordered ranges and a name', () => {
    const property = fc.property(textArbitrary, (text) => {
      const { name, fields, matches } = parseQuickAdd(text, context);

      const offsets = matches.flatMap((match) => [match.start, match.end]);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      expect(ENTITIES.task.patchSchema.safeParse(fields).error).toBeUndefined();
      expect(name === '').toBe(text.trim() === '');
    });
    fc.assert(property, { seed: 2027, numRuns: 5000 });
  });

  it.each(['!', '. ', 'every mon ', '+ho ', '1'])('terminates on 20,000 repetitions of "%s"', (unit) => {
    expect(parseQuickAdd(`Call ${unit.repeat(20_000)} tomorrow`, context).name).toMatch(/^Call/);
  });
});
