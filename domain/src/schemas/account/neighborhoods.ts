import { z } from 'zod';
import { optionalText, pageQuery } from '../common';

export const neighborhoodId = z.string().max(20);

export const neighborhood = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string(),
  district: z.string(),
  districtEn: z.string(),
  province: z.string(),
  provinceEn: z.string(),
  adjacentIds: z.array(z.string()),
});
export type Neighborhood = z.input<typeof neighborhood>;

export const neighborhoodQuery = pageQuery.extend({
  q: optionalText(50).optional(),
  ids: z.string().max(200).optional().describe('Comma-separated ids to look up'),
});

export const centre = z.object({ id: z.string(), lat: z.number(), lng: z.number() });
