import { useState } from 'react';

/** Follows `value`, but while `isFrozen` keeps the one from when it froze. */
export default function useFrozenValue(value, isFrozen) {
  const [snapshot, setSnapshot] = useState(null);
  if (isFrozen !== (snapshot !== null)) {
    setSnapshot(isFrozen ? { value } : null);
  }
  return isFrozen && snapshot ? snapshot.value : value;
}
