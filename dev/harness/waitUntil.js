import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Polls `getValue` until it gives a truthy value, and returns that value.
 * @param {() => *} getValue - may be asynchronous
 */
export async function waitUntil(
  getValue,
  { timeoutMs = 20_000, intervalMs = 20 } = {},
) {
  // Created before the first await, its stack trace names the caller.
  const timeoutError = new Error(`Condition not met within ${timeoutMs} ms`);
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(intervalMs);
  }
  throw timeoutError;
}
