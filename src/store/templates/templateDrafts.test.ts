import { templateTaskSchema } from '@daymark/domain';

import { draftTemplateExpansion, replaceTemplateTask } from './templateDrafts';

const OWN_CATEGORY_ID = '00000000-0000-4000-8000-00000000000a';
const FOREIGN_CATEGORY_ID = '00000000-0000-4000-8000-00000000000b';

function expandTask(fields: object) {
  let lastId = 0;
  return draftTemplateExpansion([templateTaskSchema.parse({ name: 'Pack', ...fields })], {
    projectId: 'project',
    startDate: '2027-01-11',
    knownCategoryIds: new Set([OWN_CATEGORY_ID]),
    createUuid: () => `id-${++lastId}`,
  });
}

describe('draftTemplateExpansion', () => {
  it('creates each task before its checklist items, in order', () => {
    expect(expandTask({ offsetDays: 2, checklistItemNames: ['Passport', 'Charger'] })).toMatchObject([
      { entity: 'task', entityId: 'id-1', payload: { projectId: 'project', name: 'Pack', deadline: '2027-01-13' } },
      { entity: 'checklistItem', payload: { taskId: 'id-1', name: 'Passport', sortKey: 'a0' } },
      { entity: 'checklistItem', payload: { taskId: 'id-1', name: 'Charger', sortKey: 'a1' } },
    ]);
  });

  it('omits a category that the user cannot see', () => {
    const [taskDraft] = expandTask({ categoryIds: [FOREIGN_CATEGORY_ID, OWN_CATEGORY_ID] });

    expect(taskDraft?.payload.categoryIds).toEqual([OWN_CATEGORY_ID]);
  });
});

describe('replaceTemplateTask', () => {
  const buildTemplateTask = (name: string, offsetDays: number) => templateTaskSchema.parse({ name, offsetDays });
  const tasks = [buildTemplateTask('Book', 0), buildTemplateTask('Pack', 5)];

  it.each([
    ['adds a task in offset order', undefined, buildTemplateTask('Confirm', 2), ['Book', 'Confirm', 'Pack']],
    ['replaces an equal task', buildTemplateTask('Book', 0), buildTemplateTask('Book late', 9), ['Pack', 'Book late']],
    ['removes a task', buildTemplateTask('Pack', 5), undefined, ['Book']],
    [
      'keeps an edit to a task that a pull removed',
      buildTemplateTask('Gone', 1),
      buildTemplateTask('Kept', 1),
      ['Book', 'Kept', 'Pack'],
    ],
  ])('%s', (_description, previous, next, expectedNames) => {
    expect(replaceTemplateTask(tasks, previous, next).map((task) => task.name)).toEqual(expectedNames);
  });
});
