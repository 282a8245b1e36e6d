import Papa from 'papaparse';

import { importFile } from '../../testing/transferFixture';

const COLUMN_NAMES = (
  'TYPE,CONTENT,DESCRIPTION,IS_COLLAPSED,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE,' +
  'DURATION,DURATION_UNIT,DEADLINE,DEADLINE_LANG'
).split(',');

function buildCsv(...rows: Record<string, string>[]): string {
  return Papa.unparse({ fields: COLUMN_NAMES, data: rows.map((row) => ({ TYPE: 'task', INDENT: '1', ...row })) });
}

describe('Todoist import', () => {
  it('names the project after the file, without the id suffix', async () => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'Sow beans' }), 'Garden [6Jf8VQXxpwv5].csv');

    expect(tasks).toMatchObject([{ name: 'Sow beans', projectName: 'Garden' }]);
  });

  it('imports the Inbox file into the Inbox', async () => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'Sow beans' }), 'Inbox [2203306141].csv');

    expect(tasks).toMatchObject([{ projectName: null }]);
  });

  it('maps columns by name', async () => {
    const { tasks } = await importFile('PRIORITY,DATE,CONTENT,TYPE\n1,2027-03-04,Sow beans,task');

    expect(tasks).toMatchObject([{ name: 'Sow beans', starred: true, deadline: '2027-03-04' }]);
  });

  it('stars priority 1 only', async () => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'A', PRIORITY: '1' }, { CONTENT: 'B', PRIORITY: '4' }));

    expect(tasks.map((task) => task.starred)).toEqual([true, false]);
  });

  it('turns the section and labels into categories and leaves an e-mail address in the name', async () => {
    const csv = buildCsv({ TYPE: 'section', CONTENT: 'Spring' }, { CONTENT: 'Ask @calls jo@example.com @quick' });

    const { tasks } = await importFile(csv);

    expect(tasks).toMatchObject([{ name: 'Ask jo@example.com', categoryNames: ['Spring', 'calls', 'quick'] }]);
  });

  it('turns a note row into a comment on the task above', async () => {
    const csv = buildCsv({ TYPE: 'meta' }, { CONTENT: 'A' }, { TYPE: 'note', CONTENT: 'Seeds came' }, { CONTENT: 'B' });

    const { tasks } = await importFile(csv);

    expect(tasks.map((task) => task.commentBodies)).toEqual([['Seeds came'], []]);
  });

  it('lists the file of a comment in the summary', async () => {
    const csv = buildCsv({ CONTENT: 'A' }, { TYPE: 'note', CONTENT: 'See [[file {"file_name":"plan.pdf"}]]' });

    const { tasks, plan } = await importFile(csv);

    expect(tasks[0]?.commentBodies).toEqual(['See File: plan.pdf']);
    expect(plan.omissions).toEqual([{ kind: 'file', value: 'plan.pdf' }]);
  });

  it('turns subtasks at any depth into checklist items', async () => {
    const csv = buildCsv({ CONTENT: 'Build bed' }, { CONTENT: 'Buy', INDENT: '2' }, { CONTENT: 'Pay', INDENT: '3' });

    const { tasks } = await importFile(csv);

    expect(tasks).toMatchObject([{ name: 'Build bed', checklistItems: [{ name: 'Buy' }, { name: 'Pay' }] }]);
  });

  it('keeps a subtask with its own date as a task', async () => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'Bed' }, { CONTENT: 'Buy', INDENT: '2', DATE: '20 Jan' }));

    expect(tasks[1]).toMatchObject({ name: 'Buy', deadline: '2027-01-20', note: 'Part of: Bed' });
  });

  it("keeps a subtask's description in its parent's note", async () => {
    const { tasks } = await importFile(
      buildCsv({ CONTENT: 'Bed' }, { CONTENT: 'Buy', INDENT: '2', DESCRIPTION: 'Oak' }),
    );

    expect(tasks[0]?.note).toBe('Buy: Oak');
  });

  it("keeps the assignee's name in the note", async () => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'A', DESCRIPTION: 'Soon', RESPONSIBLE: 'Rosa (5530)' }));

    expect(tasks[0]?.note).toBe('Soon\n\nAssigned to: Rosa');
  });

  it.each([
    ['4 Jan', '2027-01-04'],
    ['20 Dec', '2026-12-20'],
    ['8 Jun', '2027-06-08'],
    ['Oct 20 2026 9:00 AM', '2026-10-20T09:00:00.000Z'],
    ['today at 05:30', '2027-01-11T05:30:00.000Z'],
  ])('reads the date %s as %s', async (phrase, expectedDeadline) => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'A', DATE: phrase }));

    expect(tasks[0]?.deadline).toBe(expectedDeadline);
  });

  it.each([
    ['14/03/2027', '03/02/2027'],
    ['3/14/2027', '2/3/2027'],
    ['14.03.2027', '3.2.2027'],
    ['2027/03/14', '2027/02/03'],
  ])('takes the order of day and month from %s to read %s', async (firstDate, secondDate) => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'A', DATE: firstDate }, { CONTENT: 'B', DATE: secondDate }));

    expect(tasks.map((task) => task.deadline)).toEqual(['2027-03-14', '2027-02-03']);
  });

  it('reads a repeat phrase', async () => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'A', DATE: 'every friday at 4pm' }));

    expect(tasks[0]).toMatchObject({ deadline: '2027-01-15T16:00:00.000Z', repeat: { freq: 'weekly', interval: 1 } });
  });

  it.each([
    ['every 3rd friday', 'repeat', 'Repeats: every 3rd friday'],
    ['fin de mois', 'date', 'Date: fin de mois'],
    ['01/02/2027', 'date', 'Date: 01/02/2027'],
  ])('keeps the phrase "%s" in the note and the summary', async (phrase, kind, note) => {
    const { tasks, plan } = await importFile(buildCsv({ CONTENT: 'A', DATE: phrase }));

    expect(tasks).toMatchObject([{ deadline: null, note }]);
    expect(plan.omissions).toEqual([{ kind, value: phrase }]);
  });

  it('uses DEADLINE when there is no DATE, and otherwise keeps it in the note', async () => {
    const csv = buildCsv({ CONTENT: 'A', DEADLINE: '2 Feb' }, { CONTENT: 'B', DATE: '1 Feb', DEADLINE: '2 Feb' });

    const { tasks } = await importFile(csv);

    expect(tasks).toMatchObject([
      { deadline: '2027-02-02', note: '' },
      { deadline: '2027-02-01', note: 'Deadline: 2 Feb' },
    ]);
  });

  it.each([
    ['45', 'minute', { timeNeededMin: 45, note: '' }],
    ['1', 'day', { timeNeededMin: 1440, note: '' }],
    ['1,000', 'minute', { timeNeededMin: 1000, note: '' }],
    ['1\u00A0200', 'minute', { timeNeededMin: 1200, note: '' }],
    ['９０', 'minute', { timeNeededMin: 90, note: '' }],
    ['3', 'day', { timeNeededMin: null, note: 'Duration: 3 day' }],
    ['', 'None', { timeNeededMin: null, note: '' }],
  ])('reads the duration "%s %s"', async (amount, unit, expectedFields) => {
    const { tasks } = await importFile(buildCsv({ CONTENT: 'A', DURATION: amount, DURATION_UNIT: unit }));

    expect(tasks[0]).toMatchObject(expectedFields);
  });

  it('keeps the whole row when an unquoted comma shifts its cells', async () => {
    const { tasks, plan } = await importFile('TYPE,CONTENT,PRIORITY,INDENT\ntask,Dig, then rake,2,1');

    expect(tasks).toMatchObject([{ name: 'Dig', note: 'Original row: task,Dig, then rake,2,1' }]);
    expect(plan.omissions).toEqual([{ kind: 'irregularRow', value: 'Row 2' }]);
  });
});
