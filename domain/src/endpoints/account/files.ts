import { z } from 'zod';
import { uploadPurposes } from '../../rules/account/uploads';
import { endpoint } from '../endpoint';

const pictureQuery = z.object({
  w: z.coerce.number<number>().int().min(1).optional().describe('The width wanted, in pixels'),
});

export const uploadFile = endpoint({
  method: 'POST',
  path: '/uploads',
  summary: 'Upload a picture or a document',
  access: 'member',
  query: z.object({ purpose: z.enum(uploadPurposes) }),
  upload: true,
  answer: z.object({ url: z.string() }),
});

export const getPicture = endpoint({
  method: 'GET',
  path: '/pictures/{id}',
  summary: 'A product picture',
  access: 'guest',
  query: pictureQuery,
});

export const getFile = endpoint({
  method: 'GET',
  path: '/files/{id}',
  summary: 'A private file, for those who may see its record',
  access: 'member',
  query: pictureQuery,
});
