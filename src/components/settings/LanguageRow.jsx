import { useTranslation } from 'react-i18next';
import useDevice from '../../hooks/useDevice';
import useSetting from '../../hooks/useSetting';
import { LANGUAGES, resolveLanguage } from '../../locales';
import OptionRow from '../OptionRow';

export default function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { system } = useDevice();
  const [language, saveLanguage] = useSetting('language');
  const options = [
    { value: null, label: t('settings.systemLanguage') },
    ...Object.entries(LANGUAGES).map(([value, { name }]) => ({
      value,
      label: name,
    })),
  ];

  async function changeLanguage(newLanguage) {
    const direction = i18n.dir(
      resolveLanguage(newLanguage, system.getLocales()),
    );
    const isSaved = await saveLanguage(newLanguage);
    const needsReload = isSaved && system.setLayoutDirection(direction);
    if (needsReload) {
      await system.reloadApp();
    }
  }

  return (
    <OptionRow
      icon="translate"
      onChange={changeLanguage}
      options={options}
      title={t('settings.language')}
      value={language}
    />
  );
}
