import sharp from 'sharp';

import { CANVAS_SIZE } from './artwork';

/** The central square of the canvas that a launcher's mask shows. */
const VISIBLE_SIZE = 72;
const PIXELS_PER_UNIT = 32;
const SVG_BASE_DPI = 72;

/** Renders the visible square with no alpha channel, as the App Store requires. */
export function renderSquareIcon(svg: Buffer, sizePx: number): Promise<Buffer> {
  const marginPx = ((CANVAS_SIZE - VISIBLE_SIZE) / 2) * PIXELS_PER_UNIT;
  const visiblePx = VISIBLE_SIZE * PIXELS_PER_UNIT;
  return sharp(svg, { density: SVG_BASE_DPI * PIXELS_PER_UNIT })
    .extract({
      left: marginPx,
      top: marginPx,
      width: visiblePx,
      height: visiblePx,
    })
    .resize(sizePx)
    .removeAlpha()
    .png()
    .toBuffer();
}

/** Renders a launcher icon for Android 7: a 44 dp circle in a 48 dp square. */
export async function renderRoundIcon(
  svg: Buffer,
  sizePx: number,
): Promise<Buffer> {
  const mask = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 48 48">
      <circle cx="24" cy="24" r="22"/>
    </svg>`,
  );
  return sharp(await renderSquareIcon(svg, sizePx))
    .composite([{ input: mask, blend: 'dest-in' }])
    .png()
    .toBuffer();
}
