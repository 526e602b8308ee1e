import { chromium } from '@playwright/test';
import { LOGO_COLORS } from '@/constants/colors';
import {
  LOGO_CORNER_RATIO,
  LOGO_LINE_WIDTH,
  LOGO_LINES_PATH,
  LOGO_SUN_PATH,
} from '@/constants/logo';
import { getChromiumOptions } from './chromium';

const IMAGE_SIZE = 1024;

/** Android masks an adaptive icon to the central two thirds of its canvas. */
const ADAPTIVE_SCALE = 0.62;

function drawBackground(cornerRatio: number): string {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${LOGO_COLORS.gradientStart}" />
      <stop stop-color="${LOGO_COLORS.gradientEnd}" offset="1" />
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRatio * 100}" fill="url(#background)" />`;
}

function drawMark(scale: number, sunColor = LOGO_COLORS.sun): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${LOGO_SUN_PATH}" fill="${sunColor}" />
      <path d="${LOGO_LINES_PATH}" stroke="${LOGO_COLORS.lines}"
        stroke-width="${LOGO_LINE_WIDTH}" stroke-linecap="round" />
    </g>`;
}

const IMAGES = {
  icon: drawBackground(0) + drawMark(1),
  splash: drawBackground(LOGO_CORNER_RATIO) + drawMark(1),
  'adaptive-background': drawBackground(0),
  'adaptive-foreground': drawMark(ADAPTIVE_SCALE),
  'adaptive-monochrome': drawMark(ADAPTIVE_SCALE, LOGO_COLORS.lines),
};

async function renderImages() {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
