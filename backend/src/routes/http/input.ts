import { fileMissing, fileTooLarge } from '@dodam/domain/refusals/account';
import { notFound, Refusal, unreadableRequest } from '@dodam/domain/refusals/common';
import { MAX_UPLOAD_BYTES } from '@dodam/domain/rules/account/uploads';
import { describeIssue } from '@dodam/domain/schemas/issues';
import type { FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

const MAX_ERRORS = 20;

function invalid({ issues }: z.ZodError): Refusal {
  const errors = issues
    .slice(0, MAX_ERRORS)
    .map((issue) => ({ field: issue.path.join('.'), detail: describeIssue(issue) }));
  const [first] = errors;
  if (!first?.field) return unreadableRequest();
  const { field, detail } = first;
  return new Refusal(
    400,
    'invalid_input',
    { en: `${field}: ${detail.en}`, ko: `${field}: ${detail.ko}` },
    { errors },
  );
}

const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/**
 * A missing body counts as an empty one, and a blank query parameter as a missing one.
 * A malformed id names nothing, like any other unknown id.
 */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (data: unknown) => {
    const given = data ?? {};
    const result = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(given) : given, {
      reportInput: true,
    });
    if (result.success) return { value: result.data };
    return { error: httpPart === 'params' ? notFound() : invalid(result.error) };
  };

/** The most memory that this call's file can take. */
export const uploadSize = ({ headers }: FastifyRequest): number =>
  Math.min(Number(headers['content-length']) || Infinity, MAX_UPLOAD_BYTES);

export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    throw (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE'
      ? fileTooLarge(MAX_UPLOAD_BYTES)
      : unreadableRequest();
  }
  throw fileMissing();
}
