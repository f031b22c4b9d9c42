import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useSetting from '../../hooks/useSetting';
import OptionRow from '../OptionRow';
import { createRefreshIntervalOptions } from '../refreshIntervals';

export default function SubscriptionIntervalRow({ control }) {
  const { t } = useTranslation();
  const [defaultHours] = useSetting('refreshIntervalHours');
  const { field } = useController({ control, name: 'intervalHours' });

  const options = [
    {
      value: null,
      label: t('servers.subscriptionEditor.defaultInterval'),
      description: t('settings.everyHours', { count: defaultHours }),
    },
    ...createRefreshIntervalOptions(t, field.value ?? defaultHours),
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
