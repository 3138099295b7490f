/** Writes the icons, launch logos and launch colors of both phone projects. */
import { chromium, type Page } from '@playwright/test';
import { darkColors, lightColors, type Colors } from '@yearpost/theme';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { requireChromium } from '../scripts/prerequisites';

const APP_DIRECTORY = path.resolve(__dirname, '../apps/mobile');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Yearpost/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

/** Every SVG uses the canvas of Android's adaptive icons, of which a launcher shows the center. */
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const LAUNCH_LOGO_SIZE = 144;

type Layer = 'background' | 'foreground' | 'monochrome';

/** Lengths are in density-independent pixels. */
interface ImageSpec {
  layers: Layer[];
  size: number;
  /** The side of the centered square that the visible part of the canvas fills. */
  contentSize: number;
  /** Crops the image to that square, with this corner radius. */
  cornerRadius?: number;
}

const ICON_LAYERS: Layer[] = ['background', 'foreground'];
const ADAPTIVE_LAYER = { size: CANVAS_SIZE, contentSize: VISIBLE_SIZE };
const LAUNCH_LOGO = {
  layers: ICON_LAYERS,
  contentSize: LAUNCH_LOGO_SIZE,
  cornerRadius: LAUNCH_LOGO_SIZE / 2,
};

/** Keyed by `<resource type>/<resource name>`. */
const ANDROID_IMAGES: Record<string, ImageSpec> = {
  'mipmap/ic_launcher': { layers: ICON_LAYERS, size: 48, contentSize: 44, cornerRadius: 10 },
  'mipmap/ic_launcher_background': { ...ADAPTIVE_LAYER, layers: ['background'] },
  'mipmap/ic_launcher_foreground': { ...ADAPTIVE_LAYER, layers: ['foreground'] },
  'mipmap/ic_launcher_monochrome': { ...ADAPTIVE_LAYER, layers: ['monochrome'] },
  // The splash screen API takes a 288 dp image and shows its central 192 dp.
  'drawable/launch_logo': { ...LAUNCH_LOGO, size: 288 },
};

function writeAsset(relativePath: string, content: string | Buffer): void {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}

/** Returns a PNG. Chromium omits the alpha channel of an opaque image, as the App Store requires. */
async function renderImage(page: Page, spec: ImageSpec, scale: number): Promise<Buffer> {
  const { layers, size, contentSize, cornerRadius } = spec;
  const canvasSize = (contentSize * CANVAS_SIZE) / VISIBLE_SIZE;
  const clipPath =
    cornerRadius === undefined
      ? 'none'
      : `inset(${((size - contentSize) / 2) * scale}px round ${cornerRadius * scale}px)`;
  const sources = layers.map((layer) =>
    readFileSync(path.join(__dirname, `icon-${layer}.svg`), 'utf8'),
  );
  await page.setViewportSize({ width: size * scale, height: size * scale });
  await page.setContent(`
    <style>
      main { position: fixed; inset: 0; clip-path: ${clipPath} }
      svg { position: absolute; top: 50%; left: 50%; translate: -50% -50%; width: ${canvasSize * scale}px }
    </style>
    <main>${sources.join('')}</main>`);
  return page.screenshot({ omitBackground: true });
}

function formatAndroidColors(colors: Colors): string {
  return `<!-- Generated from packages/theme by "npm run generate:brand". -->
<resources>
    <color name="app_background">${colors.background}</color>
    <color name="app_primary">${colors.primary}</color>
</resources>
`;
}

async function writeAndroidAssets(page: Page): Promise<void> {
  for (const [resource, spec] of Object.entries(ANDROID_IMAGES)) {
    const [type, name] = resource.split('/');
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      const image = await renderImage(page, spec, scale);
      writeAsset(`${ANDROID_RESOURCES}/${type}-${density}/${name}.png`, image);
    }
  }
  writeAsset(`${ANDROID_RESOURCES}/values/colors.xml`, formatAndroidColors(lightColors));
  writeAsset(`${ANDROID_RESOURCES}/values-night/colors.xml`, formatAndroidColors(darkColors));
}

function writeCatalogEntry(name: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeAsset(`${IOS_ASSETS}/${name}/Contents.json`, `${json}\n`);
}

function toCatalogColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hexColor.slice(index, index + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function writeIosAssets(page: Page): Promise<void> {
  // Xcode derives every other icon size from this one.
  const icon = await renderImage(page, { layers: ICON_LAYERS, size: 1024, contentSize: 1024 }, 1);
  writeAsset(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, icon);
  writeCatalogEntry('AppIcon.appiconset', {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });

  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `logo@${scale}x.png`;
    const logo = await renderImage(page, { ...LAUNCH_LOGO, size: LAUNCH_LOGO_SIZE }, scale);
    writeAsset(`${IOS_ASSETS}/LaunchLogo.imageset/${filename}`, logo);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogEntry('LaunchLogo.imageset', { images });

  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeCatalogEntry('LaunchBackground.colorset', {
    colors: [
      toCatalogColor(lightColors.background),
      { ...toCatalogColor(darkColors.background), appearances },
    ],
  });
}

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: requireChromium() });
  try {
    const page = await browser.newPage();
    await writeAndroidAssets(page);
    await writeIosAssets(page);
  } finally {
    await browser.close();
  }
}

void renderAssets();
