import path from 'node:path';

import {expect, type Page} from '@playwright/test';

import {DARK_COLORS, LIGHT_COLORS} from '@/constants/theme';

export const DEFAULT_VIEWPORT = {width: 390, height: 844};
export const SMALL_VIEWPORT = {width: 320, height: 640};
/** iOS's largest setting. Each Text of the app limits it. */
export const LARGEST_FONT_SCALE = 3.571;

const VIEWPORTS = [SMALL_VIEWPORT, DEFAULT_VIEWPORT, {width: 430, height: 932}];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LAYOUT_DELAY_MS = 400;
const THEME_TIMEOUT_MS = 3000;

/**
 * The app can miss the change event of an emulated scheme, and emulating the same scheme again
 * fires none. So the switch is repeated until ThemeProvider has dropped the other scheme's colors.
 */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const isDark = colorScheme === 'dark';
  const {surface} = isDark ? LIGHT_COLORS : DARK_COLORS;
  const staleTheme = page.locator(`[style*="--surface: ${surface}"]`);
  await expect(async () => {
    await page.emulateMedia({colorScheme: isDark ? 'light' : 'dark'});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.emulateMedia({colorScheme});
    await expect(staleTheme).toHaveCount(0, {timeout: THEME_TIMEOUT_MS});
  }).toPass({timeout: 10 * THEME_TIMEOUT_MS});
}

export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(
    value => window.simulator.fontScaleEmulator.setFontScale(value),
    fontScale,
  );
}

async function captureImageTag(page: Page): Promise<string> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const image = await page.screenshot();
  return `<img src="data:image/png;base64,${image.toString('base64')}">`;
}

/** Writes `name`.png: the screen in light and dark at three widths, then with the largest text. */
export async function captureScreenshots(
  page: Page,
  outputDirectory: string,
  name: string,
): Promise<string> {
  const imageTags = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      imageTags.push(await captureImageTag(page));
    }
  }
  await setColorScheme(page, 'light');
  await page.setViewportSize(SMALL_VIEWPORT);
  await setFontScale(page, LARGEST_FONT_SCALE);
  imageTags.push(await captureImageTag(page));
  await setFontScale(page, 1);
  await page.setViewportSize(DEFAULT_VIEWPORT);

  const outputPath = path.resolve(outputDirectory, `${name}.png`);
  const montage = await page.context().browser()!.newPage();
  await montage.setContent(
    `<body style="display: flex; align-items: start; gap: 12px; width: max-content; margin: 0; padding: 12px; background: #8891a3">${imageTags.join('')}`,
  );
  await montage.screenshot({path: outputPath, fullPage: true});
  await montage.close();
  return outputPath;
}
