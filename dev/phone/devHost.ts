import { LOOPBACK_HOST } from '../environment';

/**
 * The emulators listen on the same host as Metro, which served `bundleUrl`. `localhost` becomes
 * the IPv4 address that they bind to, as does the empty host of an embedded bundle.
 */
export function getDevHost(bundleUrl: string): string {
  const { hostname } = new URL(bundleUrl);
  return hostname === '' || hostname === 'localhost' ? LOOPBACK_HOST : hostname;
}
