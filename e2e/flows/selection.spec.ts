import { expect, getButton, getVisibleText, test } from '../support';
import { pushTasks } from '../support/tasks';

/** On a row before the selection bar appears, and on its Complete button afterwards. */
const TOUCH_POINT = { x: 195, y: 720 };

test('a long press at the bottom edge does not press the selection bar', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(
    user,
    Array.from({ length: 20 }, (_, index) => ({ name: `Task ${index}` })),
  );
  const page = await openDevice({ user });
  await expect(getButton(page, /^Task \d/).first()).toBeVisible();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [TOUCH_POINT] });
  await expect(getVisibleText(page, '1 selected')).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await getButton(page, 'Select all').tap();

  await expect(getVisibleText(page, '20 selected')).toBeVisible();
});
