import sharp from 'sharp';

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: '#ff9aa2' } })
    .jpeg()
    .toBuffer();

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
type Calls<Result> = Record<
  (typeof METHODS)[number],
  (url: string, body?: unknown, headers?: object) => Promise<Result>
>;

export interface Answer {
  status: number;
  body: any;
  headers: Record<string, any>;
  bytes: Buffer;
}

export function fileForm(bytes: Uint8Array, name = 'file.jpg'): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** `client.post(…)` gives the whole answer; `client.ok.post(…)` gives the body, and fails on a refusal. */
export function createClient(server, token: () => string | undefined) {
  async function send(method, url, payload, headers): Promise<Answer> {
    const bearer = token();
    const response = await server.inject({
      method,
      url,
      payload,
      headers: { ...(bearer && { authorization: `Bearer ${bearer}` }), ...headers },
    });
    const json = /json/.test(response.headers['content-type'] ?? '');
    return {
      status: response.statusCode,
      body: json ? response.json() : undefined,
      headers: response.headers,
      bytes: response.rawPayload,
    };
  }

  async function sendOk(method, url, payload, headers) {
    const { status, body } = await send(method, url, payload, headers);
    if (status >= 300) throw new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const calls = (through) =>
    Object.fromEntries(
      METHODS.map((method) => [method, (url, body, headers) => through(method, url, body, headers)]),
    );
  const ok = calls(sendOk) as Calls<any>;
  return {
    ...(calls(send) as Calls<Answer>),
    ok,
    /** Gives the file's URL. */
    upload: async (purpose: string, bytes?: Uint8Array): Promise<string> =>
      (await ok.post(`/uploads?purpose=${purpose}`, fileForm(bytes ?? (await picture())))).url,
  };
}
