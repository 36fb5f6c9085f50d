// Renders the PNG files of assets/images from bell.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

interface IconSpecification {
  fileName: string;
  pixelSize: number;
  /** The diameter of the mark as a fraction of `pixelSize`. */
  markScale: number;
  /** CSS declarations for the square that contains the mark. */
  style?: string;
}

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const GRADIENT_STYLE = 'background: linear-gradient(135deg, #7c3aed, #5b21b6);';
const WHITE_SILHOUETTE_STYLE = 'filter: brightness(0) invert(1);';

const MARK_SCALE = 0.7;
// A launcher shows 72 dp of a 108 dp adaptive layer. The resulting 53 dp mark is inside the 66 dp safe zone.
const ADAPTIVE_MARK_SCALE = 53 / 108;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', pixelSize: 1024, markScale: MARK_SCALE, style: GRADIENT_STYLE },
  { fileName: 'adaptive-icon-background.png', pixelSize: 432, markScale: 0, style: GRADIENT_STYLE },
  { fileName: 'adaptive-icon-foreground.png', pixelSize: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'adaptive-icon-monochrome.png',
    pixelSize: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    style: WHITE_SILHOUETTE_STYLE,
  },
  { fileName: 'notification-icon.png', pixelSize: 96, markScale: 1, style: WHITE_SILHOUETTE_STYLE },
  {
    fileName: 'splash-icon.png',
    pixelSize: 512,
    markScale: MARK_SCALE,
    style: `${GRADIENT_STYLE} border-radius: 26%;`,
  },
];

function buildIconHtml({ markScale, style = '' }: IconSpecification, markSvg: string): string {
  return `
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
      <div style="display: grid; width: ${markScale * 100}%;">${markSvg}</div>
    </div>`;
}

async function generateIcons(): Promise<void> {
  const markSvg = await readFile(path.join(IMAGE_DIRECTORY, 'bell.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.pixelSize, height: icon.pixelSize });
      await page.setContent(buildIconHtml(icon, markSvg));
      await page.screenshot({ path: path.join(IMAGE_DIRECTORY, icon.fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
