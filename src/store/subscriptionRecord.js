import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { parseDestination } from '../formats/rules/destination';
import { selectSubscriptions } from './selectors';

/**
 * @typedef {import('../types/configuration').Subscription} Subscription
 * @typedef {import('../types/configuration').Settings} Settings
 */

const EXPIRY_WARNING_HOURS = 3 * 24;

const UNKNOWN_USAGE = {
  uploadBytes: null,
  downloadBytes: null,
  totalBytes: null,
  expiresAt: null,
};

/** The fields of a new subscription, but for `id`, `name` and `url`. */
export const SUBSCRIPTION_DEFAULTS = {
  ...UNKNOWN_USAGE,
  intervalHours: null,
  lastRefreshAt: null,
  lastAttemptAt: null,
  lastError: null,
  status: 'ok',
  fetchDirectly: false,
  userAgent: null,
  deviceId: null,
};

/** @returns {?Subscription} */
export function selectSubscription(state, subscriptionId) {
  return (
    selectSubscriptions(state).find(({ id }) => id === subscriptionId) ?? null
  );
}

/** The only part of a subscription URL that is safe to show: the rest is a credential. */
export function getSubscriptionHost(url) {
  return parseDestination(url)?.host ?? '';
}

/**
 * @param {Subscription} subscription
 * @param {import('./subscriptionDownload').DownloadedSubscription} download
 * @param {Settings} settings
 * @returns {Subscription} the record after a successful refresh
 */
export function applyDownloadedFields(subscription, download, settings) {
  const now = Date.now();
  const refreshed = {
    ...subscription,
    ...UNKNOWN_USAGE,
    ...download.usage,
    status: 'ok',
    lastError: null,
    lastRefreshAt: now,
    lastAttemptAt: now,
  };
  if (subscription.lastRefreshAt !== null) {
    return refreshed;
  }
  // On the first refresh, the provider fills in what the user left open.
  if (download.title && refreshed.name === getSubscriptionHost(refreshed.url)) {
    refreshed.name = download.title;
  }
  if ((download.intervalHours ?? Infinity) < settings.refreshIntervalHours) {
    refreshed.intervalHours ??= download.intervalHours;
  }
  return refreshed;
}

/**
 * @param {Subscription} subscription
 * @param {Settings} settings
 */
export function isRefreshDue({ intervalHours, lastAttemptAt }, settings, now) {
  // An attempt in the future means that the clock was set back.
  if (lastAttemptAt === null || lastAttemptAt > now) {
    return true;
  }
  const hours = intervalHours ?? settings.refreshIntervalHours;
  return now - lastAttemptAt >= hoursToMilliseconds(hours);
}

/** @returns {'expired'|'expiring'|'valid'} */
export function getExpiryStatus(expiresAt, now) {
  if (expiresAt <= now) {
    return 'expired';
  }
  return expiresAt - now <= hoursToMilliseconds(EXPIRY_WARNING_HOURS)
    ? 'expiring'
    : 'valid';
}
