import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { getSubscriptionHost } from '../../store/subscriptionRecord';
import ChoiceRow from '../ChoiceRow';
import Panel from '../Panel';
import ServerWarnings from '../servers/ServerWarnings';
import TargetAvatar from '../TargetAvatar';
import { describeServer, getTargetTitle } from '../targetLabels';

/** A server draft or a subscription, with its checkbox. */
function PreviewRow({ entry, isChecked, onToggle }) {
  const { t } = useTranslation();
  const rowProps = {
    isChecked,
    onPress: () => onToggle(entry),
    role: 'checkbox',
    titleLines: 2,
  };

  if (entry.url) {
    return (
      <Panel>
        <ChoiceRow
          icon="cloud-download-outline"
          subtitle={getSubscriptionHost(entry.url)}
          title={entry.name ?? t('import.subscription')}
          {...rowProps}>
          <Text variant="bodySmall">{t('import.subscriptionHint')}</Text>
        </ChoiceRow>
      </Panel>
    );
  }
  return (
    <Panel>
      <ChoiceRow
        leading={<TargetAvatar target={entry} />}
        subtitle={`${describeServer(entry)} · ${entry.host}`}
        subtitleLines={2}
        title={getTargetTitle(entry)}
        {...rowProps}>
        <ServerWarnings server={entry} />
      </ChoiceRow>
    </Panel>
  );
}

export default memo(PreviewRow);
