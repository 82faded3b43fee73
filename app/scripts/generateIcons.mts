// Draws every launcher icon, splash and alert icon from assets/mark.svg.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { APP_DIR, APPS, type App } from './apps.mts';

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
const MARK_INK = '#FFFFFF';

const mark = await readFile(join(APP_DIR, 'assets/mark.svg'), 'utf8');

interface Picture {
  sizePx: number;
  /** The mark's share of the width. */
  markPercent: number;
  ink: string;
  ground?: readonly [string, string];
  cornerPercent?: number;
}

function draw(picture: Picture): Sharp {
  const { sizePx, markPercent, ink, ground, cornerPercent = 0 } = picture;
  const margin = (100 - markPercent) / 2;
  const place = `x="${margin}" y="${margin}" width="${markPercent}" height="${markPercent}"`;
  const backdrop = ground
    ? `<linearGradient id="ground" x2="1" y2="1">
         <stop stop-color="${ground[0]}"/><stop offset="1" stop-color="${ground[1]}"/>
       </linearGradient>
       <rect width="100" height="100" rx="${cornerPercent}" fill="url(#ground)"/>`
    : '';
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">
      ${backdrop}
      ${mark.replace('<svg', `<svg ${place}`).replaceAll(MARK_INK, ink)}
    </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function save(path: string, content: Sharp | string): Promise<void> {
  const file = join(APP_DIR, path);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}

function saveContents(folder: string, contents: object): Promise<void> {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  return save(`${folder}/Contents.json`, `${json}\n`);
}

async function drawForAndroid({ flavour, ink, ground }: App): Promise<void> {
  const res = `android/app/src/${flavour}/res`;
  await save(
    `${res}/values/colors.xml`,
    `<resources>
    <color name="brand_start">${ground[0]}</color>
    <color name="brand_end">${ground[1]}</color>
</resources>\n`,
  );
  // The adaptive icon and the splash both show only the middle two thirds of it.
  await save(
    `${res}/drawable-xxxhdpi/mark.png`,
    draw({ sizePx: 864, markPercent: 46, ink }),
  );
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const sizePx = 48 * scale;
    await save(
      `${res}/mipmap-${density}/ic_launcher.png`,
      draw({ sizePx, markPercent: 68, ink, ground, cornerPercent: 22 }),
    );
  }
}

async function drawForIos({ target, ink, ground }: App): Promise<void> {
  const catalogue = `ios/${target}/Images.xcassets`;
  const idiom = 'universal';
  await saveContents(catalogue, {});

  // The App Store refuses an icon with an alpha channel.
  await save(
    `${catalogue}/AppIcon.appiconset/icon.png`,
    draw({ sizePx: 1024, markPercent: 68, ink, ground }).removeAlpha(),
  );
  await saveContents(`${catalogue}/AppIcon.appiconset`, {
    images: [
      { filename: 'icon.png', idiom, platform: 'ios', size: '1024x1024' },
    ],
  });

  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `mark@${scale}x.png`;
    images.push({ filename, idiom, scale: `${scale}x` });
    await save(
      `${catalogue}/Mark.imageset/${filename}`,
      draw({ sizePx: 100 * scale, markPercent: 100, ink }),
    );
  }
  await saveContents(`${catalogue}/Mark.imageset`, { images });

  const [red, green, blue] = [1, 3, 5].map(
    at => `0x${ground[0].slice(at, at + 2)}`,
  );
  const components = { red, green, blue, alpha: '1.000' };
  await saveContents(`${catalogue}/Splash.colorset`, {
    colors: [{ idiom, color: { 'color-space': 'srgb', components } }],
  });
}

for (const app of APPS) {
  await drawForAndroid(app);
  await drawForIos(app);
}
for (const [density, scale] of Object.entries(DENSITIES)) {
  await save(
    `android/app/src/main/res/drawable-${density}/ic_alert.png`,
    draw({ sizePx: 24 * scale, markPercent: 92, ink: MARK_INK }),
  );
}
