import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LAYOUT_DELAY_MS = 400;
const PHONE_HEIGHTS: Record<string, number> = { 320: 640, 390: 844, 430: 932 };
const phoneWidths = (process.env.SCREENSHOT_WIDTHS ?? '320,430,390').split(',');

async function resizePage(page: Page, width: string) {
  await page.setViewportSize({ width: Number(width), height: PHONE_HEIGHTS[width] ?? 800 });
}

/** Saves the app's current state as screenshots/app/NAME-WIDTH.png. */
export async function captureScreen(page: Page, name: string) {
  for (const width of phoneWidths) {
    await resizePage(page, width);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/app/${name}-${width}.png` });
  }
}

/** Saves a console page at each width, and checks it with axe and for horizontal overflow. */
export async function captureConsolePage(page: Page, name: string) {
  for (const width of [...phoneWidths, '1280']) {
    await resizePage(page, width);
    await page.screenshot({ path: `screenshots/console/${name}-${width}.png`, fullPage: true });
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `Width of ${name}`).toBeLessThanOrEqual(Number(width));
  }
  const { violations } = await new AxeBuilder({ page }).analyze();
  const summary = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(summary, `Accessibility violations of ${name}`).toEqual([]);
}
