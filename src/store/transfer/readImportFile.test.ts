import fc from 'fast-check';
import Papa from 'papaparse';

import { createTransferFixture, IMPORT_ENVIRONMENT, importFile } from '../../testing/transferFixture';
import { ImportError } from './importModel';
import { readImportFiles } from './readImportFile';

const TABLES = {
  Todoist: [
    ['TYPE', 'CONTENT', 'DESCRIPTION', 'PRIORITY', 'INDENT', 'DATE'],
    ['task', 'Sow beans, peas; kale @outside', 'Row "A"\nRow B', '1', '1', '20 Jan'],
    ['task', 'Café visit', '', '4', '1', ''],
  ],
  TickTick: [
    ['List Name', 'Title', 'Tags', 'Content', 'Due Date', 'Is All Day', 'Priority'],
    ['Garden', 'Sow beans, peas; kale', 'outside', 'Row "A"\nRow B', '2027-01-19T23:00:00+0000', 'true', '5'],
    ['Garden', 'Café visit', '', '', '', '', '0'],
  ],
};

const formatTable = (rows: string[][], delimiter = ',') => Papa.unparse(rows, { delimiter, newline: '\n' });

const VARIANTS: Record<string, (rows: string[][]) => string> = {
  'no change': formatTable,
  'an extra preamble line': (rows) => `"Saved on Monday, 11 January"\n\n${formatTable(rows)}`,
  'an unknown column': (rows) => formatTable(rows.map((row, index) => [index === 0 ? 'Mood' : 'calm', ...row])),
  'a BOM': (rows) => `\uFEFF${formatTable(rows)}`,
  CRLF: (rows) => formatTable(rows).replaceAll('\n', '\r\n'),
  semicolons: (rows) => formatTable(rows, ';'),
  tabs: (rows) => formatTable(rows, '\t'),
  'empty rows': (rows) => formatTable(rows.flatMap((row) => [row, row.map(() => '')])),
  'a lower-case header': ([header = [], ...rows]) => formatTable([header.map((name) => name.toLowerCase()), ...rows]),
};

describe.each(Object.entries(TABLES))('a %s file', (_format, rows) => {
  it.each(Object.entries(VARIANTS))('gives the same tasks with %s', async (_variant, formatVariant) => {
    const { tasks } = await importFile(formatVariant(rows));

    expect(tasks).toMatchObject([
      {
        name: 'Sow beans, peas; kale',
        note: 'Row "A"\nRow B',
        deadline: '2027-01-20',
        starred: true,
        categoryNames: ['outside'],
        projectName: 'Garden',
      },
      { name: 'Café visit', note: '', deadline: null, starred: false },
    ]);
  });
});

describe('readImportFiles', () => {
  it('reads every row when multi-line cells span parser chunks', async () => {
    const rows = Array.from({ length: 3000 }, (_, index) => ['task', `Task ${index}`, 'A "quoted",\nline '.repeat(4)]);
    const text = formatTable([['TYPE', 'CONTENT', 'DESCRIPTION'], ...rows]);

    const [file] = await readImportFiles(
      [{ fileName: 'Big.csv', sizeBytes: text.length, readText: async () => text }],
      IMPORT_ENVIRONMENT,
    );

    expect(file?.tasks.map((task) => task.name)).toEqual(rows.map((row) => row[1]));
  });

  it.each([
    ['Name,Phone\nAda,123', 'Other.csv: This isn’t a Todoist CSV, a TickTick backup or a Daymark JSON export.'],
    [' \n', 'This file is empty.'],
    ['PK\u0003\u0004', 'This is a ZIP archive'],
    ['\uFFFD\uFFFDT\0Y\0P\0E\0', 'This file isn’t UTF-8 text.'],
    ['TYPE,CONTENT\ntask,A\ntask,"B', 'Row 3 opens a quote that never closes.'],
    ['{"tasks": []}', 'This JSON file isn’t a Daymark export.'],
    ['{"format": "daymark-export", "ver', 'This file is damaged or cut short.'],
    ['{"format": "daymark-export", "version": 2}', 'A newer version of Daymark made this export.'],
  ])('names the cause and imports no file of a selection that includes %j', async (text, expectedMessage) => {
    const { importFiles, listRecords } = createTransferFixture();

    const result = importFiles({ 'Garden.csv': formatTable(TABLES.Todoist), 'Other.csv': text });

    await expect(result).rejects.toThrow(expectedMessage);
    expect(listRecords('task')).toEqual([]);
  });

  it('names the size limit', async () => {
    const input = { fileName: 'Big.csv', sizeBytes: 100_000_001, readText: async () => '' };

    await expect(readImportFiles([input], IMPORT_ENVIRONMENT)).rejects.toThrow('up to 100 MB');
  });

  it('names the task limit for one task too many', async () => {
    const text = `TYPE,CONTENT\n${'task,A\n'.repeat(200_001)}`;
    const input = { fileName: 'Big.csv', sizeBytes: text.length, readText: async () => text };

    await expect(readImportFiles([input], IMPORT_ENVIRONMENT)).rejects.toThrow('up to 200,000 tasks');
  });

  it.each([
    ['TYPE,CONTENT', 'task,A'],
    ['List Name,Title', 'Inbox,A'],
  ])('names the task limit before it reads the rest of a file with the header %s', async (header, row) => {
    const text = `${header}\n${`${row}\n`.repeat(210_000)}"An unclosed quote`;
    const input = { fileName: 'Big.csv', sizeBytes: text.length, readText: async () => text };

    await expect(readImportFiles([input], IMPORT_ENVIRONMENT)).rejects.toThrow('up to 200,000 tasks');
  });

  it('either reads arbitrary text or names the cause', async () => {
    const headers = [...Object.values(TABLES).map((rows) => formatTable(rows.slice(0, 1))), '{"format":', ''];
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(',', ',', '"', '\n', '\r', '\ntask,', '\nnote,', '\uD83C', '{', ']', '-1', '31/02/2027', 'every'),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...headers),
        fc.array(fragment, { size: 'medium' }),
        async (header, fragments) => {
          const text = `${header}\n${fragments.join('')}`;
          const input = { fileName: 'Random.csv', sizeBytes: text.length, readText: async () => text };

          const result = await readImportFiles([input], IMPORT_ENVIRONMENT).catch((error: unknown) => error);

          expect(result).toBeInstanceOf(Array.isArray(result) ? Array : ImportError);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  it('reports characters that were not valid UTF-8', async () => {
    const { plan } = await importFile('TYPE,CONTENT\ntask,Caf\uFFFD');

    expect(plan.omissions).toEqual([{ kind: 'encoding', value: 'Garden.csv' }]);
  });
});
