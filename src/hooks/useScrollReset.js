import { useEffect, useRef } from 'react';

/** @returns the ref for a list that scrolls to its start when `key` changes */
export default function useScrollReset(key) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [key]);
  return listRef;
}
