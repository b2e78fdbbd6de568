import { createHash } from 'node:crypto';
import { SECOND } from '@dodam/domain/rules/time';
import { AwsClient } from 'aws4fetch';
import { ServiceDown } from '../../core/errors';
import { callRemote, within } from '../remote';
import type { FileStore } from './port';

export interface Bucket {
  /** The bucket's own address, such as https://files.example.com/dodam. */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

export function s3Files({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3' });

  async function call(method: string, key: string, body?: Buffer) {
    // Signing the content has the store refuse a file that was damaged on the way.
    const headers = {
      'x-amz-content-sha256': createHash('sha256')
        .update(body ?? '')
        .digest('hex'),
    };
    const request = await client.sign(within(url, key), {
      method,
      headers,
      body: body && new Uint8Array(body),
    });
    const answer = await callRemote('The file store', request, { timeout: 30 * SECOND, allow404: !body });
    if (!answer.ok && answer.bytes.includes('NoSuchBucket'))
      throw new ServiceDown('The bucket does not exist');
    return answer.ok ? answer.bytes : undefined;
  }

  return {
    put: async (key, bytes) => void (await call('PUT', key, bytes)),
    get: (key) => call('GET', key),
    remove: async (key) => void (await call('DELETE', key)),
  };
}
