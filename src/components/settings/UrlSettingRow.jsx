import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isHttpUrl } from '../../formats/rules/destination';
import useDevice from '../../hooks/useDevice';
import useSetting from '../../hooks/useSetting';
import { getDefaultSettings } from '../../utils/defaultSettings';
import ActionButton from '../ActionButton';
import FormField from '../FormField';
import Row from '../Row';
import Sheet from '../Sheet';

/** Edits a setting that holds a URL. Unsaved text survives closing the sheet. */
export default function UrlSettingRow({ icon, settingKey }) {
  const { t } = useTranslation();
  const defaultUrl = getDefaultSettings(useDevice())[settingKey];
  const [url, setUrl] = useSetting(settingKey);
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({ values: { url: url ?? '' } });
  const title = t(`settings.urls.${settingKey}.title`);

  function saveUrl(newUrl) {
    setIsOpen(false);
    setUrl(newUrl);
  }

  const submitForm = handleSubmit(values => saveUrl(values.url.trim()));

  return (
    <>
      <Row
        icon={icon}
        onPress={() => setIsOpen(true)}
        subtitle={url ?? t('settings.urls.default')}
        subtitleLines={1}
        title={title}
      />
      <Sheet
        description={t(`settings.urls.${settingKey}.description`)}
        onDismiss={() => setIsOpen(false)}
        title={title}
        visible={isOpen}>
        <FormField
          control={control}
          inputMode="url"
          label={t('settings.urls.label')}
          name="url"
          onSubmitEditing={submitForm}
          rules={{
            validate: text => isHttpUrl(text.trim()) || 'settings.urls.invalid',
          }}
        />
        <ActionButton
          label={t('common.save')}
          mode="contained"
          onPress={submitForm}
        />
        {url !== defaultUrl && (
          <ActionButton
            label={t('settings.urls.reset')}
            onPress={() => saveUrl(defaultUrl)}
          />
        )}
      </Sheet>
    </>
  );
}
