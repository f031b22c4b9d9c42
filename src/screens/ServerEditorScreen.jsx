import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EditorScreen from '../components/EditorScreen';
import FormField from '../components/FormField';
import NoticeCard from '../components/NoticeCard';
import OptionRow from '../components/OptionRow';
import Panel from '../components/Panel';
import ScrollContent from '../components/ScrollContent';
import {
  changeProtocol,
  resolveServerForm,
  toServerFormValues,
} from '../components/servers/serverForm';
import ServerParamFields from '../components/servers/ServerParamFields';
import SquareAvatar from '../components/SquareAvatar';
import { createServerDraft, PROTOCOLS } from '../formats/protocols';
import useRunThunk from '../hooks/useRunThunk';
import { selectServersById } from '../store/selectors';
import { saveServer } from '../store/servers';
import { selectSubscription } from '../store/subscriptionRecord';

const PROTOCOL_OPTIONS = Object.values(PROTOCOLS).map(({ key, label }) => ({
  value: key,
  label,
}));

export default function ServerEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const serverId = route.params?.serverId ?? null;
  const server = useSelector(state => selectServersById(state).get(serverId));
  const subscription = useSelector(state =>
    selectSubscription(state, server?.subscriptionId),
  );
  const form = useForm({
    defaultValues: toServerFormValues(server ?? createServerDraft('vless')),
    resolver: resolveServerForm,
  });
  const { control } = form;
  const protocol = useWatch({ control, name: 'protocol' });

  function selectProtocol(newProtocol) {
    if (newProtocol !== protocol) {
      form.reset(changeProtocol(form.getValues(), newProtocol), {
        keepDefaultValues: true,
      });
    }
  }

  async function saveValues(values) {
    if (await runThunk(saveServer(serverId, values))) {
      navigation.goBack();
    }
  }

  return (
    <EditorScreen
      form={form}
      onSave={saveValues}
      title={t(
        serverId
          ? 'servers.serverEditor.editTitle'
          : 'servers.serverEditor.addTitle',
      )}>
      <ScrollContent>
        {subscription && (
          <NoticeCard
            message={t('servers.serverEditor.movesToManual', {
              name: subscription.name,
            })}
          />
        )}
        <Panel>
          <OptionRow
            leading={<SquareAvatar label={PROTOCOLS[protocol].shortLabel} />}
            onChange={selectProtocol}
            options={PROTOCOL_OPTIONS}
            title={t('formats.fields.protocol')}
            value={protocol}
          />
        </Panel>
        <FormField
          autoCapitalize="sentences"
          control={control}
          label={t('servers.optionalName')}
          name="name"
        />
        <FormField
          control={control}
          inputMode="url"
          label={t('formats.fields.host')}
          name="host"
        />
        <FormField
          control={control}
          inputMode="numeric"
          label={t('formats.fields.port')}
          name="port"
        />
        <ServerParamFields control={control} />
      </ScrollContent>
    </EditorScreen>
  );
}
