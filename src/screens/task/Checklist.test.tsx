import { draftCreation } from '@daymark/domain';
import { act, screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { pressButton } from '../../testing/interactions';
import { renderTaskDetail } from '../../testing/renderTaskDetail';

it('mounts a long checklist one page at a time', async () => {
  const { workspace, task } = await renderTaskDetail();
  const drafts = Array.from({ length: 52 }, () =>
    draftCreation('checklistItem', createUuid(), { taskId: task.id, name: 'Pack' }),
  );
  await act(async () => workspace.commitChanges(drafts));
  expect(screen.getAllByLabelText('Checklist item')).toHaveLength(50);

  await pressButton('Show 2 more items');

  expect(screen.getAllByLabelText('Checklist item')).toHaveLength(52);
});
