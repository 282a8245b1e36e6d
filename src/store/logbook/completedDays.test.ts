import { deviceZoneConverter as zone } from '@daymark/domain';
import { buildTask } from '@daymark/domain/testing';

import { groupByCompletionDate, sortByLatestCompletion } from './completedDays';

const sortedTasks = sortByLatestCompletion([
  buildTask({ name: 'Sunday night', completedAt: zone.toInstant({ date: '2027-01-10', time: '23:59' }) }),
  buildTask({ name: 'Monday noon', completedAt: zone.toInstant({ date: '2027-01-11', time: '12:00' }) }),
  buildTask({ name: 'Monday midnight', completedAt: zone.toInstant({ date: '2027-01-11', time: '00:00' }) }),
]);

function listDays(minTaskCount: number) {
  return groupByCompletionDate(sortedTasks, minTaskCount, zone).map((day) => [
    day.date,
    day.tasks.map((task) => task.name),
  ]);
}

describe('groupByCompletionDate', () => {
  it('groups by local date, latest first', () => {
    expect(listDays(100)).toEqual([
      ['2027-01-11', ['Monday noon', 'Monday midnight']],
      ['2027-01-10', ['Sunday night']],
    ]);
  });

  it('ends a page at a day boundary', () => {
    expect(listDays(1)).toEqual([['2027-01-11', ['Monday noon', 'Monday midnight']]]);
  });
});
