import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod/v3';

/** The side of an Android adaptive icon layer, and of the SVG's viewBox. */
export const CANVAS_SIZE = 108;

const pathSchema = z
  .object({
    id: z.string(),
    d: z.string(),
    fill: z.string(),
    stroke: z.string(),
    'stroke-width': z.string(),
  })
  .strict();

// Strict, so that SVG features with no vector drawable conversion are rejected.
const artworkSchema = z
  .object({
    xmlns: z.string(),
    viewBox: z.literal(`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`),
    'stroke-linecap': z.literal('round'),
    'stroke-linejoin': z.literal('round'),
    rect: z.object({ fill: z.string() }),
    path: z.array(pathSchema),
  })
  .strict()
  .transform(svg => ({ backgroundColor: svg.rect.fill, paths: svg.path }));

export type ArtworkPath = z.infer<typeof pathSchema>;
export type Artwork = z.infer<typeof artworkSchema>;

export function parseArtwork(svg: Buffer): Artwork {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return z.object({ svg: artworkSchema }).parse(parser.parse(svg)).svg;
}
