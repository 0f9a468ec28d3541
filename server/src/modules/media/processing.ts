import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../../http/errors.ts';

export const PDF_CONTENT_TYPE = 'application/pdf';

const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_MEGAPIXELS = 64;
const THUMBNAIL_SIZE = 400;

// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);

interface ProcessedFile {
  contentType: string;
  original: Buffer;
  thumbnail?: Buffer;
}

function refuseUnreadableImage(error: Error): never {
  throw new ApiError(400, 'image_unreadable', `file cannot be decoded: ${error.message}`);
}

/** sharp writes no metadata unless asked, which removes the EXIF location. */
async function processImage(content: Buffer, contentType: string): Promise<ProcessedFile> {
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUnreadableImage);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(413, 'image_too_large', `file is ${width} by ${height} pixels`, {
      maxMegapixels: MAX_MEGAPIXELS,
    });
  }
  const original = await image.toBuffer().catch(refuseUnreadableImage);
  const thumbnail = await image
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  return { contentType, original, thumbnail };
}

/** Recognizes `content` by its bytes, whatever name and type the client declared. */
export async function processUpload(content: Buffer): Promise<ProcessedFile> {
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'unknown';
  if (contentType === PDF_CONTENT_TYPE) return { contentType, original: content };
  if (IMAGE_CONTENT_TYPES.includes(contentType)) return processImage(content, contentType);
  throw new ApiError(
    415,
    'unsupported_file_type',
    `file has content type ${contentType}; expected JPEG, PNG, WebP or PDF`,
  );
}
