import { useTranslation } from 'react-i18next';

const MODES = ['rule', 'global', 'direct'];

/** The routing modes, as options for chips and sheets. */
export default function useModeOptions() {
  const { t } = useTranslation();
  return MODES.map(mode => ({
    value: mode,
    label: t(`common.modes.${mode}`),
    description: t(`common.modeHints.${mode}`),
  }));
}
