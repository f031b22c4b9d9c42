/** An event emitter whose `addListener` has the shape of an Expo module's. */
export function createEventEmitter() {
  const subscriptions = new Set();

  return {
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emitEvent(eventName, payload) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) {
          subscription.listener(payload);
        }
      }
    },
    hasListeners: () => subscriptions.size > 0,
  };
}
