import { mkdir } from 'node:fs/promises';

import { LOOPBACK_HOST, type Ports } from '../environment';
import type { Service } from './lifecycle';
import { isPortOpen } from './ports';
import { getPackageBinaryPath, startServerProcess } from './serverProcess';

/** Starts MailDev. It stays on loopback whatever `DEV_HOST` is, since it shows sign-in codes. */
export async function startInboxServer(
  mailDirectory: string,
  ports: Pick<Ports, 'inbox' | 'smtp'>,
): Promise<Service> {
  await mkdir(mailDirectory, { recursive: true });
  return startServerProcess({
    name: 'inbox',
    command: getPackageBinaryPath('maildev'),
    args: [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${ports.smtp}`,
      `--web=${ports.inbox}`,
      `--mail-directory=${mailDirectory}`,
    ],
    isReady: async output =>
      output.includes('SMTP Server running') && isPortOpen(LOOPBACK_HOST, ports.inbox),
  });
}
