import { CONTENT_TYPES, PEN_COLORS, PHOTO_LIMITS } from '../../../src/constants/media';
import type { Drawing, Stroke } from '../../../src/platform/media';

/** Converts any image that the browser decodes to an upright JPEG within `PHOTO_LIMITS`. */
export async function renderJpeg(photo: Blob, strokes: Stroke[] = []): Promise<Blob> {
  const bitmap = await createImageBitmap(photo);
  const { width, height } = bitmap;
  const scale = Math.min(1, PHOTO_LIMITS.maxSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas returned no 2d context');

  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = PEN_COLORS.white;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  context.scale(scale, scale);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const stroke of strokes) {
    context.strokeStyle = stroke.color;
    context.lineWidth = stroke.width;
    context.stroke(new Path2D(stroke.path));
  }
  return canvas.convertToBlob({ type: CONTENT_TYPES.jpeg, quality: PHOTO_LIMITS.quality });
}

export async function exportDrawing({ photoUri, strokes }: Drawing): Promise<string> {
  const photo = await (await fetch(photoUri)).blob();
  return URL.createObjectURL(await renderJpeg(photo, strokes));
}
