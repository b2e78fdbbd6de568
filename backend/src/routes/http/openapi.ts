import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { createJsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const transformSchemas = createJsonSchemaTransform({});

// Answers are encoded, so what travels is the input side of their schemas.
const wireForm = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input' });

const fileField = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

export async function serveOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dodam', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { response = {}, ...request } = input.schema ?? {};
      const { schema, url } = transformSchemas({ ...input, schema: request });
      const answers = Object.entries(response as Record<string, z.ZodType>).map(([status, answer]) => [
        status,
        wireForm(answer),
      ]);
      const upload = input.route.config?.endpoint?.upload && {
        consumes: ['multipart/form-data'],
        body: fileField,
      };
      return {
        url,
        schema: {
          ...schema,
          ...upload,
          hide: !input.route.config?.endpoint,
          response: Object.fromEntries(answers),
        },
      };
    },
  });
  server.get('/openapi.json', async () => server.swagger());
}
