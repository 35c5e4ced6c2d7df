const POLL_INTERVAL_MS = 100;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Promise<Value | false | null | undefined>,
  { description, timeoutMs }: { description: string; timeoutMs: number },
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}
