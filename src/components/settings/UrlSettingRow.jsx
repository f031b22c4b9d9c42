import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHttpUrl } from '../../formats/rules/destination';
import useDevice from '../../hooks/useDevice';
import useSetting from '../../hooks/useSetting';
import { getDefaultSettings } from '../../utils/defaultSettings';
import ActionButton from '../ActionButton';
import Row from '../Row';
import UrlSheet from '../UrlSheet';

/** Edits a setting that holds a URL. */
export default function UrlSettingRow({ icon, settingKey }) {
  const { t } = useTranslation();
  const defaultUrl = getDefaultSettings(useDevice())[settingKey];
  const [url, setUrl] = useSetting(settingKey);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.urls.${settingKey}.title`);

  function saveUrl(newUrl) {
    setIsOpen(false);
    setUrl(newUrl);
  }

  return (
    <>
      <Row
        icon={icon}
        onPress={() => setIsOpen(true)}
        subtitle={url ?? t('settings.urls.default')}
        subtitleLines={1}
        title={title}
      />
      <UrlSheet
        description={t(`settings.urls.${settingKey}.description`)}
        label={t('settings.urls.label')}
        onDismiss={() => setIsOpen(false)}
        onSave={saveUrl}
        title={title}
        url={url ?? ''}
        validateUrl={text => isHttpUrl(text) || 'common.invalidUrl'}
        visible={isOpen}>
        {url !== defaultUrl && (
          <ActionButton
            label={t('settings.urls.reset')}
            onPress={() => saveUrl(defaultUrl)}
          />
        )}
      </UrlSheet>
    </>
  );
}
