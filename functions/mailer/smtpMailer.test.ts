import net from 'node:net';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST } from '@/dev/environment';
import { readMessages, takeMessage } from '@/dev/stack/inboxClient';
import { startInboxServer } from '@/dev/stack/inboxServer';
import { createTemporaryDirectory, stopServices } from '@/dev/stack/lifecycle';
import { listenOnPort, probePort } from '@/dev/stack/ports';

import { createSmtpMailer } from './smtpMailer';

const MESSAGE = { to: 'alice@example.test', subject: 'Your code – ready', text: 'Voilà: 123456' };

let directory;
let inbox;
let ports;

beforeAll(async () => {
  ports = { smtp: await probePort(LOOPBACK_HOST, 0), inbox: await probePort(LOOPBACK_HOST, 0) };
  directory = await createTemporaryDirectory();
  inbox = await startInboxServer(directory.path, ports);
});

afterAll(() => stopServices([directory, inbox]));

function createMailer(options = {}) {
  return createSmtpMailer({
    host: LOOPBACK_HOST,
    port: ports.smtp,
    credentials: null,
    senderAddress: 'no-reply@example.test',
    ...options,
  });
}

/** Starts a server that accepts one connection, and resolves to its port. */
function startServer(handleConnection) {
  const server = net.createServer(handleConnection).once('connection', () => server.close());
  return listenOnPort(server, LOOPBACK_HOST, 0);
}

test('delivers the subject and the text from the configured sender', async () => {
  await createMailer().sendMail(MESSAGE);

  expect(await takeMessage(ports, MESSAGE.to)).toMatchObject({
    from: [{ name: 'Rehearsa', address: 'no-reply@example.test' }],
    subject: MESSAGE.subject,
    text: expect.stringContaining(MESSAGE.text),
  });
});

test('does not split a recipient into several addresses', async () => {
  const sending = createMailer().sendMail({ ...MESSAGE, to: 'bob@example.test, eve@example.test' });

  await expect(sending).rejects.toMatchObject({ code: 'EENVELOPE' });
  expect(await readMessages(ports, 'eve@example.test')).toEqual([]);
});

test('sends no credentials to a server without TLS', async () => {
  const commands = [];
  const port = await startServer(socket => {
    socket.write('220 Ready\r\n');
    createInterface({ input: socket }).on('line', line => {
      commands.push(line.split(' ')[0]);
      socket.write(line.startsWith('EHLO') ? '250 AUTH PLAIN\r\n' : '502 Not implemented\r\n');
    });
  });
  const mailer = createMailer({ port, credentials: { username: 'rehearsa', password: 'secret' } });

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  expect(commands).toEqual(['EHLO', 'STARTTLS']);
});

test('rejects when nothing listens on the port', async () => {
  const mailer = createMailer({ port: await probePort(LOOPBACK_HOST, 0) });

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('ECONNREFUSED');
});

test('times out when the server sends no greeting', async () => {
  const port = await startServer(socket => socket.resume());

  const sending = createMailer({ port, stepTimeoutMs: 100 }).sendMail(MESSAGE);

  await expect(sending).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
