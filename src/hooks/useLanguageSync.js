import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../locales';
import useDevice from './useDevice';
import useIsAppVisible from './useIsAppVisible';
import useSetting from './useSetting';

/** Applies the chosen language, or the system's, which can change while hidden. */
export default function useLanguageSync() {
  const { i18n } = useTranslation();
  const { system } = useDevice();
  const [chosenLanguage] = useSetting('language');
  const isVisible = useIsAppVisible();

  useLayoutEffect(() => {
    const language = resolveLanguage(chosenLanguage, system.getLocales());
    system.setLayoutDirection(i18n.dir(language));
    if (isVisible && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [chosenLanguage, i18n, isVisible, system]);
}
