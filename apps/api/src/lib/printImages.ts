import sharp from 'sharp';

const FRAME_ASPECT_RATIO = 3 / 2;
// Within this range, which includes 4:3 and 16:9, filling the frame crops at most a sixth of the photo.
const MIN_CROPPED_ASPECT_RATIO = 1.25;
const MAX_CROPPED_ASPECT_RATIO = 1.8;
const FRAME_BACKGROUND = '#F4F6FA';
const JPEG_QUALITY = 70;
const LOGO_SIDE_PIXELS = 256;

export function buildDataUrl(contentType: string, content: Buffer): string {
  return `data:${contentType};base64,${content.toString('base64')}`;
}

/**
 * Returns a data URL of the photo in a 3:2 frame. A portrait or a panorama is padded instead of cropped.
 * A PDF stores a JPEG as it is, whereas it stores any other format losslessly at several times the size.
 */
export async function encodePrintPhoto(photo: Buffer, frameWidth: number): Promise<string> {
  const image = sharp(photo);
  const { width, height } = await image.metadata();
  const aspectRatio = width / height;
  const isCropped = aspectRatio >= MIN_CROPPED_ASPECT_RATIO && aspectRatio <= MAX_CROPPED_ASPECT_RATIO;
  const jpeg = await image
    .resize({
      width: frameWidth,
      height: Math.round(frameWidth / FRAME_ASPECT_RATIO),
      fit: isCropped ? 'cover' : 'contain',
      background: FRAME_BACKGROUND,
    })
    .flatten({ background: FRAME_BACKGROUND })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return buildDataUrl('image/jpeg', jpeg);
}

/** Returns a data URL of the logo with its transparency. */
export async function encodePrintLogo(logo: Buffer): Promise<string> {
  const png = await sharp(logo).resize(LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS, { fit: 'inside' }).png().toBuffer();
  return buildDataUrl('image/png', png);
}
