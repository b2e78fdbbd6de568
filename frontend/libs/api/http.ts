import { SERVER_TIME_HEADER } from '@dodam/domain/endpoints/system';
import { SECOND } from '@dodam/domain/rules/time';
import { problem } from '@dodam/domain/schemas/common';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { apiAddress } from '@/libs/device/apiAddress';
import { syncClock } from '@/libs/stores/clock';
import { useConnection } from '@/libs/stores/connection';
import { currentLanguage } from '@/libs/stores/settings';
import { ApiError } from './errors';

export type Request = Omit<AxiosRequestConfig, 'headers' | 'signal'> & {
  headers?: Record<string, string>;
  signal: AbortSignal;
};

export const http = axios.create({
  timeout: 15 * SECOND,
  validateStatus: null,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

function readClock({ headers }: AxiosResponse) {
  const time: unknown = headers[SERVER_TIME_HEADER];
  // An answer out of an HTTP cache carries the time at which it was first made.
  const cacheable = /max-age=[1-9]/.test(String(headers['cache-control']));
  if (typeof time === 'string' && !cacheable) syncClock(time);
}

function unanswered(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.code === 'ERR_CANCELED') return new ApiError('signed_out');
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');
  useConnection.setState({ reachable: false });
  return new ApiError('unreachable');
}

/** One exchange with the server: its answer, or an `ApiError`. */
export async function send<Answer>(request: Request): Promise<Answer> {
  const headers = { 'Accept-Language': currentLanguage(), ...request.headers };
  const response = await http
    .request<Answer>({ ...request, baseURL: apiAddress(), headers })
    .catch((error) => {
      throw unanswered(error);
    });
  useConnection.setState({ reachable: true });
  readClock(response);
  if (response.status < 300) return response.data;
  throw new ApiError('server_error', response.status, problem.safeParse(response.data).data);
}
