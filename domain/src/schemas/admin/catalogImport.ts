import { z } from 'zod';

const previewedProduct = z.object({
  row: z.number(),
  sku: z.string(),
  title: z.string(),
  category: z.string(),
  price: z.number(),
  stock: z.number().describe('As in the sheet, over all options. It is applied only to what is new'),
  options: z.array(z.string()),
  isNew: z.boolean(),
});

export const importResult = z.object({
  created: z.number(),
  updated: z.number(),
  preview: z.array(previewedProduct).describe('The first 50 products'),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.input<typeof importResult>;
