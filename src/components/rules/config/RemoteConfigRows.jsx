import { useTranslation } from 'react-i18next';
import { parseDestination } from '../../../formats/rules';
import useFormatters from '../../../hooks/useFormatters';
import useRunThunk from '../../../hooks/useRunThunk';
import { hasLocalEdits, updateRuleConfig } from '../../../store/ruleConfig';
import NavigationRow from '../../NavigationRow';
import OptionRow from '../../OptionRow';
import { createIntervalOptions } from './updateIntervals';

/** Shows only the host of the config's URL, whose path can hold a token. */
export default function RemoteConfigRows({ config, onEditUrl }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const { formatRelativeTime } = useFormatters();
  if (!config.remoteUrl) {
    return (
      <NavigationRow
        icon="cloud-download-outline"
        onPress={onEditUrl}
        subtitle={t('rules.remote.hint')}
        title={t('rules.remote.title')}
      />
    );
  }
  return (
    <>
      <NavigationRow
        icon="cloud-download-outline"
        onPress={onEditUrl}
        subtitle={
          config.lastFetchedAt
            ? t('rules.config.updatedAt', {
                time: formatRelativeTime(config.lastFetchedAt),
              })
            : t('rules.remote.edited')
        }
        title={t('rules.remote.from', {
          host: parseDestination(config.remoteUrl)?.host,
        })}
      />
      <OptionRow
        icon="update"
        onChange={autoUpdateHours =>
          runThunk(updateRuleConfig({ autoUpdateHours }))
        }
        description={hasLocalEdits(config) && t('rules.remote.replaceMessage')}
        options={createIntervalOptions(t, config.autoUpdateHours)}
        title={t('rules.remote.interval')}
        value={config.autoUpdateHours}
      />
    </>
  );
}
