import { expect, type Locator, type Page } from '@playwright/test';

const MOVE_STEP_COUNT = 16;
const LONG_PRESS_FRAME_COUNT = 45;
const HOVER_FRAME_COUNT = 20;
const GRID_LAYOUT_FRAME_COUNT = 40;

interface Point {
  x: number;
  y: number;
}

async function getCenter(locator: Locator): Promise<Point> {
  await expect(locator).toBeVisible();
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Counts frames, not milliseconds, so that a gesture keeps its shape on a loaded machine. */
function waitForFrames(page: Page, frameCount: number) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

async function moveTouch(
  page: Page,
  start: Point,
  end: Point,
  frameCounts: { before: number; after: number },
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await waitForFrames(page, frameCounts.before);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const progress = step / MOVE_STEP_COUNT;
    const point = { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await waitForFrames(page, 1);
  }
  await waitForFrames(page, frameCounts.after);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Swipes across the centre of `locator`. A negative offset moves the finger left or up. */
export async function swipeElement(locator: Locator, { offsetX = 0, offsetY = 0 }) {
  await expect(locator).toBeVisible();
  // Each touch event waits for the page, so a render of the rows below would turn the swipe into a long press.
  await waitForFrames(locator.page(), GRID_LAYOUT_FRAME_COUNT);
  const { x, y } = await getCenter(locator);
  const start = { x: x - offsetX / 2, y: y - offsetY / 2 };
  await moveTouch(locator.page(), start, { x: x + offsetX / 2, y: y + offsetY / 2 }, { before: 0, after: 0 });
}

/** Long-presses `source` and drops it on the centre of `target`. */
export async function dragElement(source: Locator, target: Locator) {
  await expect(source).toBeVisible();
  // react-native-sortables ignores touches until 100 ms after it has measured its rows.
  await waitForFrames(source.page(), GRID_LAYOUT_FRAME_COUNT);
  const frameCounts = { before: LONG_PRESS_FRAME_COUNT, after: HOVER_FRAME_COUNT };
  await moveTouch(source.page(), await getCenter(source), await getCenter(target), frameCounts);
}

/** Moves two fingers apart from the centre of `locator`. */
export async function pinchOutElement(locator: Locator) {
  const { x, y } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const offsetX = 20 + step * 8;
    const touchPoints = [x - offsetX, x + offsetX].map((fingerX, id) => ({ id, x: fingerX, y }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    await waitForFrames(locator.page(), 1);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
