import { type ChangeDraft, compareBySortKey, sortBySortKey, type Task } from '@daymark/domain';
import { buildTask } from '@daymark/domain/testing';
import fc from 'fast-check';

import { createBatchSortKey, createSortKeyAfter, draftReorder } from './manualOrder';

function applyDrafts(tasks: Task[], drafts: ChangeDraft[]): Task[] {
  return sortBySortKey(
    tasks.map((task) => ({ ...task, ...drafts.find((draft) => draft.entityId === task.id)?.payload })),
  );
}

const listNames = (tasks: Task[]) => tasks.map((task) => task.name);

function buildUnmovedTasks(): Task[] {
  return [
    buildTask({ name: 'C', createdAt: '2027-01-03T00:00:00.000Z' }),
    buildTask({ name: 'B', createdAt: '2027-01-02T00:00:00.000Z' }),
    buildTask({ name: 'A', createdAt: '2027-01-01T00:00:00.000Z' }),
  ];
}

describe('createBatchSortKey', () => {
  it('lists tasks that are created together in order, above older ones', () => {
    const createdAt = '2027-01-11T10:00:00.000Z';
    const olderTask = buildTask({ name: 'Older', createdAt: '2027-01-11T09:59:00.000Z' });
    const batch = ['First', 'Second', 'Third']
      .map((name) => buildTask({ name, createdAt }))
      .map((task, index) => ({ ...task, sortKey: createBatchSortKey(task.id, index, createdAt) }));

    expect(sortBySortKey([olderTask, ...batch]).map(({ name }) => name)).toEqual(['First', 'Second', 'Third', 'Older']);
  });
});

describe('draftReorder', () => {
  it('makes any sequence of moves with one change each', () => {
    const indexArbitrary = fc.integer({ min: 0, max: 5 });
    const movesArbitrary = fc.array(fc.tuple(indexArbitrary, indexArbitrary).filter(([from, to]) => from !== to));

    fc.assert(
      fc.property(movesArbitrary, (moves) => {
        const simultaneousTasks = ['X', 'Y', 'Z'].map((name) => buildTask({ name }));
        let tasks = [...buildUnmovedTasks(), ...simultaneousTasks].sort(compareBySortKey);
        const expectedNames = listNames(tasks);
        for (const [fromIndex, toIndex] of moves) {
          const drafts = draftReorder('task', tasks, fromIndex, toIndex);
          expect(drafts).toHaveLength(1);
          tasks = applyDrafts(tasks, drafts);
          expectedNames.splice(toIndex, 0, ...expectedNames.splice(fromIndex, 1));
        }
        expect(listNames(tasks)).toEqual(expectedNames);
      }),
      { seed: 1 },
    );
  });

  it('leaves room for a new task above one that was moved to the top', () => {
    const tasks = buildUnmovedTasks();
    const newTask = buildTask({ name: 'New', createdAt: '2027-01-04T00:00:00.000Z' });

    const drafts = draftReorder('task', tasks, 2, 0);

    expect(listNames(applyDrafts([...tasks, newTask], drafts))).toEqual(['New', 'A', 'C', 'B']);
  });

  it.each([
    ['equal', 'a1', 'a1'],
    ['malformed', 'a10', 'b'],
  ])('moves between neighbours with %s keys', (_description, firstKey, secondKey) => {
    const tasks = [
      buildTask({ name: 'A', sortKey: 'a0' }),
      buildTask({ name: 'B', sortKey: firstKey }),
      buildTask({ name: 'C', sortKey: secondKey }),
    ];

    expect(listNames(applyDrafts(tasks, draftReorder('task', tasks, 0, 1)))).toEqual(['B', 'A', 'C']);
  });

  it('ignores a move past the end', () => {
    expect(draftReorder('task', buildUnmovedTasks(), 2, 3)).toEqual([]);
  });
});

describe('createSortKeyAfter', () => {
  it('sorts after records that were never moved', () => {
    const tasks = buildUnmovedTasks();

    const appendedTask = buildTask({ name: 'Last', sortKey: createSortKeyAfter(tasks) });

    expect(listNames([appendedTask, ...tasks].sort(compareBySortKey))).toEqual(['C', 'B', 'A', 'Last']);
  });
});
