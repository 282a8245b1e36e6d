import { buildRepeatRule } from '@daymark/domain/testing';

import { formatRepeatRule } from './repeats';

it.each([
  ['Every day', { freq: 'daily' }, '2027-01-11'],
  ['Every 2 weeks on Monday', { interval: 2 }, '2027-01-11'],
  ['Every week on Mon, Wed and Sun', { weekdays: [7, 1, 3] }, '2027-01-11'],
  ['Every week on weekdays', { weekdays: [1, 2, 3, 4, 5] }, '2027-01-11'],
  ['Every month on the 11th', { freq: 'monthly' }, '2027-01-11'],
  ['Every month on the 31st', { freq: 'monthly', dayOfMonth: 31 }, '2027-02-28'],
  ['Every month on the 2nd', { freq: 'monthly', originalDeadline: '2027-02-02' }, '2027-02-05'],
  ['Every 3 days after completion', { freq: 'daily', interval: 3, recurrenceMode: 'completion' }, '2027-01-11'],
])('says "%s"', (expectedText, rule, deadline) => {
  expect(formatRepeatRule(buildRepeatRule(rule), deadline)).toBe(expectedText);
});
