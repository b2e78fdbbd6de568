import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const HOME = {
  recipient: 'Haru mom',
  phone: '010-1234-5678',
  line1: '12 Example-ro',
  line2: '302',
  postcode: '04021',
};

/** Arranges what a test is not about. Each call gives the body, and fails on a refusal. */
export function apiAt(origin: string) {
  async function send(method: string, path: string, body?: unknown, token?: string): Promise<any> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return response.json();
  }

  const verify = (contact: string) => send('POST', '/auth/otp/verify', { contact, code: '000000' });
  const now = async () => new Date((await fetch(`${origin}/health`)).headers.get('x-server-time')!);

  /** Signs in afresh for each call, so that moving the clock never leaves it with a lapsed token. */
  async function signIn(contact = `${randomUUID()}@example.com`) {
    const by = (method: string) => async (path: string, body?: unknown) =>
      send(method, path, body, (await verify(contact)).accessToken);
    const post = by('POST');
    return {
      contact,
      id: (await verify(contact)).user.id as string,
      session: () => verify(contact),
      get: by('GET'),
      post,
      put: by('PUT'),
      patch: by('PATCH'),
      delete: by('DELETE'),
      async upload(purpose: string): Promise<string> {
        const form = new FormData();
        form.append('file', new Blob([(await photo()).buffer]), 'photo.jpg');
        return (await post(`/uploads?purpose=${purpose}`, form)).url;
      },
    };
  }

  return {
    signIn,
    operator: () => signIn('admin@example.com'),
    /** Someone new, with a profile in Mangwon 1-dong and an address. */
    async member(profile = {}, contact?: string) {
      const person = await signIn(contact);
      await person.put('/me/profile', {
        nickname: 'Haru mom',
        stage: 'toddler',
        neighborhoodId: '1144069000',
        acceptTerms: true,
        ...profile,
      });
      return { ...person, addressId: (await person.post('/me/addresses', HOME)).id as string };
    },
    now,
    moveClock: (to: Date | string) => send('POST', '/dev/clock', { now: to }),
    advanceClock: async (ms: number) => send('POST', '/dev/clock', { now: new Date(+(await now()) + ms) }),
  };
}

export type Person = Awaited<ReturnType<ReturnType<typeof apiAt>['signIn']>>;

/** A file for Playwright's file chooser. */
export const photo = async (name = 'photo.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { width: 400, height: 300, channels: 3, background: '#9fd3f0' } })
    .jpeg()
    .toBuffer(),
});
