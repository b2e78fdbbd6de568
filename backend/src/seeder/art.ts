import { packagePath } from '../core/paths';

const GROUNDS: Record<string, string> = {
  sky: '#E5F4FF',
  butter: '#FFF3D6',
  mint: '#E6F7EC',
  blush: '#FFEEF2',
  lilac: '#F1ECFF',
};

const ART_SIZE = 400;
const MARGIN = 160;

/** `art` is `picture:ground`. */
export async function draw(art: string): Promise<Buffer> {
  const [name, ground = ''] = art.split(':');
  const background = GROUNDS[ground];
  const { default: sharp } = await import('sharp');
  return sharp(packagePath(`backend/assets/sample-art/${name}.svg`))
    .resize(ART_SIZE)
    .flatten({ background })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
