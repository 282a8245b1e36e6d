import { deviceZoneConverter as zone } from '@daymark/domain';
import { buildTask } from '@daymark/domain/testing';

import { groupByDeadline } from './deadlineGroups';

const WEDNESDAY = '2027-01-13';
const tasks = [null, '2027-01-18', '2027-01-17', '2027-01-13', '2027-01-12'].map((deadline) => buildTask({ deadline }));

describe('groupByDeadline', () => {
  it('splits at today and at the end of the week, with undated tasks last', () => {
    expect(groupByDeadline(tasks, { today: WEDNESDAY, firstWeekday: 1 }, zone)).toMatchObject({
      overdue: [{ deadline: '2027-01-12' }],
      thisWeek: [{ deadline: '2027-01-13' }, { deadline: '2027-01-17' }],
      later: [{ deadline: '2027-01-18' }, { deadline: null }],
    });
  });

  it('ends the week on Saturday where it starts on Sunday', () => {
    const { thisWeek } = groupByDeadline(tasks, { today: WEDNESDAY, firstWeekday: 7 }, zone);

    expect(thisWeek).toMatchObject([{ deadline: '2027-01-13' }]);
  });
});
