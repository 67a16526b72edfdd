import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');

type Icon = { fileName: string; sizePixels: number; canvasUnits: number; background?: string; beamColor?: string };

// The logo is 66 by 48 units; `canvasUnits` sets the margin around it.
const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePixels: 1024, canvasUnits: 100, background: '#143A66' },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, canvasUnits: 144 },
  { fileName: 'splash.png', sizePixels: 768, canvasUnits: 104 },
  { fileName: 'notification-icon.png', sizePixels: 96, canvasUnits: 76, beamColor: '#FFFFFF' },
];

for (const { fileName, sizePixels, canvasUnits, background, beamColor = '#F2A33A' } of ICONS) {
  const viewBox = [33 - canvasUnits / 2, 26 - canvasUnits / 2, canvasUnits, canvasUnits].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${viewBox}">
    <path d="M9 37 33 4l24 33M33 4v33" fill="none" stroke="#FFFFFF" stroke-width="5.5" stroke-linejoin="round"/>
    <rect y="36" width="66" height="11" rx="2.5" fill="${beamColor}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
