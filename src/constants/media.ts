export const MAX_FILE_BYTES = 25 * 1024 * 1024;

/** Photos are reduced on the device, so that they upload on a weak connection. */
export const PHOTO_LIMITS = { maxSide: 2048, quality: 0.8 } as const;

export const CONTENT_TYPES = {
  csv: 'text/csv',
  jpeg: 'image/jpeg',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/** Drawn into the photo, so they do not follow the theme. */
export const PEN_COLORS = { red: '#FF2D2D', yellow: '#FFD60A', white: '#FFFFFF', black: '#111111' };
