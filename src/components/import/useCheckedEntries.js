import { useCallback, useMemo, useState } from 'react';

/**
 * The preview's rows and their checkboxes, which all start checked.
 * @param {import('../../store/serverImport').ImportPreview} preview
 */
export default function useCheckedEntries({ servers, subscriptions }) {
  const [uncheckedEntries, setUncheckedEntries] = useState(() => new Set());
  const entries = useMemo(
    () => subscriptions.concat(servers),
    [servers, subscriptions],
  );
  const isChecked = entry => !uncheckedEntries.has(entry);
  const areAllChecked = entries.every(isChecked);

  const toggleEntry = useCallback(entry => {
    setUncheckedEntries(previous => {
      const next = new Set(previous);
      if (previous.has(entry)) {
        next.delete(entry);
      } else {
        next.add(entry);
      }
      return next;
    });
  }, []);

  return {
    entries,
    isChecked,
    areAllChecked,
    toggleEntry,
    toggleAll: () => setUncheckedEntries(new Set(areAllChecked ? entries : [])),
  };
}
