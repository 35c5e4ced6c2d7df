import { LOOPBACK_HOST } from '../environment';
import { isPortOpen, probePort } from './ports';
import { startServerProcess } from './serverProcess';
import { waitUntil } from './waitUntil';

let port;

beforeEach(async () => {
  port = await probePort(LOOPBACK_HOST, 0);
});

function startShellScript(script) {
  const isReady = () => isPortOpen(LOOPBACK_HOST, port);
  return startServerProcess({ name: 'server', command: 'sh', args: ['-c', script], isReady });
}

/** The shell is the server process, and its child holds the port. */
function startServerWithChild() {
  return startShellScript(
    `node -e "net.createServer().listen(${port}, '${LOOPBACK_HOST}')" & wait`,
  );
}

test('stops the children of a server with it', async () => {
  const server = await startServerWithChild();

  await server.stop();

  const closing = waitUntil(async () => !(await isPortOpen(LOOPBACK_HOST, port)), {
    description: 'the port to close',
    timeoutMs: 30_000,
  });
  await expect(closing).resolves.toBe(true);
});

test('reports the output of a server that exits before it is ready', async () => {
  await expect(startShellScript('echo Invalid configuration >&2; exit 3')).rejects.toThrow(
    'Invalid configuration\nserver exited (3).',
  );
});

test('names a port that a running server uses', async () => {
  const server = await startServerWithChild();

  await expect(probePort(LOOPBACK_HOST, port).finally(server.stop)).rejects.toThrow(
    `Port ${port} is in use.`,
  );
});
