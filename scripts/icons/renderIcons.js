const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');
const { drawForeground, drawIcon } = require('./drawIcon');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Nabra/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
// The icon canvas of the system launch screen on Android 12 and later.
const LAUNCH_MARK_SIZE = 288;

const foreground = drawForeground();
const roundedIcon = drawIcon({ cornerRadius: 16 });

const IMAGES = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      svg: roundedIcon,
      size: 48 * scale,
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      svg: foreground,
      size: 108 * scale,
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      svg: foreground,
      size: LAUNCH_MARK_SIZE * scale,
    },
  ]),
  ...IOS_SCALES.map(scale => ({
    outputPath: `${IOS_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    svg: foreground,
    size: LAUNCH_MARK_SIZE * scale,
  })),
  {
    outputPath: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    svg: drawIcon({ cornerRadius: 0 }),
    size: 1024,
    // App Store Connect rejects an icon that has an alpha channel.
    isOpaque: true,
  },
  { outputPath: 'src/assets/appIcon.png', svg: roundedIcon, size: 264 },
  { outputPath: 'dev/public/favicon.png', svg: roundedIcon, size: 64 },
];

async function renderImage({ outputPath, svg, size, isOpaque }) {
  const absolutePath = path.join(PROJECT_ROOT, outputPath);
  const image = sharp(Buffer.from(svg)).resize(size);
  if (isOpaque) {
    image.removeAlpha();
  }
  await fs.mkdir(path.dirname(absolutePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(absolutePath);
}

async function renderIcons() {
  await Promise.all(IMAGES.map(renderImage));
  console.log(`Rendered ${IMAGES.length} images.`);
}

renderIcons();
