import { TEST_USER_ID, buildTask } from '@daymark/domain/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

it('does not ask for the notification permission before the first reminder', async () => {
  const { services, syncNow } = await renderApp({ tasks: [buildTask()] });

  await syncNow();

  expect(services.settings.getState().notificationPermission).toBe('undetermined');
});

it('asks for the notification permission at the first reminder, and schedules it', async () => {
  const task = buildTask({ reminderAt: '2099-01-11T09:30:00.000Z', reminderOwnerId: TEST_USER_ID });

  const { services } = await renderApp({ tasks: [task] });

  await waitFor(() => expect(services.notifications.center.getState().scheduled).toMatchObject([{ taskId: task.id }]));
});

it('leads from the banner on Today to the system settings', async () => {
  const { services } = await renderApp({ settings: { notificationPermission: 'denied' } });
  const openSystemSettings = jest.spyOn(services, 'openSystemSettings');
  await act(() => services.backgroundTask.runTask());
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('opens the task of a link', async () => {
  const task = buildTask({ name: 'Renew passport' });
  const { services } = await renderApp({ tasks: [task] });

  act(() => services.captureSources.openLink(`daymark://task/${task.id}`));

  expect(await screen.findByDisplayValue('Renew passport')).toBeOnTheScreen();
});
