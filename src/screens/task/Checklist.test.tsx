import { draftCreation } from '@daymark/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { pressButton, typeInto } from '../../testing/interactions';
import { renderTaskDetail } from '../../testing/renderTaskDetail';

async function renderLongChecklist() {
  const { workspace, task } = await renderTaskDetail();
  const drafts = Array.from({ length: 52 }, (_, index) =>
    draftCreation('checklistItem', createUuid(), {
      taskId: task.id,
      name: `Box ${index + 1}`,
      sortKey: `b${index + 10}`,
    }),
  );
  await act(async () => workspace.commitChanges(drafts));
}

function listItemNames(): string[] {
  return screen.getAllByLabelText('Checklist item').map((input) => input.props.value);
}

it('mounts a long checklist one page at a time', async () => {
  await renderLongChecklist();
  expect(listItemNames()).toHaveLength(50);

  await pressButton('Show 2 more items');

  expect(listItemNames()).toHaveLength(52);
});

it('shows an item that is added after the hidden ones', async () => {
  await renderLongChecklist();

  await typeInto('New checklist item', 'Piano');
  await act(async () => fireEvent(screen.getByLabelText('New checklist item'), 'blur'));

  expect(listItemNames().slice(49)).toEqual(['Box 50', 'Piano']);
});

it('keeps an item visible when it is moved past the end of the page', async () => {
  await renderLongChecklist();

  await act(async () =>
    fireEvent(screen.getByLabelText('Reorder Box 50'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );

  expect(listItemNames().slice(49)).toEqual(['Box 51', 'Box 50']);
});
