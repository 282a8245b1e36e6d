import { type ChangeDraft, COLOR_NAMES, draftCreation, draftDeletion } from '@daymark/domain';
import { buildRepeatRule } from '@daymark/domain/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { v4 as createUuid } from 'uuid';

import { joinChunks } from '../../../dev/standIns/files';
import { formatCsv } from '../../format/csv';
import { createTransferFixture, importFile, UTC_ZONE } from '../../testing/transferFixture';
import { formatJsonChunks } from './chunkedJson';
import type { ExportDocument } from './exportFormat';
import { formatTasksCsv } from './exportTasksCsv';

const OTHER_ACCOUNT = { id: '00000000-0000-4000-8000-000000000009' };
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const text = fc.string({ unit: 'binary', maxLength: 12 }).filter((value) => !value.includes('\0'));
const name = text.filter((value) => value.trim() !== '');
const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const color = fc.constantFrom(...COLOR_NAMES);
const tags = fc.uniqueArray(fc.record({ name, color }), {
  selector: (tag) => tag.name.trim().toLowerCase(),
  maxLength: 3,
});
const indexes = fc.subarray([0, 1, 2]);
const task = fc.record({
  name,
  note: text,
  deadline: fc.option(
    fc.oneof(
      instant,
      instant.map((value) => value.slice(0, 10)),
    ),
  ),
  timeNeededMin: fc.option(fc.integer({ min: 1, max: 1440 })),
  starred: fc.boolean(),
  completedAt: fc.option(instant),
  reminderAt: fc.option(instant),
  source: fc.constantFrom('app', 'voice', 'email', 'watch'),
  repeat: fc.option(fc.integer({ min: 1, max: 99 }).map((interval) => buildRepeatRule({ interval }))),
  projectIndex: fc.nat(3),
  categoryIndexes: indexes,
  items: fc.array(fc.record({ name, isChecked: fc.boolean() }), { maxLength: 3 }),
  commentBodies: fc.array(text, { maxLength: 3 }),
});
const project = fc.record({ name, color, status: fc.constantFrom('active', 'archived'), labelIndexes: indexes });

const workspaceDrafts = fc
  .record({
    categories: tags,
    labels: tags,
    projects: fc.array(project, { maxLength: 3 }),
    templates: fc.array(fc.record({ name, taskName: name, categoryIndexes: indexes }), { maxLength: 2 }),
    tasks: fc.array(task, { maxLength: 6 }),
  })
  .map(({ categories, labels, projects, templates, tasks }) => {
    const drafts: ChangeDraft[] = [];
    function addDraft(entity: ChangeDraft['entity'], payload: ChangeDraft['payload']): string {
      const entityId = createUuid();
      drafts.push({ entity, entityId, op: 'upsert', payload });
      return entityId;
    }
    const pickIds = (ids: string[], idIndexes: number[]) => idIndexes.flatMap((index) => ids[index] ?? []);

    const categoryIds = categories.map((category) => addDraft('category', category));
    const labelIds = labels.map((label) => addDraft('label', label));
    const projectIds = projects.map(({ labelIndexes, ...fields }) =>
      addDraft('project', { ...fields, labelIds: pickIds(labelIds, labelIndexes) }),
    );
    for (const { taskName, categoryIndexes, ...fields } of templates) {
      addDraft('template', {
        ...fields,
        tasks: [{ name: taskName, categoryIds: pickIds(categoryIds, categoryIndexes) }],
      });
    }
    for (const { projectIndex, categoryIndexes, items, commentBodies, repeat, ...fields } of tasks) {
      const taskId = addDraft('task', {
        ...fields,
        repeat: fields.deadline && repeat,
        projectId: projectIds[projectIndex] ?? null,
        categoryIds: pickIds(categoryIds, categoryIndexes),
      });
      items.forEach((item) => addDraft('checklistItem', { ...item, taskId }));
      commentBodies.forEach((body) => addDraft('comment', { body, taskId }));
    }
    return drafts;
  });

/** Numbers the ids by first appearance, which keeps the references between records comparable. */
function replaceIds(document: ExportDocument): unknown {
  const json = JSON.stringify(document);
  const ids = [...new Set(json.match(UUID))];
  return JSON.parse(json.replace(UUID, (id) => `id-${ids.indexOf(id)}`));
}

