import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';
import which from 'which';

import { LOOPBACK_HOST } from '@/dev/environment';
import { createTemporaryDirectory, stopServices } from '@/dev/stack/lifecycle';
import { probePort } from '@/dev/stack/ports';
import { startServerProcess } from '@/dev/stack/serverProcess';
import { getDevS3Connection } from '@/dev/stack/settings';

// Each component also listens for gRPC on its port plus 10,000.
const PORTS = { master: 9733, volume: 9734, filer: 9735, s3: 9736 };

/** Starts the `weed` on PATH with one empty bucket, which only `connection` may use. */
export async function startSeaweedfs() {
  if (!which.sync('weed', { nothrow: true })) {
    throw new Error('weed was not found on PATH. Install SeaweedFS.');
  }
  await Promise.all(Object.values(PORTS).map(port => probePort(LOOPBACK_HOST, port)));
  const connection = getDevS3Connection(LOOPBACK_HOST, PORTS.s3);
  const directory = await createTemporaryDirectory();
  const identitiesPath = path.join(directory.path, 'identities.json');
  const identity = {
    name: 'backend',
    credentials: [{ accessKey: connection.accessKeyId, secretKey: connection.secretAccessKey }],
    actions: ['Admin'],
  };
  await writeFile(identitiesPath, JSON.stringify({ identities: [identity] }));

  const client = new AwsClient({ ...connection, service: 's3', retries: 0 });
  async function createBucket() {
    const response = await client.fetch(connection.bucketUrl, { method: 'PUT' }).catch(() => null);
    return response?.ok === true;
  }

  const server = await startServerProcess({
    name: 'seaweedfs',
    command: 'weed',
    args: [
      `-logdir=${directory.path}`,
      'server',
      `-dir=${directory.path}`,
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      ...Object.entries(PORTS).map(([component, port]) => `-${component}.port=${port}`),
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-s3',
      `-s3.config=${identitiesPath}`,
      '-s3.port.iceberg=0',
    ],
    // A clean shutdown takes 30 seconds, and the data is temporary.
    stopSignal: 'SIGKILL',
    isReady: createBucket,
  });
  return { connection, stop: () => stopServices([directory, server]) };
}
