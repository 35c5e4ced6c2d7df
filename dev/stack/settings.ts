import { z } from 'zod';

import type { S3Connection } from '@/functions/objectStore/s3Client';
import { parseSettings } from '@/functions/settings';

import { DEV_BUCKET_NAME, LOOPBACK_HOST } from '../environment';

/** Each command has its own default, so that all three can run at once. */
export const DEFAULT_PORT_OFFSETS = { dev: 0, test: 10, benchmark: 20 };

const MAX_PORT_OFFSET = 50_000;

const devSettingsSchema = z.object({
  PORT_OFFSET: z.coerce
    .number(`must be an integer from 0 to ${MAX_PORT_OFFSET}`)
    .int()
    .min(0)
    .max(MAX_PORT_OFFSET)
    .optional(),
  DEV_HOST: z
    .ipv4('must be an IPv4 address of this computer')
    .refine(address => address !== '0.0.0.0', 'must be an address that a phone can connect to')
    .default(LOOPBACK_HOST),
  ANALYZER: z.enum(['real', 'fixed'], 'must be "real" or "fixed"').default('real'),
});

export interface DevSettings {
  portOffset: number;
  host: string;
  analyzer: 'real' | 'fixed';
}

export function readDevSettings(defaultPortOffset: number): DevSettings {
  const { PORT_OFFSET, DEV_HOST, ANALYZER } = parseSettings(devSettingsSchema, process.env);
  return { portOffset: PORT_OFFSET ?? defaultPortOffset, host: DEV_HOST, analyzer: ANALYZER };
}

/** The variables from which a child process derives the stack's addresses. */
export function getAddressEnvironment(host: string, portOffset: number): Record<string, string> {
  return { DEV_HOST: host, PORT_OFFSET: String(portOffset) };
}

/** The development object store accepts any credentials. */
export function getDevS3Connection(host: string, port: number): S3Connection {
  return {
    bucketUrl: `http://${host}:${port}/${DEV_BUCKET_NAME}`,
    region: 'us-east-1',
    accessKeyId: 'development',
    secretAccessKey: 'development',
  };
}
