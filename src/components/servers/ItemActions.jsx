import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShareLink } from '../../formats/servers';
import useRunThunk from '../../hooks/useRunThunk';
import { testTargets } from '../../store/latencyTests';
import { getItemKind } from '../../store/serverList';
import { findRemovalImpact } from '../../store/targetRemoval';
import Panel from '../Panel';
import Row from '../Row';
import Sheet from '../Sheet';
import DeleteDialog from './DeleteDialog';
import ShareSheet from './ShareSheet';

const EDITOR_ROUTES = {
  server: { name: 'ServerEditor', idParam: 'serverId' },
  group: { name: 'GroupEditor', idParam: 'groupId' },
  subscription: { name: 'SubscriptionEditor', idParam: 'subscriptionId' },
};

const COLLECTIONS = {
  server: 'servers',
  group: 'groups',
  subscription: 'subscriptions',
};

/** The menu of a server, group or subscription section, and what it opens. */
export default function ItemActions({ item, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const [isSharing, setIsSharing] = useState(false);
  const [removalImpact, setRemovalImpact] = useState(null);
  const kind = getItemKind(item);
  const record = item.subscription ?? item;
  const removal = { collection: COLLECTIONS[kind], id: record.id };

  function openEditor() {
    const { name, idParam } = EDITOR_ROUTES[kind];
    onDismiss();
    navigation.navigate(name, { [idParam]: record.id });
  }

  function startTest() {
    onDismiss();
    runThunk(testTargets((item.targets ?? [item]).map(({ id }) => id)));
  }

  function confirmRemoval() {
    runThunk(async dispatch =>
      setRemovalImpact(await dispatch(findRemovalImpact(removal))),
    );
  }

  if (removalImpact) {
    return (
      <DeleteDialog
        impact={removalImpact}
        onDismiss={onDismiss}
        record={record}
        removal={removal}
      />
    );
  }
  if (isSharing) {
    return (
      <ShareSheet
        description={t(`servers.share.${kind}Warning`)}
        link={kind === 'server' ? formatShareLink(record) : record.url}
        onDismiss={onDismiss}
        title={record.name}
      />
    );
  }
  return (
    <Sheet
      description={record.host}
      onDismiss={onDismiss}
      title={record.name}
      visible>
      <Panel>
        <Row
          icon="pencil-outline"
          onPress={openEditor}
          title={t('common.edit')}
        />
        <Row
          icon="speedometer"
          onPress={startTest}
          title={t('servers.actions.test')}
        />
        {kind !== 'group' && (
          <Row
            icon="qrcode"
            onPress={() => setIsSharing(true)}
            title={t('servers.actions.share')}
          />
        )}
        <Row
          icon="delete-outline"
          onPress={confirmRemoval}
          title={t('common.delete')}
          tone="error"
        />
      </Panel>
    </Sheet>
  );
}
