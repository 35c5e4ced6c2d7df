export const DEV_PROJECT_ID = 'demo-rehearsa';
export const DEV_FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_BUCKET_NAME = 'rehearsa';
export const DEV_SUPPORT_EMAIL = 'support@rehearsa.test';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  emulatorHub: 4400,
  emulatorLogging: 4500,
  eventarc: 9299,
  tasks: 9499,
  objectStore: 9000,
  smtp: 1025,
  inbox: 1080,
  preview: 5173,
  metro: 8081,
};

export type Ports = typeof BASE_PORTS;

/** `npm run dev` uses `portOffset` 0. Tests and benchmarks use others, so they can run beside it. */
export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries) as Ports;
}

export function getFunctionUrl(host: string, ports: Ports, functionName: string): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${DEV_FUNCTIONS_REGION}/${functionName}`;
}
