import { expect } from '@playwright/test';

import { openPhoneDrive, storePhoneDrive } from '../support/phone/phoneDrives';
import { phoneTest as test } from '../support/phone/phoneTest';

const MOVE_STEP_COUNT = 25;

test.use({ hasTouch: true });

/** Moves one finger per path from its `from` point to its `to` point, as real touch input. */
async function swipeFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Swipes across `target` with one finger per pair of fractions of its width. */
async function swipeAcross(target, ...fractionPairs) {
  const box = await target.boundingBox();
  const toPoint = (fraction) => ({ x: box.x + box.width * fraction, y: box.y + box.height / 2 });
  await swipeFingers(
    target.page(),
    fractionPairs.map(([from, to]) => ({ from: toPoint(from), to: toPoint(to) })),
  );
}

const getLane = (page) => page.getByRole('img', { name: /Boost( trend)? chart/ });
const getCursor = (page) => page.getByRole('slider', { name: 'Cursor time' });
const getStrip = (page) => page.getByRole('slider', { name: 'Visible part of the drive' });

test.beforeEach(async ({ phone }) => {
  await phone.launchApp();
  // Without highlights, the cursor starts in the middle, at 4:30.
  await openPhoneDrive(phone, await storePhoneDrive(phone, { mode: 'road', durationMs: 540_000 }));
});

test('a horizontal drag moves the cursor', async ({ page }) => {
  await swipeAcross(getLane(page), [0.2, 0.75]);

  await expect(getCursor(page)).toHaveAttribute('aria-valuetext', /^6:4[3-6]/);
});

test('a vertical drag scrolls the page and leaves the cursor', async ({ page }) => {
  const { x, y } = await getLane(page).boundingBox();

  await swipeFingers(page, [{ from: { x: x + 50, y }, to: { x: x + 54, y: y - 200 } }]);

  await expect(page.getByText('Top speed')).toBeInViewport();
  await expect(getCursor(page)).toHaveAttribute('aria-valuetext', '4:30.0');
});

test('a tap moves the cursor', async ({ page }) => {
  await getLane(page).tap({ position: { x: 56, y: 5 } });

  await expect(getCursor(page)).toHaveAttribute('aria-valuetext', /^1:(29|30)/);
});

test('a double tap zooms in', async ({ page }) => {
  await getLane(page).dblclick();

  await expect(getStrip(page)).toHaveAttribute('aria-valuetext', /^(2:59|3:00) to (5:59|6:00)/);
});

test('a pinch zooms in and leaves the cursor', async ({ page }) => {
  await swipeAcross(getLane(page), [0.45, 0.1], [0.55, 0.9]);

  // In a browser, the gesture library measures a pinch's centre from the window's edge, which shifts the result.
  await expect(getStrip(page)).toHaveAttribute('aria-valuetext', /^[34]:\d\d to [56]:\d\d/);
  await expect(getCursor(page)).toHaveAttribute('aria-valuetext', '4:30.0');
});

test('two fingers pan a zoomed chart', async ({ page }) => {
  await page.getByRole('button', { name: 'Zoom in' }).click();

  await swipeAcross(getLane(page), [0.6, 0.1], [0.95, 0.45]);

  await expect(getStrip(page)).toHaveAttribute('aria-valuetext', /^4:\d\d to 7:\d\d/);
});

test('a drag on the overview strip pans a zoomed chart', async ({ page }) => {
  await page.getByRole('button', { name: 'Zoom in' }).click();

  await swipeAcross(getStrip(page), [0.5, 0.02]);

  await expect(getStrip(page)).toHaveAttribute('aria-valuetext', /^0:00 to (2:59|3:00)/);
});
