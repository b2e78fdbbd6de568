import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** The first key is used for everything new; the others still open what they made. */
export type Keyring = readonly [Key, ...Key[]];

export interface Key {
  /** Letters and digits. */
  id: string;
  secret: string;
  /** It only recognises the hashes that it made: it opens nothing, and its tokens are refused. */
  retired?: boolean;
}

/** Each use has its own key, derived from the one secret. */
export const deriveKey = ({ secret }: Pick<Key, 'secret'>, use: string): Buffer =>
  Buffer.from(hkdfSync('sha256', secret, '', use, 32));

/** The id follows from the secret, so a mistyped key is known for a different one. */
export const keyFrom = (secret: string): Key => ({
  id: deriveKey({ secret }, 'id').toString('hex', 0, 4),
  secret,
});

export const newKey = (): Key => keyFrom(randomBytes(32).toString('base64url'));

export const activeKeys = (keyring: Keyring): Key[] => keyring.filter((key) => !key.retired);

export const keyIdOf = (sealed: Buffer): string => sealed.toString('latin1', 0, sealed.indexOf('.'));

const IV_BYTES = 12;
const TAG_BYTES = 16;

export function createCipher(keyring: Keyring) {
  const [current] = keyring;
  const keys = new Map(activeKeys(keyring).map((key) => [key.id, deriveKey(key, 'encryption')]));
  const hashKeys = keyring.map((key) => deriveKey(key, 'hashing'));
  const currentHashKey = deriveKey(current, 'hashing');
  const hash = (key: Buffer, text: string) => createHmac('sha256', key).update(text).digest('base64url');

  function keyFor(id: string): Buffer {
    const key = keys.get(id);
    if (!key) throw new Error(`The key ${id} is not in the keyring`);
    return key;
  }

  /** `keyId.` and then the IV, the AES-GCM ciphertext and its tag. */
  function encrypt(plain: Buffer): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', keyFor(current.id), iv);
    return Buffer.concat([
      Buffer.from(`${current.id}.`),
      iv,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  function decrypt(sealed: Buffer): Buffer {
    const start = sealed.indexOf('.') + 1;
    const key = keyFor(keyIdOf(sealed));
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(start, start + IV_BYTES));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(sealed.subarray(start + IV_BYTES, -TAG_BYTES)), decipher.final()]);
  }

  return {
    encrypt,
    decrypt,
    /** Any JSON value, as text for a `sealed` column. */
    seal<Value>(value: Value): Sealed<Value> {
      const body = encrypt(Buffer.from(JSON.stringify(value))).subarray(current.id.length + 1);
      return `${current.id}.${body.toString('base64url')}`;
    },
    open<Value>(sealed: Sealed<Value>): Value {
      const start = sealed.indexOf('.') + 1;
      const bytes = Buffer.concat([
        Buffer.from(sealed.slice(0, start)),
        Buffer.from(sealed.slice(start), 'base64url'),
      ]);
      return JSON.parse(decrypt(bytes).toString()) as Value;
    },
    /** A keyed hash to store. */
    digest: (text: string): string => hash(currentHashKey, text),
    /** Its form under every key, to look it up. */
    digests: (text: string): string[] => hashKeys.map((key) => hash(key, text)),
  };
}

export type Sealed<Value> = string & { readonly holds?: Value };
export type Cipher = ReturnType<typeof createCipher>;
