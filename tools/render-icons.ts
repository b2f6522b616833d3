// Renders the app's icons and splash images from icon.svg: `npx tsx tools/render-icons.ts`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS, type Colors } from '../apps/mobile/src/ui/theme';
import { findChromium } from '../dev/scripts/chromium';

const IMAGE_DIRECTORY = path.join(__dirname, '../apps/mobile/assets/images');

/** Sets the custom properties that icon.svg reads. */
function getPaletteCss({ text, v2, v3, action }: Colors): string {
  return `--ink: ${text}; --jib: ${v3}; --crest: ${v2}; --sea: ${action}`;
}

const LIGHT = getPaletteCss(COLORS.light);
const DARK = getPaletteCss({ ...COLORS.dark, action: COLORS.light.action });
/** Android tints a themed icon, and reads only its alpha channel. */
const MONOCHROME = '--ink: #000; --jib: #000; --crest: #0007; --sea: #000';
/** Crops the 108-unit canvas to its central 72 units. */
const SQUARE = 'scale: 1.5';
const DISC = `${SQUARE}; clip-path: circle(33.3%)`;
const PAPER = `background: ${COLORS.light.background}`;

const IMAGES = [
  { name: 'icon', sizePx: 1024, css: [LIGHT, SQUARE, PAPER] },
  { name: 'adaptive-icon', sizePx: 1024, css: [LIGHT] },
  { name: 'adaptive-icon-monochrome', sizePx: 1024, css: [MONOCHROME] },
  { name: 'splash-light', sizePx: 1024, css: [LIGHT, DISC, `background: ${COLORS.light.card}`] },
  { name: 'splash-dark', sizePx: 1024, css: [DARK, DISC, `background: ${COLORS.dark.card}`] },
  { name: 'favicon', sizePx: 48, css: [LIGHT, DISC, PAPER] },
];

async function renderImages(): Promise<void> {
  const svg = readFileSync(path.join(IMAGE_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, css } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(svg);
    await page.addStyleTag({ content: `svg { position: fixed; inset: 0; ${css.join('; ')} }` });
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderImages();
