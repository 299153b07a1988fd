// Draws the icons and the ringback tone in assets/. Run it after changing the logo: npx tsx scripts/drawAssets.ts
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { browserOptions } from '../dev/launcher/browser';
import { LOGO } from '../src/theme/logo';
import { LIGHT } from '../src/theme/palette';
import { sine, wavFile } from './tone';

const ICONS = {
  icon: { size: 1024, margin: 6, ground: LIGHT.accentFill },
  'adaptive-icon': { size: 1024, margin: 30 },
  'splash-icon': { size: 512, margin: 0 },
  'notification-icon': { size: 96, margin: -10 },
};

function drawLogo({ margin, ground = 'transparent' }: { margin: number; ground?: string }) {
  return `<body style="margin: 0; background: ${ground}">
    <svg style="display: block" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">
      <mask id="cut">
        <path d="${LOGO.bubble}" fill="white" />
        <path d="${LOGO.waves}" fill="none" stroke="black" stroke-width="7" stroke-linecap="round" />
      </mask>
      <rect width="100" height="100" fill="white" mask="url(#cut)" />
    </svg>`;
}

async function main() {
  const browser = await chromium.launch(browserOptions());
  for (const [name, icon] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(drawLogo(icon));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !('ground' in icon) });
  }
  await browser.close();
  writeFileSync(
    'assets/ringback.wav',
    wavFile(4, (time) => (time < 1 ? sine(425)(time) : 0)),
  );
}

void main();
