import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      message={t('rules.noMatches.message')}
      title={t('rules.noMatches.title')}
    />
  );
}
