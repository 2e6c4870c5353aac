import { expect, type Page } from '@playwright/test';

import { MAP_TILE_ORIGIN } from '../support/serverTest';
import { uploadKnownDrive } from '../support/web/webDrives';
import { LAPTOP_VIEWPORT, webTest as test } from '../support/web/webTest';

test.use({ viewport: LAPTOP_VIEWPORT });

const INITIAL_SEARCH = '?from=0&to=20&at=11&channels=rpm,boost,oilTemp,speed';

test.beforeEach(async ({ dashboard, owner }) => {
  const drive = await uploadKnownDrive(owner);
  await dashboard.signIn(owner);
  await dashboard.openPath(`/drives/${drive.id}${INITIAL_SEARCH}`);
  await dashboard.waitForDrive();
});

/** Returns the zoom in the URL, in whole seconds. */
function getUrlRange(page: Page) {
  const { searchParams } = new URL(page.url());
  return ['from', 'to'].map((name) => Math.round(Number(searchParams.get(name))));
}

function getLanes(page: Page) {
  return page.getByRole('list', { name: 'Lanes' }).getByRole('listitem');
}

test('the values panel shows the sample at the cursor', async ({ page }) => {
  const values = page.getByRole('region', { name: 'Values at the cursor' }).getByRole('button');

  await expect(values).toContainText(['RPM 4000', 'Boost 1.00 bar', 'AFR 11.8', 'Oil temp 100 °C']);
});

test('the values follow the mouse', async ({ page, dashboard }) => {
  await dashboard.hoverChart(0.25);

  await expect(page.getByRole('button', { name: 'RPM 2500' })).toBeVisible();
});

test('a clicked cursor stays when the mouse leaves the chart', async ({ page, dashboard }) => {
  await dashboard.dragChart(0.6, 0.6);

  await dashboard.hoverChart(1.1);

  await expect(page.getByRole('button', { name: 'RPM 5000' })).toBeVisible();
});

test('an arrow key steps one sample', async ({ page, dashboard }) => {
  await page.keyboard.press('ArrowRight');

  await expect(dashboard.chartCursor).toHaveAttribute('aria-valuetext', /^0:11\.1, RPM 4100 rpm/);
});

test('the wheel zooms at the pointer', async ({ page, dashboard }) => {
  await dashboard.hoverChart(0.8);

  await page.mouse.wheel(0, -250);

  await expect.poll(() => getUrlRange(page)).toEqual([8, 18]);
});

test('a drag with Shift pans', async ({ page, dashboard }) => {
  await page.keyboard.down('Shift');

  await dashboard.dragChart(0.75, 0.25);

  await expect.poll(() => getUrlRange(page)).toEqual([10, 30]);
});

test('a drag of the slider moves the viewport', async ({ page }) => {
  const { x, y, width } = await page.getByRole('img', { name: 'Overview of the whole drive' }).boundingBox();

  await page.mouse.move(x + 30, y + 15);
  await page.mouse.down();
  await page.mouse.move(x + width - 5, y + 15, { steps: 10 });
  await page.mouse.up();

  await expect.poll(() => getUrlRange(page)).toEqual([280, 300]);
});

test('"Whole drive" resets the zoom', async ({ page }) => {
  await page.getByRole('button', { name: 'Whole drive' }).click();

  await expect.poll(() => getUrlRange(page)).toEqual([0, 300]);
});

test('a drag shows the minimum, mean and maximum of the range', async ({ page, dashboard }) => {
  await dashboard.dragChart(0.5, 0.6);

  await expect(page.getByRole('row', { name: 'RPM' }).getByRole('cell')).toHaveText(['3000', '4000', '5000']);
});

test('the keyboard selects a range', async ({ page, dashboard }) => {
  await dashboard.chartCursor.press('Shift+ArrowLeft');
  await dashboard.chartCursor.press('Shift+ArrowLeft');

  await expect(page.getByRole('row', { name: 'RPM' }).getByRole('cell')).toHaveText(['3800', '3900', '4000']);
});

test('a selected range can be zoomed to', async ({ page, dashboard }) => {
  await dashboard.dragChart(0.75, 0.25);

  await page.getByRole('button', { name: 'Zoom', exact: true }).click();

  await expect.poll(() => getUrlRange(page)).toEqual([5, 15]);
});

