import { useEffect, useEffectEvent } from 'react';
import useIsAppVisible from './useIsAppVisible';

/**
 * Calls `poll` at once and then every `intervalMs`, while `isEnabled` and the
 * app is visible. A call that is still running suppresses the next one.
 */
export default function usePolling(poll, intervalMs, isEnabled = true) {
  const isActive = useIsAppVisible() && isEnabled;
  const callPoll = useEffectEvent(poll);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isRunning = false;
    async function runPoll() {
      if (isRunning) {
        return;
      }
      isRunning = true;
      try {
        await callPoll();
      } finally {
        isRunning = false;
      }
    }
    runPoll();
    const timer = setInterval(runPoll, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isActive]);
}