describe('JSON export', () => {
  it('gives another account the same records under new ids', async () => {
    await fc.assert(
      fc.asyncProperty(workspaceDrafts, async (drafts) => {
        const source = createTransferFixture();
        const target = createTransferFixture(OTHER_ACCOUNT);
        source.commitChanges(drafts);
        const sourceDocument = await source.exportDocument();

        await target.importFiles({ 'export.json': await joinChunks(formatJsonChunks(sourceDocument)) });

        const targetDocument = await target.exportDocument();
        const targetJson = JSON.stringify(targetDocument);
        expect(replaceIds(targetDocument)).toEqual(replaceIds(sourceDocument));
        expect(drafts.filter((draft) => targetJson.includes(draft.entityId))).toEqual([]);
      }),
    );
  });

  it.each<[string, (document: ExportDocument) => string]>([
    ['a BOM', (document) => `\uFEFF${JSON.stringify(document)}`],
    ['tabs and CRLF', (document) => JSON.stringify(document, null, '\t').replaceAll('\n', '\r\n')],
    ['the tasks first', ({ tasks, ...envelope }) => JSON.stringify({ tasks, ...envelope })],
    ['a chunk of leading blank lines', (document) => '\n'.repeat(30_000) + JSON.stringify(document)],
  ])('imports every task of a long export with %s', async (_variant, formatVariant) => {
    const source = await importFile(`TYPE,CONTENT\n${'task,"Café 🌱 ""]},\\"\nnote,Done\n'.repeat(150)}`);

    const { tasks } = await importFile(formatVariant(await source.exportDocument()), 'export.json');

    expect(tasks).toMatchObject(Array(150).fill({ name: 'Café 🌱 "]},\\', commentBodies: ['Done'] }));
  });

  it.each([undefined, null, {}])('names the field of an export whose tasks are %j', async (tasks) => {
    const document = await createTransferFixture().exportDocument();

    const result = importFile(JSON.stringify({ ...document, tasks }), 'export.json');

    await expect(result).rejects.toThrow('This export is damaged at “tasks”.');
  });

  it('names the task limit before it validates a task', async () => {
    const document = await createTransferFixture().exportDocument();

    const result = importFile(JSON.stringify({ ...document, tasks: Array(200_001).fill(0) }), 'export.json');

    await expect(result).rejects.toThrow(/^An import can have up to 200,000 tasks/);
  });

  it('leaves out a deleted comment', async () => {
    const { commitChanges, getFirstId, listTasks } = await importFile('TYPE,CONTENT\ntask,A\nnote,Old\nnote,New');

    commitChanges([draftDeletion('comment', getFirstId('comment'))]);

    expect((await listTasks())[0]?.commentBodies).toEqual(['New']);
  });

  it("imports another member's comment with its author and file names as text", async () => {
    const document = await (await importFile('TYPE,CONTENT\ntask,A\nnote,Done')).exportDocument();
    const json = JSON.stringify(document)
      .replace('"authorName":null', '"authorName":"Rosa"')
      .replace('"fileNames":[]', '"fileNames":["plan.pdf"]');

    const { tasks } = await importFile(json, 'export.json');

    expect(tasks[0]?.commentBodies).toEqual(['Rosa: Done\nFile: plan.pdf']);
  });

  it('names the task and field of a damaged export', async () => {
    const document = await (await importFile('TYPE,CONTENT\ntask,A')).exportDocument();
    const json = JSON.stringify(document).replace('"deadline":null', '"deadline":"soon"');

    const result = importFile(json, 'export.json');

    await expect(result).rejects.toThrow('Task 1 of this export is damaged at “deadline”.');
  });
});

describe('CSV export', () => {
  it('writes a task named as a formula as text', async () => {
    const { commitChanges, exportDocument } = createTransferFixture();
    commitChanges([draftCreation('task', createUuid(), { name: '=SUM(A1:A9)', deadline: '2027-01-15T16:00:00Z' })]);

    const csv = await joinChunks(formatTasksCsv(await exportDocument(), UTC_ZONE, (repeat) => repeat.freq));

    expect(Papa.parse(csv, { header: true }).data).toMatchObject([
      { Task: "'=SUM(A1:A9)", Project: 'Inbox', Deadline: '2027-01-15 16:00' },
    ]);
  });

  it('writes one row for each task when the rows span chunks', async () => {
    const { exportDocument } = await importFile(`TYPE,CONTENT\n${'task,A\n'.repeat(250)}`);

    const csv = await joinChunks(formatTasksCsv(await exportDocument(), UTC_ZONE, (repeat) => repeat.freq));

    expect(csv.split('\r\n').slice(1)).toEqual(Array(250).fill('A,Garden,,,,,,,,,,'));
  });

  it.each(['+1', '-1', '@A1', '\t=A1', ' =A1', '=A1\nsecond line'])('escapes the cell %j', (cell) => {
    expect(formatCsv([[cell]])).toBe(`\uFEFF"'${cell}"`);
  });
});
