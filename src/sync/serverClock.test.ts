import { createMemoryStorage } from '../../dev/standIns/storage';
import { UserDatabase } from '../db/userDatabase';
import { ServerClock } from './serverClock';

const getTimeMs = (time: string) => Date.parse(`2027-01-11T${time}Z`);

it.each([
  ['advances a clock that is behind', '09:00:00', '09:00:00', '10:00:00'],
  ['sets back a clock that is ahead', '11:00:00', '11:00:00', '10:00:00'],
  ['leaves a correct clock alone when the response was read late', '09:59:59', '12:00:00', '12:00:00'],
])('%s', (_description, requestedAt, receivedAt, expectedTime) => {
  const clock = new ServerClock(new UserDatabase(createMemoryStorage(), 'user'), () => getTimeMs(receivedAt));

  clock.correctOffset('2027-01-11T10:00:00.000Z', getTimeMs(requestedAt));

  expect(clock.getNow()).toBe(`2027-01-11T${expectedTime}.000Z`);
});
