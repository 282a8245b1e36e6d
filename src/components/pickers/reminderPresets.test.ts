import { buildRepeatRule } from '@daymark/domain/testing';

import { listReminderPresets } from './reminderPresets';

const NOW = '2027-01-11T12:00:00.000Z';

function listLabels(task: Parameters<typeof listReminderPresets>[0]): string[] {
  return listReminderPresets(task, NOW).map(({ label }) => label);
}

describe('listReminderPresets', () => {
  it('omits the presets that have passed', () => {
    expect(listLabels({ deadline: '2027-01-11T12:20:00.000Z', repeat: null })).toEqual([
      'At the deadline',
      '10 minutes before',
    ]);
  });

  it('counts from now for an overdue task', () => {
    expect(listLabels({ deadline: '2027-01-08', repeat: null })).toEqual(['In 1 hour', 'Tomorrow morning']);
  });

  it('keeps the past presets of a repeating task', () => {
    expect(listLabels({ deadline: '2027-01-08', repeat: buildRepeatRule() })).toEqual([
      'That morning',
      'The evening before',
    ]);
  });
});
