import { AppError } from '../utils/AppError';
import { saveChange } from './configuration';
import { reportFailure } from './messages';
import { selectSettings, selectSubscriptions } from './selectors';
import { selectIsRefreshDeferred, selectIsRefreshing } from './serverActivity';
import {
  SUBSCRIPTION_DEFAULTS,
  getSubscriptionHost,
  isRefreshDue,
  selectSubscription,
} from './subscriptionRecord';
import { refreshSubscription } from './subscriptionRefresh';

/** @typedef {import('../types/configuration').Subscription} Subscription */

const REQUEST_FIELDS = ['url', 'userAgent', 'deviceId', 'fetchDirectly'];

/** Refreshes each subscription whose interval has passed or that waits for a network. */
export function refreshDueSubscriptions() {
  return async (dispatch, getState) => {
    const state = getState();
    const dueSubscriptions = selectSubscriptions(state).filter(
      subscription =>
        !selectIsRefreshing(state, subscription.id) &&
        (selectIsRefreshDeferred(state, subscription.id) ||
          isRefreshDue(subscription, selectSettings(state), Date.now())),
    );
    await Promise.all(
      dueSubscriptions.map(({ id }) => dispatch(refreshSubscription(id))),
    );
  };
}

/**
 * Stores subscriptions and runs their first refresh. One whose refresh fails
 * stays, with the reason on its card.
 * @param {(Partial<Subscription> & {url: string})[]} entries
 * @returns a thunk that resolves to true if every one was refreshed
 */
export function addSubscriptions(entries) {
  return async (dispatch, getState, { device }) => {
    const subscriptions = entries.map(entry =>
      completeSubscription(getState(), {
        ...SUBSCRIPTION_DEFAULTS,
        ...entry,
        id: device.createId(),
      }),
    );
    await dispatch(saveChange({ subscriptions: { upsert: subscriptions } }));
    const results = await Promise.all(
      subscriptions.map(({ id }) => dispatch(refreshSubscription(id))),
    );
    return results.every(Boolean);
  };
}

/**
 * Applies `patch` to the current record, so that a refresh that ended while the
 * editor was open keeps its result. The change starts a refresh, which this does
 * not wait for, if it alters the request.
 * @param {Partial<Subscription>} patch
 */
export function updateSubscription(subscriptionId, patch) {
  return async (dispatch, getState) => {
    const stored = selectSubscription(getState(), subscriptionId);
    const updated = completeSubscription(getState(), { ...stored, ...patch });
    await dispatch(saveChange({ subscriptions: { upsert: [updated] } }));
    if (REQUEST_FIELDS.some(field => updated[field] !== stored[field])) {
      dispatch(reportFailure(refreshSubscription(subscriptionId)));
    }
  };
}

/** Fills in the default name, and refuses a URL that another subscription has. */
function completeSubscription(state, subscription) {
  const duplicate = selectSubscriptions(state).find(
    ({ id, url }) => url === subscription.url && id !== subscription.id,
  );
  if (duplicate) {
    throw new AppError('servers.errors.duplicateSubscription', {
      name: duplicate.name,
    });
  }
  return {
    ...subscription,
    name: subscription.name || getSubscriptionHost(subscription.url),
  };
}
