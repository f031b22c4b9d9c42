import { parseServerList } from '../../../src/formats/servers';
import { runToCompletion } from '../../../src/utils/timeSlicing';

export const UUID = '186b88e2-f345-4878-8da0-f956a302723c';
export const PUBLIC_KEY = 'gwMEk7qWEQ6NGaXk-RZyWh6KILXYXVzChfSj0_Bt1wc';
export const CERTIFICATE_PIN = 'ab'.repeat(32);

export function parseText(text) {
  return runToCompletion(parseServerList(text));
}

/** Parses text that must hold exactly one server and nothing else. */
export function parseServer(text) {
  const { servers, skipped } = parseText(text);
  if (servers.length !== 1 || skipped.length > 0) {
    throw new Error(
      `Expected one server: ${JSON.stringify({ servers, skipped })}`,
    );
  }
  return servers[0];
}

export function encodeBase64(text) {
  return Buffer.from(text).toString('base64');
}
