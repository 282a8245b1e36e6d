import { deviceZoneConverter as zone } from '@daymark/domain';
import { buildTask } from '@daymark/domain/testing';

import { summarizeProject } from './projectSummary';

const TODAY = '2027-01-11';

describe('summarizeProject', () => {
  it('summarises the open tasks together with the completed count', () => {
    const openTasks = [
      buildTask({ deadline: TODAY, timeNeededMin: 30 }),
      buildTask({ name: 'Send the invoice', deadline: '2027-01-08', timeNeededMin: 20 }),
      buildTask(),
    ];

    expect(summarizeProject(openTasks, 1, TODAY, zone)).toMatchObject({
      openCount: 3,
      completedCount: 1,
      overdueCount: 1,
      progress: 0.25,
      remainingMin: 50,
      nextTask: { name: 'Send the invoice' },
    });
  });

  it('gives an empty project no progress', () => {
    expect(summarizeProject([], 0, TODAY, zone).progress).toBe(0);
  });
});