test('the zoom and the channels survive a reload', async ({ page }) => {
  for (const name of [/^Oil temp/, /^Speed/, /^Throttle/]) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByRole('region', { name: 'Chart' }).getByRole('button', { name: 'Zoom in' }).dblclick();
  await page.waitForURL(/from=8\.25/);

  await page.reload();

  await expect(getLanes(page)).toHaveText([
    'RPM 2500 to 6300 rpm',
    'Boost −0.50 to 1.00 bar',
    'Throttle 20 to 100 %',
  ]);
});

test("the viewer's units apply, and survive a reload", async ({ page }) => {
  await page.getByRole('button', { name: 'Units and appearance' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).check();

  await page.reload();

  await expect(getLanes(page)).toContainText(['Boost −7.3 to 14.5 psi', 'Oil temp 212 °F', 'Speed 37 mph']);
});

test('the appearance can be changed', async ({ page }) => {
  await page.getByRole('button', { name: 'Units and appearance' }).click();

  await page.getByRole('radio', { name: 'Light' }).check();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(238, 241, 244)');
});

test('a highlight zooms the chart and moves the cursor', async ({ page }) => {
  await page.getByRole('button', { name: /Full-throttle pull.*1:10/ }).click();

  await expect.poll(() => getUrlRange(page)).toEqual([65, 80]);
  await expect(page.getByRole('button', { name: 'Boost 1.10 bar' })).toBeVisible();
});

test('a drive without problems says so, and names the skipped checks', async ({ page }) => {
  const highlights = page.getByRole('region', { name: 'Highlights' });

  await expect(highlights).toContainText('No problems found');
  await expect(highlights).toContainText('Not checked, for lack of a sensor');
});

test('the map marker follows the cursor', async ({ page, dashboard }) => {
  const marker = page.getByTitle('Position at the cursor');
  const start = await marker.boundingBox();

  await page.getByRole('button', { name: 'Whole drive' }).click();
  await dashboard.hoverChart(0.9);

  await expect.poll(async () => (await marker.boundingBox()).x - start.x).toBeGreaterThan(250);
});

test('a click on the route moves the cursor', async ({ page, dashboard }) => {
  await page.getByRole('group', { name: 'Map of the route' }).click();

  await expect(dashboard.chartCursor).toHaveAttribute('aria-valuetext', /^2:(29|30)/);
});

test('the route draws when the tiles fail', async ({ page, dashboard }) => {
  dashboard.allowFailedRequests('ERR_FAILED');
  await page.route(`${MAP_TILE_ORIGIN}/**`, (route) => route.abort());

  await page.reload();

  const canvas = page.getByRole('region', { name: 'Route' }).locator('canvas');
  const getCenterAlpha = (element: HTMLCanvasElement) =>
    element.getContext('2d').getImageData(element.width / 2, element.height / 2, 1, 1).data[3];
  await expect.poll(() => canvas.evaluate(getCenterAlpha)).toBe(255);
});

test('only a zoom redraws the series, and a cursor move does not', async ({ page, dashboard }) => {
  const canvas = page.getByRole('region', { name: 'Chart' }).locator('canvas').first();
  const clearLanes = (element: HTMLCanvasElement) =>
    element.getContext('2d').clearRect(0, 0, element.width, element.height);
  const hasPixels = (element: HTMLCanvasElement) =>
    element.getContext('2d').getImageData(0, 0, element.width, element.height).data.some(Boolean);
  await page.evaluate(() => document.fonts.ready);
  await canvas.evaluate(clearLanes);

  await dashboard.hoverChart(0.25);
  await expect(dashboard.chartCursor).toHaveAttribute('aria-valuenow', '50');
  expect(await canvas.evaluate(hasPixels)).toBe(false);

  await page.mouse.wheel(0, -100);
  await expect.poll(() => canvas.evaluate(hasPixels)).toBe(true);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap moves the cursor', async ({ dashboard }) => {
    await dashboard.chartCursor.tap();

    await expect(dashboard.chartCursor).toHaveAttribute('aria-valuenow', '100');
  });

  test('a pinch zooms in', async ({ page, context }) => {
    const devtools = await context.newCDPSession(page);
    const sendTouch = (type: 'touchStart' | 'touchMove', offset: number) =>
      devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          { x: 500 - offset, y: 400 },
          { x: 500 + offset, y: 400 },
        ],
      });

    await sendTouch('touchStart', 40);
    for (const offset of [80, 120, 160, 200]) await sendTouch('touchMove', offset);

    await expect.poll(() => getUrlRange(page)[0]).toBeGreaterThan(0);
  });
});
