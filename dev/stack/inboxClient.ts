import { SECOND_MS, SIGN_IN_CODE_LENGTH } from '@/domain/limits';

import { LOOPBACK_HOST, type Ports } from '../environment';
import { waitUntil } from './waitUntil';

const DELIVERY_TIMEOUT_MS = 60 * SECOND_MS;
const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

type InboxPorts = Pick<Ports, 'inbox'>;

interface InboxMessage {
  id: string;
  from: { name: string; address: string }[];
  subject: string;
  text: string;
}

function getMessagesUrl(ports: InboxPorts): string {
  return `http://${LOOPBACK_HOST}:${ports.inbox}/email`;
}

/** The messages that were delivered to `address`, oldest first. */
export async function readMessages(ports: InboxPorts, address: string): Promise<InboxMessage[]> {
  const query = `envelope.to.address=${encodeURIComponent(address)}`;
  const response = await fetch(`${getMessagesUrl(ports)}?${query}`);
  return (await response.json()) as InboxMessage[];
}

/** Waits for a message to `address` and deletes it, so that the next call gets the next one. */
export async function takeMessage(ports: InboxPorts, address: string): Promise<InboxMessage> {
  const message = await waitUntil(async () => (await readMessages(ports, address))[0], {
    description: `a message to ${address}`,
    timeoutMs: DELIVERY_TIMEOUT_MS,
  });
  await fetch(`${getMessagesUrl(ports)}/${message.id}`, { method: 'DELETE' });
  return message;
}

export async function takeSignInCode(ports: InboxPorts, address: string): Promise<string> {
  const { subject, text } = await takeMessage(ports, address);
  const code = SIGN_IN_CODE_PATTERN.exec(text)?.[0];
  if (!code) {
    throw new Error(`The message "${subject}" to ${address} contains no sign-in code.`);
  }
  return code;
}
