import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { TILE_SIZE, type Point } from '../../geo/mercator.ts';

const PIXEL_RATIO = 2;
const IMAGE_SIZE = TILE_SIZE * PIXEL_RATIO;
const LABEL_COLOR = '#3C4043';

export const LAND_COLOR = '#F2F1ED';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  'Inter',
);

/** A transparent canvas whose coordinates run from 0 to TILE_SIZE. */
export function createTileContext(): SKRSContext2D {
  const context = createCanvas(IMAGE_SIZE, IMAGE_SIZE).getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.font = '11px Inter';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  return context;
}

export function traceLines(context: SKRSContext2D, lines: Point[][]): void {
  context.beginPath();
  for (const line of lines) {
    line.forEach(([x, y], index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
  }
}

export function strokePath(context: SKRSContext2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

export function drawLabel(context: SKRSContext2D, text: string, [x, y]: Point, angle = 0): void {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.strokeStyle = LAND_COLOR;
  context.lineWidth = 3;
  context.strokeText(text, 0, 0);
  context.fillStyle = LABEL_COLOR;
  context.fillText(text, 0, 0);
  context.restore();
}

/** A 16-colour palette makes a tile several times smaller than the canvas's own PNG. */
export function encodeTile(context: SKRSContext2D): Promise<Buffer> {
  const { data } = context.getImageData(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  return sharp(data, { raw: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4 } })
    .png({ palette: true, colours: 16, dither: 0, effort: 4 })
    .toBuffer();
}
