import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EditorScreen from '../components/EditorScreen';
import FormField from '../components/FormField';
import useFinishImport from '../components/import/useFinishImport';
import Panel from '../components/Panel';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import {
  SUBSCRIPTION_FORM_SCHEMA,
  toSubscriptionFormValues,
} from '../components/servers/subscriptionForm';
import SubscriptionIntervalRow from '../components/servers/SubscriptionIntervalRow';
import SubscriptionUrlField from '../components/servers/SubscriptionUrlField';
import SwitchRow from '../components/SwitchRow';
import useDevice from '../hooks/useDevice';
import useRunThunk from '../hooks/useRunThunk';
import { selectSubscription } from '../store/subscriptionRecord';
import { addSubscriptions, updateSubscription } from '../store/subscriptions';

export default function SubscriptionEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { createId } = useDevice();
  const runThunk = useRunThunk();
  const finishImport = useFinishImport();
  const { subscriptionId, url, name } = route.params ?? {};
  const subscription = useSelector(state =>
    selectSubscription(state, subscriptionId),
  );
  const form = useForm({
    defaultValues: toSubscriptionFormValues(subscription ?? { url, name }),
    resolver: zodResolver(SUBSCRIPTION_FORM_SCHEMA),
  });
  const { control } = form;
  const { field: fetchDirectlyField } = useController({
    control,
    name: 'fetchDirectly',
  });
  const { field: deviceIdField } = useController({ control, name: 'deviceId' });

  // Each new id would use up one of the devices that the provider allows.
  function toggleDeviceId(isOn) {
    deviceIdField.onChange(
      isOn ? (subscription?.deviceId ?? createId()) : null,
    );
  }

  async function saveValues(values) {
    if (!subscription) {
      await runThunk(finishImport(addSubscriptions([values])));
    } else if (await runThunk(updateSubscription(subscriptionId, values))) {
      navigation.goBack();
    }
  }

  return (
    <EditorScreen
      form={form}
      onSave={saveValues}
      title={t('servers.subscriptionEditor.title')}>
      <ScrollContent>
        <SubscriptionUrlField form={form} />
        <FormField
          autoCapitalize="sentences"
          control={control}
          label={t('servers.optionalName')}
          name="name"
        />
        <Panel>
          <SubscriptionIntervalRow control={control} />
        </Panel>

        <SectionTitle title={t('servers.subscriptionEditor.troubleshooting')} />
        <Panel>
          <SwitchRow
            onChange={fetchDirectlyField.onChange}
            subtitle={t('servers.subscriptionEditor.fetchDirectlyHint')}
            title={t('servers.subscription.fetchDirectly')}
            value={fetchDirectlyField.value}
          />
          <SwitchRow
            onChange={toggleDeviceId}
            subtitle={t('servers.subscriptionEditor.deviceIdHint')}
            title={t('servers.subscriptionEditor.deviceId')}
            value={deviceIdField.value !== null}
          />
        </Panel>
        <FormField
          control={control}
          hint={t('servers.subscriptionEditor.userAgentHint')}
          label={t('servers.subscriptionEditor.userAgent')}
          name="userAgent"
        />
      </ScrollContent>
    </EditorScreen>
  );
}
