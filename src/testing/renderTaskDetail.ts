import type { Task } from '@daymark/domain';
import { buildTask } from '@daymark/domain/testing';
import { act, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Renders the app and opens the detail of a new task, as a link does. */
export async function renderTaskDetail(overrides: Partial<Task> = {}, options: Parameters<typeof renderApp>[0] = {}) {
  const task = buildTask(overrides);
  const app = await renderApp({ ...options, tasks: [task] });
  async function openTask() {
    await act(async () => app.services.captureSources.openLink(`daymark://task/${task.id}`));
    await screen.findByLabelText('Task name');
  }
  await openTask();
  return { ...app, task, openTask, readTask: () => app.workspace.reader.getRecord('task', task.id) };
}
