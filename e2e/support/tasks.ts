import { randomUUID } from 'node:crypto';

import { draftCreation, type PatchesByEntity } from '@daymark/domain';
import type { Page } from '@playwright/test';

import { dragByTouch } from './gestures';
import { getButton } from './locators';
import type { TestUser } from './testServer';

export async function pushTasks(user: TestUser, tasks: PatchesByEntity['task'][]) {
  await user.pushChanges(tasks.map((fields) => draftCreation('task', randomUUID(), fields)));
}

export function selectByLongPress(page: Page, name: string) {
  return dragByTouch(getButton(page, name), { holdMs: 900 });
}

/** From top to bottom. A recycling list's document order differs from its visual order. */
export function listTaskNames(page: Page): Promise<string[]> {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((checkbox) => (checkbox.getAttribute('aria-label') ?? '').replace(/^(Complete|Select) /, '')),
    );
}
