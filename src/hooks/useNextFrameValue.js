import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later, so that a control updates before the list
 * that depends on it. Unlike useDeferredValue's render, this one is never
 * interrupted: FlashList changes its layout while rendering, and after a
 * discarded render it asks for rows that its data lacks.
 */
export default function useNextFrameValue(value) {
  const [shownValue, setShownValue] = useState(value);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setShownValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return shownValue;
}
