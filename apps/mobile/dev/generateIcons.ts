/** Draws every icon from the dial of src/ui/logoSvg.ts. Run it with `npx tsx apps/mobile/dev/generateIcons.ts`. */
import path from 'node:path';

import { THEMES } from '@engine-telemetry/core/theme/tokens';
import { chromium } from '@playwright/test';

import { findChromium } from '../../../scripts/findChromium';
import { createLogoSvg, type LogoColors } from '../src/ui/logoSvg';

const { colors } = THEMES.dark;
const APP_BACKGROUND = `linear-gradient(${colors.surfaceRaised}, ${colors.background})`;
/** Android uses only the alpha channel of a monochrome or notification icon. */
const MASK_COLORS: LogoColors = {
  border: '#FFFFFF59',
  accent: '#FFFFFF',
  text: '#FFFFFF',
  record: '#FFFFFF',
};

interface Icon {
  filePath: string;
  width: number;
  height?: number;
  /** The dial's share of `width`. An adaptive icon must fit in a circle of 61 % of its width. */
  dialPercent: number;
  dialColors?: LogoColors;
  style?: string;
}

const ICONS: Icon[] = [
  { filePath: 'assets/icons/app.png', width: 1024, dialPercent: 68, style: `background: ${APP_BACKGROUND}` },
  { filePath: 'assets/icons/adaptive-foreground.png', width: 1024, dialPercent: 46 },
  { filePath: 'assets/icons/adaptive-monochrome.png', width: 1024, dialPercent: 46, dialColors: MASK_COLORS },
  { filePath: 'assets/icons/notification.png', width: 96, dialPercent: 94, dialColors: MASK_COLORS },
  { filePath: 'assets/icons/splash.png', width: 1024, dialPercent: 62 },
  {
    filePath: 'dev/favicon.png',
    width: 96,
    dialPercent: 80,
    style: `background: ${APP_BACKGROUND}; border-radius: 22%`,
  },
  {
    filePath: 'targets/widgets/Assets.xcassets/Logo.imageset/logo.png',
    width: 60,
    height: 48,
    dialPercent: 100,
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { filePath, width, height = width, dialPercent, dialColors = colors, style = '' } of ICONS) {
    await page.setViewportSize({ width, height });
    await page.setContent(`
      <style>svg { width: ${dialPercent}vw }</style>
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
        ${createLogoSvg(dialColors)}
      </div>`);
    await page.screenshot({ path: path.join(__dirname, '..', filePath), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
