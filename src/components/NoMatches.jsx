import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      message={t('common.noMatches.message')}
      title={t('common.noMatches.title')}
    />
  );
}
