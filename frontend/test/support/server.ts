import { refreshTokens, requestCode, signOut, verifyCode } from '@dodam/domain/endpoints/account/auth';
import { countUnread, listInbox } from '@dodam/domain/endpoints/account/inbox';
import { getMe, listNeighborhoods, saveProfile } from '@dodam/domain/endpoints/account/profile';
import { fillPath, type Endpoint } from '@dodam/domain/endpoints/endpoint';
import { getHealth, getServiceInfo, SERVER_TIME_HEADER } from '@dodam/domain/endpoints/system';
import { codeIncorrect } from '@dodam/domain/refusals/account';
import { notFound, Refusal, signInNeeded } from '@dodam/domain/refusals/common';
import { MINUTE } from '@dodam/domain/rules/time';
import { AxiosError } from 'axios';
import { device } from './device';

export const mangwon = {
  id: '1144069000',
  name: '망원1동',
  nameEn: 'Mangwon 1-dong',
  district: '마포구',
  districtEn: 'Mapo-gu',
  province: '서울특별시',
  provinceEn: 'Seoul',
  adjacentIds: [],
};

export const parent = {
  id: 'parent',
  authId: 'haru@example.com',
  nickname: "Haru's mom",
  role: 'parent',
  stage: 'toddler',
  neighborhoodId: mangwon.id,
  neighborhood: mangwon,
};

export const pageOf = (items: unknown[]) => ({ items, nextCursor: null });

type Handler = (request: { body: any; query: any }) => unknown;
const handlers = new Map<Endpoint, Handler>();

/** An in-memory stand-in for the API. A handler returns its answer, or throws a domain refusal. */
export const server = {
  user: parent as any,
  /** The server's clock less the phone's. */
  clockOffset: 0,
  /** Only the access token of this generation is accepted. */
  generation: 0,
  loseNextReplyOf: undefined as Endpoint | undefined,
  calls: [] as { endpoint?: Endpoint; headers: any; body: any }[],
  on: (endpoint: Endpoint, handler: Handler) => void handlers.set(endpoint, handler),
  callsTo: (endpoint: Endpoint) => server.calls.filter((call) => call.endpoint === endpoint),
  signIn(lifetime = 15 * MINUTE) {
    const exp = (Date.now() + server.clockOffset + lifetime) / 1000;
    const claims = Buffer.from(JSON.stringify({ exp })).toString('base64url');
    return { accessToken: `test.${claims}.${server.generation}`, refreshToken: 'refresh', user: server.user };
  },
};

export function resetServer() {
  Object.assign(server, {
    user: parent,
    clockOffset: 0,
    generation: 0,
    loseNextReplyOf: undefined,
    calls: [],
  });
  handlers.clear();
  for (const endpoint of [requestCode, signOut, getHealth]) server.on(endpoint, () => ({ ok: true }));
  server.on(verifyCode, ({ body }) => {
    if (body.code !== '000000') throw codeIncorrect();
    return server.signIn();
  });
  server.on(refreshTokens, () => server.signIn());
  server.on(getServiceInfo, () => ({ demo: null }));
  server.on(getMe, () => server.user);
  server.on(saveProfile, ({ body }) => (server.user = { ...server.user, ...body, neighborhood: mangwon }));
  server.on(listNeighborhoods, () => pageOf([mangwon]));
  server.on(listInbox, () => pageOf([]));
  server.on(countUnread, () => ({ unread: 0 }));
}

/** Takes the place of axios's transport, so the real client runs above it. */
export async function adapter(config: any) {
  const unreachable = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  if (!device.connected) throw unreachable;
  const [endpoint, handler] =
    [...handlers].findLast(
      ([{ method, path }]) =>
        method === config.method.toUpperCase() &&
        RegExp(`^${fillPath(path, () => '[^/]+')}$`).test(config.url),
    ) ?? [];
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  server.calls.push({ endpoint, headers: config.headers, body });
  const headers = { [SERVER_TIME_HEADER]: new Date(Date.now() + server.clockOffset).toISOString() };
  try {
    if (!endpoint || !handler) throw notFound();
    if (endpoint.access !== 'guest' && !config.headers.Authorization?.endsWith(`.${server.generation}`))
      throw signInNeeded();
    const data = await handler({ body, query: config.params });
    if (server.loseNextReplyOf !== endpoint) return { status: 200, headers, data };
    server.loseNextReplyOf = undefined;
    throw unreachable;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, sentence, extra } = error;
    const errors = extra.errors?.map((entry) => ({ ...entry, detail: entry.detail.en }));
    return { status, headers, data: { ...extra, title: code, status, code, detail: sentence.en, errors } };
  }
}
