import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useSetting from '../../hooks/useSetting';
import OptionRow from '../OptionRow';

const INTERVALS_HOURS = [1, 3, 6, 12, 24, 72];

export default function SubscriptionIntervalRow({ control }) {
  const { t } = useTranslation();
  const [defaultHours] = useSetting('refreshIntervalHours');
  const { field } = useController({ control, name: 'intervalHours' });
  // The provider may have asked for an interval that the list lacks.
  const intervals = [
    ...new Set([...INTERVALS_HOURS, field.value ?? defaultHours]),
  ].sort((left, right) => left - right);
  const options = [
    {
      value: null,
      label: t('servers.subscriptionEditor.defaultInterval'),
      description: t('settings.everyHours', { count: defaultHours }),
    },
    ...intervals.map(count => ({
      value: count,
      label: t('settings.everyHours', { count }),
    })),
  ];
  return (
    <OptionRow
      icon="update"
      onChange={field.onChange}
      options={options}
      title={t('servers.subscriptionEditor.interval')}
      value={field.value}
    />
  );
}
