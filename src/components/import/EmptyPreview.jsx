import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState';
import { describeSkippedEntry } from './describeSkippedEntry';

/** Why the preview has no rows. */
export default function EmptyPreview({ error, skipped }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={t(error.code, error.values)}
        title={t('import.failed')}
      />
    );
  }
  if (skipped.length > 0) {
    return (
      <EmptyState
        icon="playlist-remove"
        message={describeSkippedEntry(t, skipped[0])}
        title={t('import.nothingNew')}
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-text-outline"
      message={t('import.empty.message')}
      title={t('import.empty.title')}
    />
  );
}
