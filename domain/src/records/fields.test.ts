import { instantSchema } from './fields';

it.each([
  ['2027-01-11T10:00:00.120Z', '2027-01-11T10:00:00.120Z'],
  ['2027-01-11T10:00:00Z', '2027-01-11T10:00:00.000Z'],
  ['2027-01-11T10:00:00.12Z', '2027-01-11T10:00:00.120Z'],
  ['2027-01-11T10:00:00.120456Z', '2027-01-11T10:00:00.120Z'],
  ['2027-01-11T11:00:00.120+01:00', '2027-01-11T10:00:00.120Z'],
])('normalises the instant %s to %s', (instant, expected) => {
  expect(instantSchema.parse(instant)).toBe(expected);
});
