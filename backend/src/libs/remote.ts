import { SECOND } from '@dodam/domain/rules/time';
import type { z } from 'zod';
import { ServiceDown } from '../core/errors';

export const PATIENCE = 10 * SECOND;

/** An error's code, such as ECONNREFUSED. Its message may quote a contact or a URL's secret. */
export function faultCode(error: unknown): string {
  const { name, code, cause } = error as Error & { code?: unknown };
  return typeof code === 'string' ? code : cause instanceof Error ? faultCode(cause) : name;
}

export const within = (base: string, path: string): string => `${base.replace(/\/$/, '')}/${path}`;

/** One call to a server that the operator chose, answer included, within a time limit. */
export async function callRemote(
  party: string,
  url: string | Request,
  { timeout = PATIENCE, allow404, ...init }: RequestInit & { timeout?: number; allow404?: boolean } = {},
) {
  let answer;
  try {
    const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(timeout) });
    const { ok, status, headers } = response;
    answer = { ok, status, headers, bytes: Buffer.from(await response.arrayBuffer()) };
  } catch (error) {
    throw new ServiceDown(`${party} did not answer (${faultCode(error)})`);
  }
  if (answer.ok || (allow404 && answer.status === 404)) return answer;
  throw new ServiceDown(`${party} answered ${answer.status}`);
}

export function readAnswer<Shape extends z.ZodType>(party: string, shape: Shape, bytes: Buffer) {
  try {
    return shape.parse(JSON.parse(bytes.toString()));
  } catch {
    throw new ServiceDown(`${party} gave an answer outside its contract`);
  }
}

export const isLoopback = (url: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
