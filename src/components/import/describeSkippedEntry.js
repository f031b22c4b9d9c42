/** @param {import('../../store/serverImport').SkippedEntry} entry */
export function describeSkippedEntry(t, { reason, detail, storedName }) {
  return reason
    ? t(`formats.skipped.${reason}`, { detail })
    : t('import.skipped.duplicate', { name: storedName });
}
