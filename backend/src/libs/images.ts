import { fileUnreadable, pictureTooLarge } from '@dodam/domain/refusals/account';
import { FULL_WIDTH, MAX_PICTURE_PIXELS } from '@dodam/domain/rules/account/uploads';
import { fileTypeFromBuffer } from 'file-type';

export const WEBP = 'image/webp';
const PDF = 'application/pdf';
// sharp would also take SVG, which can hold scripts.
const PICTURES = new Set(['image/jpeg', 'image/png', WEBP]);

// Most pictures are read a strip at a time, but an interlaced one is held whole, at up to 8 bytes a pixel.
const MAX_INTERLACED_PIXELS = 16_000_000;
const MAX_SIDE = 30_000;
/** Pictures above this take turns, so that their memory never adds up. */
const LARGE_PIXELS = 4_000_000;
let turn: Promise<unknown> = Promise.resolve();

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = turn.then(work);
  turn = result.catch(() => undefined);
  return result;
}

// sharp is large, and many processes never see an upload.
async function open(bytes: Buffer) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: false });
}

/** Upright, without metadata, and no wider than `width`. */
export async function toWebp(bytes: Buffer, width: number): Promise<Buffer> {
  return (await open(bytes))
    .rotate()
    .resize({ width, height: width * 4, fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}

/** Judges a file by its content, and gives the form in which it is stored. */
export async function acceptFile(
  bytes: Buffer,
  pdfAllowed: boolean,
): Promise<{ bytes: Buffer; type: string }> {
  const unreadable = () => {
    throw fileUnreadable(pdfAllowed);
  };
  const type = (await fileTypeFromBuffer(bytes).catch(unreadable))?.mime ?? '';
  if (pdfAllowed && type === PDF) return { bytes, type };
  if (!PICTURES.has(type)) unreadable();
  const { width, height, isProgressive } = await (await open(bytes)).metadata().catch(unreadable);
  const most = isProgressive ? MAX_INTERLACED_PIXELS : MAX_PICTURE_PIXELS;
  if (width * height > most || Math.max(width, height) > MAX_SIDE) throw pictureTooLarge(most);
  const convert = () => toWebp(bytes, FULL_WIDTH).catch(unreadable);
  return { bytes: await (width * height > LARGE_PIXELS ? inTurn(convert) : convert()), type: WEBP };
}
