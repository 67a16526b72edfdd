import sharp from 'sharp';

// Each scene is drawn on a 200 by 140 canvas.
const LIT_WINDOW = '#F6CE8B';
const DARK_WINDOW = '#2B3A4C';

function drawRectangle(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

function drawSeries(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawBackdrop(skyColor: string, groundColor: string, horizonY: number): string {
  return drawRectangle(0, 0, 200, 140, skyColor) + drawRectangle(0, horizonY, 200, 140, groundColor);
}

const SCENES = {
  house: [
    drawBackdrop('#CFE1EE', '#8EA589', 115),
    '<circle cx="165" cy="26" r="14" fill="#FBEBC8"/>',
    drawRectangle(50, 42, 118, 39, '#B9814D'),
    drawSeries(23, (index) => drawRectangle(54 + index * 5, 43, 1, 38, '#8F5F33')),
    drawRectangle(46, 39, 126, 4, '#F7F4EE'),
    drawRectangle(118, 51, 42, 20, DARK_WINDOW),
    drawRectangle(25, 80, 114, 35, DARK_WINDOW),
    drawSeries(6, (index) => drawRectangle(28 + index * 18.4, 84, 16, 31, LIT_WINDOW)),
  ],
  library: [
    drawBackdrop('#E3E8EC', '#B8BFC6', 136),
    drawRectangle(30, 15, 140, 121, '#B0583F'),
    drawRectangle(26, 11, 148, 5, '#8B4332'),
    drawSeries(15, (index) => {
      const [x, y] = [40 + (index % 5) * 25.5, 57 + Math.floor(index / 5) * 37];
      return `<path d="M${x} ${y}v-20a9 9 0 0 1 18 0v20z" fill="${index % 4 === 0 ? LIT_WINDOW : DARK_WINDOW}"/>`;
    }),
  ],
  tower: [
    drawBackdrop('#27446B', '#14233A', 138),
    drawRectangle(25, 70, 40, 70, '#1B3050'),
    drawRectangle(140, 50, 40, 90, '#1B3050'),
    drawRectangle(70, 10, 63, 130, '#101E33'),
    drawSeries(48, (index) => {
      const fill = index % 5 === 0 || index % 7 === 3 ? LIT_WINDOW : '#3D6598';
      return drawRectangle(75 + (index % 4) * 14, 16 + Math.floor(index / 4) * 10.5, 11, 7, fill);
    }),
  ],
  bridge: [
    drawBackdrop('#F3D9C0', '#557C9B', 104),
    drawSeries(
      13,
      (index) => `<path d="M80 ${14 + Math.abs(index - 5)}L${8 + index * 15} 90" stroke="#FFF" stroke-width=".7"/>`,
    ),
    '<path d="M78.500 8h3l3 104h-9z" fill="#FAF7F0"/>',
    drawRectangle(0, 88, 200, 5, '#24364D'),
  ],
  school: [
    drawBackdrop('#DCEBE4', '#7FA37F', 112),
    drawSeries(
      4,
      (index) => `<path d="M${20 + index * 36} 112V66l36-22v68z" fill="${index % 2 ? '#D9B382' : '#C99A62'}"/>`,
    ),
    drawSeries(8, (index) => drawRectangle(25 + index * 17.5, 82, 12, 22, index === 3 ? LIT_WINDOW : DARK_WINDOW)),
    drawRectangle(180, 88, 3, 26, '#6B4F35'),
    '<circle cx="181.500" cy="80" r="14" fill="#4F7F5E"/>',
  ],
  frame: [
    drawBackdrop('#D6E4F2', '#A89B88', 122),
    drawSeries(5, (index) => drawRectangle(24 + index * 26, 50, 3, 72, '#8B4332')),
    drawSeries(3, (index) => drawRectangle(22, 50 + index * 24, 111, 3.5, '#B0583F')),
    drawRectangle(160, 14, 5, 108, '#F2A33A'),
    drawRectangle(70, 18, 118, 4, '#F2A33A'),
    drawRectangle(174, 22, 12, 8, DARK_WINDOW),
    drawRectangle(88, 22, 0.8, 14, DARK_WINDOW),
    drawRectangle(72, 36, 33, 3.5, '#B0583F'),
  ],
};

export type SceneName = keyof typeof SCENES;

/** Returns a JPEG of the scene, or with `isCloseUp` of its middle part. */
export function renderIllustration(sceneName: SceneName, isCloseUp = false): Promise<Buffer> {
  const viewBox = isCloseUp ? '45 35 110 77' : '0 0 200 140';
  // A wider photo would need a third variant, whose encoding is the slowest part of seeding.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="896" viewBox="${viewBox}">${SCENES[sceneName].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

export function renderLogo(color: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 48 48">
    <rect width="48" height="48" rx="7" fill="${color}"/>
    <path d="M12 35V22l12-10 12 10v13H26v-9h-4v9z" fill="none" stroke="#FFF" stroke-width="3" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
