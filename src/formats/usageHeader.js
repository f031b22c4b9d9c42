import { splitOnce } from './text';

const NUMBER = /^[+-]?\d+(?:\.\d*)?(?:e[+-]?\d+)?$/i;

/** Truncates a fraction and counts a negative amount as 0. */
function parseAmount(text) {
  const amount = NUMBER.test(text) ? Number(text) : NaN;
  return Number.isFinite(amount) ? Math.max(Math.trunc(amount), 0) : null;
}

/**
 * Reads a `subscription-userinfo` header.
 * @returns {{uploadBytes: ?number, downloadBytes: ?number, totalBytes: ?number, expiresAt: ?number}}
 *   as in a Subscription: a null `totalBytes` or `expiresAt` is unlimited
 */
export function parseUsageHeader(text) {
  const amounts = new Map(
    text.split(';').map(pair => {
      const { head, tail } = splitOnce(pair, '=');
      return [head.trim().toLowerCase(), parseAmount(tail.trim())];
    }),
  );
  return {
    uploadBytes: amounts.get('upload') ?? null,
    downloadBytes: amounts.get('download') ?? null,
    totalBytes: amounts.get('total') || null,
    // A time past the range of Date gives NaN, and so null.
    expiresAt: new Date(amounts.get('expire') * 1000).getTime() || null,
  };
}
