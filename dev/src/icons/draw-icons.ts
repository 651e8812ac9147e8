// Draws the icons and splash images of both apps. `npm run icons` rewrites the committed files.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

const CUSTOMER_COLORS = { background: '#B8431F', foreground: '#FBF7F1' };
const PARTNER_COLORS = { background: '#241C17', foreground: '#F08A5D' };

/** A chef's hat with a heart cut out of it, in a 100 × 100 box. White is opaque. */
const MARK_MASK = `
  <g fill="white">
    <circle cx="50" cy="30" r="25"/><circle cx="23" cy="41" r="20"/><circle cx="77" cy="41" r="20"/>
    <path d="M23 41h54v36H23zM23 82h54v7a6 6 0 0 1-6 6H29a6 6 0 0 1-6-6z"/>
  </g>
  <path d="M50 63 37.5 50.5a8.84 8.84 0 1 1 12.5-12.5 8.84 8.84 0 1 1 12.5 12.5z"/>`;

interface IconDesign {
  sizePixels: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  foreground: string;
  background?: string;
}

async function drawIcon(
  outputPath: string,
  { sizePixels, markScale, foreground, background = 'none' }: IconDesign,
): Promise<void> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">
      <mask id="mark"><g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">${MARK_MASK}</g></mask>
      <rect width="100" height="100" fill="${background}"/>
      <rect width="100" height="100" fill="${foreground}" mask="url(#mark)"/>
    </svg>`;
  const absolutePath = path.join(REPOSITORY_DIRECTORY, outputPath);
  await mkdir(path.dirname(absolutePath), { recursive: true });
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(absolutePath);
}

for (const [app, colors] of Object.entries({
  customer: CUSTOMER_COLORS,
  partner: PARTNER_COLORS,
})) {
  const { foreground } = colors;
  await drawIcon(`${app}/assets/icon.png`, { ...colors, sizePixels: 1024, markScale: 0.6 });
  await drawIcon(`${app}/assets/favicon.png`, { ...colors, sizePixels: 48, markScale: 0.76 });
  // Android crops an adaptive icon and a splash image to a central circle.
  await drawIcon(`${app}/assets/mark.png`, { foreground, sizePixels: 1024, markScale: 0.44 });
  await drawIcon(`${app}/assets/notification-icon.png`, {
    foreground: 'white',
    sizePixels: 96,
    markScale: 0.9,
  });
}

for (const sizePixels of [192, 512]) {
  await drawIcon(`customer/public/icon-${sizePixels}.png`, {
    ...CUSTOMER_COLORS,
    sizePixels,
    markScale: 0.56,
  });
}
