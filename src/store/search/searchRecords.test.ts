import { type Comment, createSyncMetadata, type RecordReader, type TagSummary, type Task } from '@daymark/domain';
import { buildProject, buildTask, TEST_CREATED_AT } from '@daymark/domain/testing';

import { indexGroups, searchRecords } from './searchRecords';
import { TaskSearchIndex } from './TaskSearchIndex';

const project = buildProject({ name: 'Website launch' });
const category: TagSummary = { id: 'errands', name: 'Errands', color: 'green' };

function setUpSearch(tasks: Task[], comments: Comment[] = []) {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const reader = {
    getRecord: (_entity, id) => tasksById.get(id),
    listTaskChildren: (entity, taskId) =>
      entity === 'comment' ? comments.filter((comment) => comment.taskId === taskId) : [],
  } as RecordReader;
  const index = new TaskSearchIndex(reader, () => undefined);
  const sources = { reader, tasks: index, groups: indexGroups([project], [category]) };

  function saveTasks(changedTasks: Task[]) {
    for (const task of changedTasks) tasksById.set(task.id, task);
    index.invalidateTasks(changedTasks.map((task) => task.id));
    jest.runAllTimers();
  }
  saveTasks(tasks);

  const search = (query: string, taskLimit = 50) => searchRecords(query, sources, taskLimit);
  return { saveTasks, search, findNames: (query: string) => search(query).tasks.map((task) => task.name) };
}

beforeAll(() => jest.useFakeTimers());

describe('matching', () => {
  const names = [
    'Review homepage copy',
    'Reserve a table at Café Müller',
    'Große Straße in Łódź',
    'Купить молоко',
    '来週の会議資料を作る',
    '给供应商打电话about发票',
    'プロジェクト計画',
    'Pay invoice 1042',
  ];

  it.each([
    ['a prefix', 'homep', 'Review homepage copy'],
    ['words in any order', 'copy rev', 'Review homepage copy'],
    ['another case without accents', 'CAFE muller', 'Reserve a table at Café Müller'],
    ['accents that the text lacks', 'hómepage', 'Review homepage copy'],
    ['letters without a decomposition', 'strasse lodz', 'Große Straße in Łódź'],
    ['Cyrillic', 'МОЛ', 'Купить молоко'],
    ['a replaced letter', 'homepaje', 'Review homepage copy'],
    ['a missing letter', 'hompage copy', 'Review homepage copy'],
    ['an extra letter', 'revieww', 'Review homepage copy'],
    ['swapped letters', 'reveiw', 'Review homepage copy'],
    ['a Japanese word inside a sentence', '会議資料', '来週の会議資料を作る'],
    ['half-width katakana', 'ﾌﾟﾛｼﾞｪｸﾄ', 'プロジェクト計画'],
    ['a single Chinese character', '票', '给供应商打电话about发票'],
    ['a Latin word inside Chinese text', 'about', '给供应商打电话about发票'],
  ])('finds %s', (_description, query, expectedName) => {
    const { findNames } = setUpSearch(names.map((name) => buildTask({ name })));

    expect(findNames(query)).toEqual([expectedName]);
  });

  it.each([
    ['two typos in one word', 'hompaje'],
    ['a different number', '1043'],
    ['a word that is absent', 'review invoice'],
    ['only punctuation', '(*'],
  ])('finds nothing for %s', (_description, query) => {
    const { findNames } = setUpSearch(names.map((name) => buildTask({ name })));

    expect(findNames(query)).toEqual([]);
  });

  it('corrects no typo while the query matches as typed', () => {
    const { findNames } = setUpSearch([buildTask({ name: 'Call Rosa' }), buildTask({ name: 'Paint the hall' })]);

    expect(findNames('call')).toEqual(['Call Rosa']);
  });

  it('finds a task by its comment', () => {
    const task = buildTask({ name: 'Review copy' });
    const comment = {
      ...createSyncMetadata('comment', task.scopeId, TEST_CREATED_AT),
      taskId: task.id,
      authorId: null,
      body: 'Shorter intro',
    };

    expect(setUpSearch([task], [comment]).findNames('intro')).toEqual(['Review copy']);
  });

  it('finds projects and categories by name', () => {
    const { search } = setUpSearch([]);

    expect([search('launch').projects, search('erands').categories]).toEqual([[project], [category]]);
  });

  it('narrows tasks by the name of their project or category', () => {
    const { findNames } = setUpSearch([
      buildTask({ name: 'Order photos', projectId: project.id }),
      buildTask({ name: 'Order paper', categoryIds: [category.id] }),
    ]);

    expect([findNames('website order'), findNames('order errands')]).toEqual([['Order photos'], ['Order paper']]);
  });

  it('omits the tasks of a deleted project', () => {
    expect(setUpSearch([buildTask({ name: 'Order paper', projectId: 'deleted-project' })]).findNames('order')).toEqual(
      [],
    );
  });
});

describe('order', () => {
  const tasks = [
    buildTask({ name: 'Old invoice', completedAt: '2026-12-01T10:00:00.000Z' }),
    buildTask({ name: 'Recent invoice', completedAt: '2027-01-10T10:00:00.000Z' }),
    buildTask({ name: 'In the note', note: 'About the invoice', deadline: '2027-01-11' }),
    buildTask({ name: 'Undated invoice' }),
    buildTask({ name: 'Due invoice', deadline: '2027-01-12' }),
  ];

  it('lists open tasks first, and a match in the name before one in the note', () => {
    expect(setUpSearch(tasks).findNames('invoice')).toEqual([
      'Due invoice',
      'Undated invoice',
      'In the note',
      'Recent invoice',
      'Old invoice',
    ]);
  });

  it('counts the completed matches that follow a full page of open ones', () => {
    expect(setUpSearch([...tasks].reverse()).search('invoice', 1)).toMatchObject({
      tasks: [{ name: 'Due invoice' }],
      completedTaskCount: 2,
    });
  });

  it('keeps the best matches within the limit and counts all', () => {
    expect(setUpSearch(tasks).search('invoice', 1)).toMatchObject({
      tasks: [{ name: 'Due invoice' }],
      openTaskCount: 3,
      completedTaskCount: 2,
    });
  });
});

describe('incremental updates', () => {
  it('replace the words of a renamed task', () => {
    const task = buildTask({ name: 'Call supplier' });
    const { saveTasks, findNames } = setUpSearch([task]);

    saveTasks([{ ...task, name: 'Call plumber' }]);

    expect([findNames('supplier'), findNames('plumber')]).toEqual([[], ['Call plumber']]);
  });

  it('find a task again after it is restored', () => {
    const task = buildTask({ name: 'Call supplier', deleted: true });
    const { saveTasks, findNames } = setUpSearch([task]);

    saveTasks([{ ...task, deleted: false }]);

    expect(findNames('supplier')).toEqual(['Call supplier']);
  });
});
