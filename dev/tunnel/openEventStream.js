const RECONNECT_DELAY_MS = 200;

async function readJsonLines(body, onValue) {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  for (;;) {
    const { done, value: text } = await reader.read();
    if (done) {
      return;
    }
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop();
    for (const line of lines.filter(Boolean)) {
      const value = JSON.parse(line);
      // In its own microtask, a listener's exception is not taken for a broken stream.
      queueMicrotask(() => onValue(value));
    }
  }
}

/**
 * Reads the dev daemon's events until `close()`, and reconnects when the daemon
 * restarts. `opened` resolves when the first connection attempt has ended.
 * @param {import('./postToDaemon').DaemonEndpoint} endpoint
 * @param {Object} handlers
 * @param {(event: {name: string, payload: *}) => void} handlers.onEvent
 * @param {() => Promise<void>} handlers.onReconnect
 * @returns {{opened: Promise<void>, close: () => void}}
 */
export function openEventStream({ url, token }, { onEvent, onReconnect }) {
  const controller = new AbortController();
  const { signal } = controller;
  let reconnectTimer;
  let resolveOpened;
  const opened = new Promise(resolve => {
    resolveOpened = resolve;
  });

  async function readEvents({ isReconnect }) {
    try {
      const response = await fetch(`${url}/events?token=${token}`, { signal });
      resolveOpened();
      if (isReconnect) {
        await onReconnect();
      }
      await readJsonLines(response.body, onEvent);
    } catch {
      // The daemon is down. Each call reports that to its own caller.
      resolveOpened();
    }
    if (!signal.aborted) {
      reconnectTimer = setTimeout(
        () => readEvents({ isReconnect: true }),
        RECONNECT_DELAY_MS,
      );
    }
  }

  readEvents({ isReconnect: false });
  return {
    opened,
    close() {
      controller.abort();
      clearTimeout(reconnectTimer);
    },
  };
}
