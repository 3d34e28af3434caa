import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { darkColors, lightColors } from '@/core/theme/colors';

import { findChromium } from './find-chromium';

const IDENTITY_DIRECTORY = path.join(__dirname, '../assets/identity');

/** Android launchers show the central 72 dp of a 108 dp layer. */
const ADAPTIVE_SCALE = 72 / 108;
/** Extra margin for launchers that mask the icon with a circle. */
const CIRCULAR_MASK_SCALE = 0.88;
/** The mark is about 21 dp wide in Android's 24 dp status bar icon. */
const NOTIFICATION_SCALE = 1.2;

interface IconSpec {
  readonly fileName: string;
  readonly sizePx?: number;
  readonly cornerRadiusPx?: number;
  /** HTML elements, from back to front. */
  readonly layers: readonly string[];
}

function buildLayer(svgFileName: string, style = ''): string {
  const svg = readFileSync(path.join(IDENTITY_DIRECTORY, svgFileName), 'utf8');
  return `<div style="position: absolute; inset: 0; ${style}">${svg}</div>`;
}

function buildMarkLayer(color: string, scale = 1): string {
  return buildLayer('mark.svg', `color: ${color}; scale: ${scale}`);
}

function listIconSpecs(): IconSpec[] {
  const background = buildLayer('background.svg');
  const mark = buildMarkLayer('white');
  const adaptiveMark = buildMarkLayer(
    'white',
    ADAPTIVE_SCALE * CIRCULAR_MASK_SCALE
  );

  return [
    { fileName: 'icon.png', layers: [background, mark] },
    { fileName: 'adaptive-background.png', layers: [background] },
    // Also the monochrome layer, of which Android reads only the alpha channel.
    { fileName: 'adaptive-foreground.png', layers: [adaptiveMark] },
    {
      fileName: 'notification-icon.png',
      sizePx: 96,
      layers: [buildMarkLayer('white', NOTIFICATION_SCALE)],
    },
    {
      fileName: 'splash-light.png',
      layers: [buildMarkLayer(lightColors.accent)],
    },
    {
      fileName: 'splash-dark.png',
      layers: [buildMarkLayer(darkColors.accent)],
    },
    {
      fileName: 'favicon.png',
      sizePx: 48,
      cornerRadiusPx: 11,
      layers: [background, mark],
    },
  ];
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of listIconSpecs()) {
      const { fileName, layers, sizePx = 1024, cornerRadiusPx = 0 } = spec;
      const style = `position: fixed; inset: 0; overflow: hidden; border-radius: ${cornerRadiusPx}px`;
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<div style="${style}">${layers.join('')}</div>`);
      const png = await page.screenshot({
        path: path.join(IDENTITY_DIRECTORY, fileName),
        omitBackground: true,
      });
      console.log(`${fileName}: ${png.length} bytes`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
