import { MAX_SERVER_COUNT } from '../../utils/limits';
import { assertServerCount } from '../inputLimit';
import { getServerIdentity } from '../protocols';
import { isNoticeAddress, isNoticeName } from './notices';

/** Bounds the memory that millions of junk lines would take. */
const MAX_SKIPPED_COUNT = MAX_SERVER_COUNT;
const MAX_SUBSCRIPTION_COUNT = 100;

/** Gathers what the format readers find, without duplicates or notices. */
export function createCollector() {
  const serversByIdentity = new Map();
  const subscriptionsByUrl = new Map();
  const skipped = [];
  let entryCount = 0;

  function addSkipped(line, problem) {
    if (skipped.length < MAX_SKIPPED_COUNT) {
      skipped.push({ line, ...problem });
    }
  }

  function addServer(server) {
    assertServerCount(++entryCount);
    const identity = getServerIdentity(server);
    const original = serversByIdentity.get(identity);
    // Replacing a Map's value keeps its position.
    if (!original || isNoticeName(original.name)) {
      serversByIdentity.set(identity, server);
    }
  }

  return {
    /** @param {import('./importEntry').EntryResult} result */
    addResult(line, result) {
      if (!result.server) {
        addSkipped(line, result);
      } else if (isNoticeAddress(result.server)) {
        addSkipped(line, { reason: 'notice', detail: result.server.name });
      } else {
        addServer(result.server);
      }
    },

    addSubscription(line, subscription, reason = 'subscription-url') {
      addSkipped(line, { reason });
      if (subscriptionsByUrl.size < MAX_SUBSCRIPTION_COUNT) {
        subscriptionsByUrl.set(subscription.url, subscription);
      }
    },

    getResults() {
      return {
        servers: [...serversByIdentity.values()],
        skipped: skipped.sort((first, second) => first.line - second.line),
        subscriptions: [...subscriptionsByUrl.values()],
      };
    },
  };
}
