import { draftCreation } from '@daymark/domain';
import { buildTask } from '@daymark/domain/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { openMoreEntry, pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

afterEach(() => jest.restoreAllMocks());

async function renderWithFocusSpy(options: Parameters<typeof renderApp>[0]) {
  const { services } = await renderApp(options);
  const focusSpy = jest.spyOn(services.accessibility, 'focusElement');
  return { getFocusedElement: () => focusSpy.mock.lastCall?.[0] };
}

async function openTemplateMenu() {
  const app = await renderWithFocusSpy({
    drafts: [draftCreation('template', createUuid(), { name: 'Trip', tasks: [] })],
  });
  await openMoreEntry('Templates');
  await pressButton(/^Trip,/);
  await pressButton('Template actions');
  return app;
}

describe('the screen reader’s focus', () => {
  it('returns to the button that opened a menu', async () => {
    const { getFocusedElement } = await openTemplateMenu();

    await pressButton('Dismiss');

    await waitFor(() => expect(getFocusedElement()).toHaveProperty('props.accessibilityLabel', 'Template actions'));
  });

  it('returns to the menu’s button from a sheet that a menu item opened', async () => {
    const { getFocusedElement } = await openTemplateMenu();
    await pressButton('Rename');

    await pressButton('Save');

    await waitFor(() => expect(getFocusedElement()).toHaveProperty('props.accessibilityLabel', 'Template actions'));
  });

  it('returns to the row whose accessibility action opened a sheet', async () => {
    const { getFocusedElement } = await renderWithFocusSpy({ tasks: [buildTask({ name: 'Call supplier' })] });
    const row = screen.getByRole('button', { name: 'Call supplier' });
    await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'schedule' } }));

    await pressButton('Dismiss');

    await waitFor(() => expect(getFocusedElement()).toHaveProperty('props.accessibilityLabel', 'Call supplier'));
  });
});
