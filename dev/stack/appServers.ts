import { getPorts } from '../environment';
import type { Service } from './lifecycle';
import { isPortOpen, probePort } from './ports';
import { getPackageBinaryPath, startServerProcess, type LogListener } from './serverProcess';
import { getAddressEnvironment } from './settings';

const APP_SERVER_COMMANDS = {
  metro: { binaryName: 'react-native', args: ['start', '--no-interactive'] },
  preview: { binaryName: 'vite', args: ['--config=dev/preview/vite.config.mts', '--strictPort'] },
};

/** Starts Metro, which serves the app to phones, or Vite, which serves the browser preview. */
export async function startAppServer(
  name: keyof typeof APP_SERVER_COMMANDS,
  { host, portOffset, onLog }: { host: string; portOffset: number; onLog?: LogListener },
): Promise<Service> {
  const { binaryName, args } = APP_SERVER_COMMANDS[name];
  const port = await probePort(host, getPorts(portOffset)[name]);
  return startServerProcess({
    name,
    command: getPackageBinaryPath(binaryName),
    args: [...args, `--host=${host}`, `--port=${port}`],
    // RNDT_DEV stops Metro from downloading its desktop debugger. DevTools opens in a browser.
    environment: { ...getAddressEnvironment(host, portOffset), RNDT_DEV: '1' },
    isReady: () => isPortOpen(host, port),
    onLog,
  });
}
