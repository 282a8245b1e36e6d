import Papa from 'papaparse';

import { importFile } from '../../testing/transferFixture';

const PREAMBLE = '"Date: 2027-01-11+0000"\n"Version: 7.1"\n"Status: \n0 Normal\n1 Completed\n2 Archived"\n';
const COLUMN_NAMES = (
  'Folder Name,List Name,Title,Tags,Content,Start Date,Due Date,Reminder,Repeat,Priority,Status,Created Time,' +
  'Completed Time,Timezone,Is All Day,Column Name,taskId,parentId'
).split(',');
const DUE_MONDAY = { 'Due Date': '2027-01-18T09:00:00+0000' };

function buildCsv(...rows: Record<string, string>[]): string {
  const data = rows.map((row) => ({ 'List Name': 'Garden', Title: 'Sow beans', Status: '0', ...row }));
  return PREAMBLE + Papa.unparse({ fields: COLUMN_NAMES, data }, { quotes: true, newline: '\n' });
}

describe('TickTick import', () => {
  it.each([
    ['2023-03-28T22:00:00+0000', 'Europe/Berlin', '2023-03-29'],
    ['2023-03-29T07:00:00+0000', 'America/Los_Angeles', '2023-03-29'],
    ['2023-03-29T10:00:00+0000', 'Pacific/Honolulu', '2023-03-29'],
    ['2023-03-29T11:00:00+0000', 'Pacific/Pago_Pago', '2023-03-29'],
    ['2023-03-28T11:00:00+0000', 'Pacific/Auckland', '2023-03-29'],
    ['2023-03-28T10:00:00+0000', 'Pacific/Kiritimati', '2023-03-29'],
    ['2023-03-28T18:30:00+0000', '', '2023-03-29'],
  ])('reads all-day %s in "%s" as %s', async (dueDate, timeZone, expectedDeadline) => {
    const { tasks } = await importFile(buildCsv({ 'Due Date': dueDate, Timezone: timeZone, 'Is All Day': 'true' }));

    expect(tasks[0]?.deadline).toBe(expectedDeadline);
  });

  it.each(['2027-02-27T14:30:00+0000', '2027-02-27 14:30:00', '2027-02-27T15:30+01:00'])(
    'reads the timed deadline %s',
    async (dueDate) => {
      const { tasks } = await importFile(buildCsv({ 'Due Date': dueDate }));

      expect(tasks[0]?.deadline).toBe('2027-02-27T14:30:00.000Z');
    },
  );

  it.each(['03/04/2027 09:00', '2027-02-30T09:00:00+0000'])('keeps the date %s in the note', async (dueDate) => {
    const { tasks } = await importFile(buildCsv({ 'Due Date': dueDate }));

    expect(tasks[0]).toMatchObject({ deadline: null, note: `Date: ${dueDate}` });
  });

  it('reads a time range as a deadline and the time needed', async () => {
    const { tasks } = await importFile(buildCsv({ ...DUE_MONDAY, 'Start Date': '2027-01-18T08:15:00+0000' }));

    expect(tasks[0]).toMatchObject({ deadline: '2027-01-18T08:15:00.000Z', timeNeededMin: 45 });
  });

  it('imports a child whose row precedes its parent', async () => {
    const csv = buildCsv({ Title: 'Buy', taskId: '1', parentId: '2', Status: '2' }, { Title: 'Bed', taskId: '2' });

    const { tasks } = await importFile(csv);

    expect(tasks).toMatchObject([{ name: 'Bed', checklistItems: [{ name: 'Buy', isChecked: true }] }]);
  });

  it('imports rows with a missing or circular parent as tasks', async () => {
    const csv = buildCsv(
      { Title: 'A', taskId: '1', parentId: '2' },
      { Title: 'B', taskId: '2', parentId: '1' },
      { Title: 'C', taskId: '3', parentId: '9' },
    );

    const { tasks } = await importFile(csv);

    expect(tasks.map((task) => task.name)).toEqual(['A', 'B', 'C']);
  });

  it('separates checklist lines from the note', async () => {
    const { tasks } = await importFile(buildCsv({ Content: 'Before frost\r▫Dig\r▪Buy seeds' }));

    expect(tasks[0]).toMatchObject({
      note: 'Before frost',
      checklistItems: [
        { name: 'Dig', isChecked: false },
        { name: 'Buy seeds', isChecked: true },
      ],
    });
  });

  it('turns the column and tags into categories, and the folder into a label', async () => {
    const csv = buildCsv({ 'Folder Name': 'Home', 'Column Name': 'Spring', Tags: 'outside, quick' });

    const { tasks, listRecords } = await importFile(csv);

    expect(tasks[0]?.categoryNames).toEqual(['Spring', 'outside', 'quick']);
    expect(listRecords('label')).toMatchObject([{ name: 'Home' }]);
  });

  it('stars priority 5 only', async () => {
    const { tasks } = await importFile(buildCsv({ Priority: '5' }, { Priority: '1' }));

    expect(tasks.map((task) => task.starred)).toEqual([true, false]);
  });

  it.each(['1', '2', '-1'])('closes a task with status %s, without its repeat', async (status) => {
    const row = { ...DUE_MONDAY, Status: status, Repeat: 'FREQ=DAILY', 'Completed Time': '2026-12-01T08:00:00+0000' };

    const { tasks } = await importFile(buildCsv(row));

    expect(tasks).toMatchObject([{ completedAt: '2026-12-01T08:00:00.000Z', repeat: null }]);
  });

  it('converts the first reminder and lists the others', async () => {
    const { tasks, plan } = await importFile(buildCsv({ ...DUE_MONDAY, Reminder: '-PT30M\nPT0S' }));

    expect(tasks[0]?.reminderAt).toBe('2027-01-18T08:30:00.000Z');
    expect(plan.omissions).toEqual([{ kind: 'reminder', value: 'Sow beans' }]);
  });

  it.each([
    ['RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH', { freq: 'weekly', interval: 2, weekdays: [1, 4] }],
    ['FREQ=MONTHLY;INTERVAL=1;BYMONTHDAY=18', { freq: 'monthly', interval: 1 }],
    ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=18', { freq: 'yearly', interval: 1 }],
    ['FREQ=DAILY;UNTIL=20270301T000000Z', { freq: 'daily', until: '2027-03-01' }],
  ])('converts the rule %s', async (rule, expectedRepeat) => {
    const { tasks } = await importFile(buildCsv({ ...DUE_MONDAY, Repeat: rule }));

    expect(tasks[0]?.repeat).toMatchObject(expectedRepeat);
  });

  it.each([
    'FREQ=MONTHLY;BYDAY=3MO',
    'FREQ=MONTHLY;BYMONTHDAY=1,18',
    'FREQ=DAILY;COUNT=5',
    'FREQ=DAILY;INTERVAL=120',
    'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,MO',
    'ERULE:NAME=FORGETTINGCURVE',
  ])('keeps the rule %s in the note and the summary', async (rule) => {
    const { tasks, plan } = await importFile(buildCsv({ ...DUE_MONDAY, Repeat: rule }));

    expect(tasks[0]).toMatchObject({ repeat: null, note: `Repeats: ${rule}` });
    expect(plan.omissions).toEqual([{ kind: 'repeat', value: rule }]);
  });
});
