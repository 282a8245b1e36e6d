import { createTestZone } from '../testing/zones';
import { parseQuickAdd, type QuickAddContext } from '.';

/** Monday 11 January 2027, 10:00. */
const context: QuickAddContext = { now: '2027-01-11T10:00:00.000Z', zone: createTestZone('UTC'), timeZone: 'UTC' };

function parseNameAndDeadline(text: string) {
  const { name, fields } = parseQuickAdd(text, context);
  return [name, fields.deadline];
}

describe('an hour without am or pm', () => {
  it.each([
    ['Wake up at 5:30', 'Wake up', '2027-01-12T05:30:00.000Z'],
    ['Get up tomorrow at 4', 'Get up', '2027-01-12T04:00:00.000Z'],
    ['Morning run at 5:30', 'Morning run', '2027-01-12T05:30:00.000Z'],
    ['Dinner Friday at 9', 'Dinner', '2027-01-15T21:00:00.000Z'],
    ['Go to bed at 10:30', 'Go to bed', '2027-01-11T22:30:00.000Z'],
    ['Tonight call mum at 9:30', 'Call mum', '2027-01-11T21:30:00.000Z'],
    ['Tomorrow morning leave at 5:30', 'Leave', '2027-01-12T05:30:00.000Z'],
    ['This evening watch the match at 9:45', 'Watch the match', '2027-01-11T21:45:00.000Z'],
    ['On Friday morning leave at 5:30', 'Leave', '2027-01-15T05:30:00.000Z'],
  ])('follows the opening words in "%s"', (text, name, deadline) => {
    expect(parseNameAndDeadline(text)).toEqual([name, deadline]);
  });

  it.each([
    ['Book flight tomorrow at 5', 'Book flight', '2027-01-12T17:00:00.000Z'],
    ['Book dinner tomorrow at 9', 'Book dinner', '2027-01-12T09:00:00.000Z'],
    ['Dinner shopping tomorrow at 10', 'Dinner shopping', '2027-01-12T10:00:00.000Z'],
    ['Holiday night train tomorrow at 3', 'Holiday night train', '2027-01-12T15:00:00.000Z'],
    ['Alarm engineer tomorrow at 4:30', 'Alarm engineer', '2027-01-12T16:30:00.000Z'],
    ['Send the morning report tomorrow at 3', 'Send the morning report', '2027-01-12T15:00:00.000Z'],
  ])('ignores the other words in "%s"', (text, name, deadline) => {
    expect(parseNameAndDeadline(text)).toEqual([name, deadline]);
  });

  it('stays in the name when it falls after midnight', () => {
    expect(parseNameAndDeadline('Night feed tomorrow at 2:30')).toEqual(['Night feed at 2:30', '2027-01-12']);
  });
});

it.each([
  ['Movie night Friday', 'Movie night', '2027-01-15'],
  ['Date night Friday at 8pm', 'Date night', '2027-01-15T20:00:00.000Z'],
  ['Read Luke 2:14 on Sunday', 'Read Luke 2:14', '2027-01-17'],
  ['Increase the price by 5 tomorrow', 'Increase the price by 5', '2027-01-12'],
  ['Call tomorrow at 3pm EST', 'Call at 3pm EST', '2027-01-12'],
])('takes only the schedule out of "%s"', (text, name, deadline) => {
  expect(parseNameAndDeadline(text)).toEqual([name, deadline]);
});

it.each([
  'Watch Freaky Friday with the kids',
  'Tell Kim we leave on Sunday',
  'Confirm the parcel arrives Tuesday',
  'Return the shoes bought on Saturday',
  'Send “See you tomorrow at the gate” to Sam',
  'Run 5k in 25 minutes',
  'Swap Monday with Tuesday',
  'Daily, weekly and monthly backups',
  'Call Sam at ten past 3pm',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAdd(text, context)).toEqual({ name: text, fields: {}, matches: [] });
});

it.each([
  ['Call Ruby Tuesday', 'Call Ruby', '2027-01-12'],
  ['Read the report tomorrow 15:30', 'Read the report', '2027-01-12T15:30:00.000Z'],
  ['Raise the invoice tomorrow by 5', 'Raise the invoice', '2027-01-12T17:00:00.000Z'],
  ['Remind me I have the dentist tomorrow', 'Remind me I have the dentist', '2027-01-12'],
  ['Email the slides I promised tomorrow', 'Email the slides I promised', '2027-01-12'],
  ['Get the keys made on Friday', 'Get the keys made', '2027-01-15'],
  ['Buy "good" coffee tomorrow', 'Buy "good" coffee', '2027-01-12'],
  ['Buy a 27" monitor tomorrow', 'Buy a 27" monitor', '2027-01-12'],
  ['Run the backup in 20 minutes', 'Run the backup', '2027-01-11T10:20:00.000Z'],
  ['Wake up at 5:30pm', 'Wake up', '2027-01-11T17:30:00.000Z'],
])('reads "%s", which only resembles a false match', (text, name, deadline) => {
  expect(parseNameAndDeadline(text)).toEqual([name, deadline]);
});

it('reads the time needed for shopping', () => {
  expect(parseQuickAdd('Buy groceries for 45 minutes', context).fields).toEqual({ timeNeededMin: 45 });
});
