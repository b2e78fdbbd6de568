import { randomBytes } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findSeaweed, HOW_TO_INSTALL, startSeaweed } from '../../../scripts/seaweedfs.mjs';
import { s3Files } from '../../src/libs/files/s3';
import { startApp } from '../support/app';
import { until } from './support/loopback';

const weed = findSeaweed();
if (!weed && process.env.CI) throw new Error(HOW_TO_INSTALL);
if (!weed) console.warn(HOW_TO_INSTALL);

describe.skipIf(!weed)('files in SeaweedFS', () => {
  const credentials = { accessKeyId: 'dodam', secretAccessKey: 'a-secret-for-tests', region: 'us-east-1' };
  let store, bucket;
  beforeAll(async () => {
    store = await startSeaweed(weed, credentials);
    bucket = { ...credentials, url: `${store.url}/dodam` };
    const admin = new AwsClient({ ...credentials, service: 's3', retries: 0 });
    await until('SeaweedFS', async () => {
      await admin.fetch(bucket.url, { method: 'PUT' }).catch(() => undefined);
      return s3Files(bucket)
        .put('ready', Buffer.from('yes'))
        .then(
          () => true,
          () => false,
        );
    });
  });
  afterAll(() => store?.remove());

  test('stores, replaces and removes', async () => {
    const files = s3Files(bucket);
    const large = randomBytes(10 * 1024 * 1024);
    await files.put('a-1.400', Buffer.from('first'));
    await files.put('a-1.400', large);
    expect((await files.get('a-1.400'))!.equals(large)).toBe(true);
    await files.remove('a-1.400');
    await files.remove('a-1.400');
    expect(await files.get('a-1.400')).toBeUndefined();
  });

  test('a wrong secret or bucket is an error, and never a missing file', async () => {
    await expect(s3Files({ ...bucket, secretAccessKey: 'wrong' }).get('ready')).rejects.toThrow(
      'answered 403',
    );
    await expect(s3Files({ ...bucket, url: `${store.url}/other` }).get('ready')).rejects.toThrow('bucket');
  });

  test('an ID document rests there encrypted, and opens for its owner', async () => {
    const app = await startApp({ ports: { files: s3Files(bucket) } });
    const member = await app.member();
    const url = await member.upload('id_document', Buffer.from('%PDF-1.4 resident card'));
    expect((await member.get(url)).bytes.toString()).toBe('%PDF-1.4 resident card');
    expect((await s3Files(bucket).get(url.split('/').at(-1)!))!.includes('resident')).toBe(false);
    await app.close();
  });
});
