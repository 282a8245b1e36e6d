import { templateTaskSchema } from '@daymark/domain';

import { draftTemplateExpansion } from './templateDrafts';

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
