import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { isHttpUrl } from '../../../formats/rules';
import useRunThunk from '../../../hooks/useRunThunk';
import { selectRuleConfig } from '../../../store/parsedRuleConfig';
import {
  hasLocalEdits,
  loadRemoteRuleConfig,
  updateRuleConfig,
} from '../../../store/ruleConfig';
import { refreshRuleLists } from '../../../store/ruleConfigLists';
import { toErrorData } from '../../../utils/AppError';
import ActionButton from '../../ActionButton';
import ChoiceChips from '../../ChoiceChips';
import FormField from '../../FormField';
import NoticeCard from '../../NoticeCard';
import SectionTitle from '../../SectionTitle';
import Sheet from '../../Sheet';
import { createIntervalOptions, DEFAULT_UPDATE_HOURS } from './updateIntervals';

function validateUrl(text) {
  return isHttpUrl(text.trim()) || 'common.invalidUrl';
}

/** It stays mounted while hidden, so that a dismissal loses no typed text. */
export default function RemoteConfigSheet({ visible, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const config = useSelector(selectRuleConfig);
  const [loadError, setLoadError] = useState(null);
  const { control, formState, handleSubmit } = useForm({
    values: config?.remoteUrl
      ? { url: config.remoteUrl, hours: config.autoUpdateHours }
      : { url: '', hours: DEFAULT_UPDATE_HOURS },
  });
  const { field: hoursField } = useController({ control, name: 'hours' });

  const loadConfig = handleSubmit(async ({ url, hours }) => {
    setLoadError(null);
    try {
      await dispatch(
        loadRemoteRuleConfig({ remoteUrl: url.trim(), autoUpdateHours: hours }),
      );
      onDismiss();
      runThunk(refreshRuleLists());
    } catch (error) {
      setLoadError(toErrorData(error));
    }
  });

  function removeUrl() {
    onDismiss();
    runThunk(
      updateRuleConfig({
        remoteUrl: null,
        autoUpdateHours: null,
        lastFetchedAt: null,
        lastError: null,
      }),
    );
  }

  return (
    <Sheet
      description={t('rules.remote.description')}
      onDismiss={onDismiss}
      title={t('rules.remote.title')}
      visible={visible}>
      <FormField
        control={control}
        inputMode="url"
        label={t('rules.remote.url')}
        name="url"
        onSubmitEditing={loadConfig}
        rules={{ validate: validateUrl }}
      />
      {loadError && (
        <NoticeCard
          message={t(loadError.code, loadError.values)}
          title={t('rules.remote.loadFailed')}
          tone="error"
        />
      )}
      <SectionTitle title={t('rules.remote.interval')} />
      <ChoiceChips
        label={t('rules.remote.interval')}
        onChange={hoursField.onChange}
        options={createIntervalOptions(t, hoursField.value)}
        value={hoursField.value}
      />
      {hasLocalEdits(config) && (
        <NoticeCard message={t('rules.remote.replaceMessage')} tone="warning" />
      )}
      <ActionButton
        disabled={formState.isSubmitting}
        label={t(
          hasLocalEdits(config)
            ? 'rules.remote.loadAndReplace'
            : 'rules.remote.load',
        )}
        loading={formState.isSubmitting}
        mode="contained"
        onPress={loadConfig}
      />
      {Boolean(config?.remoteUrl) && (
        <ActionButton label={t('rules.remote.remove')} onPress={removeUrl} />
      )}
    </Sheet>
  );
}
