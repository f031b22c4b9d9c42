import { useTranslation } from 'react-i18next';
import useSetting from '../../hooks/useSetting';
import NoticeCard from '../NoticeCard';

/** Says that rules have no effect while the routing mode is not Rule. */
export default function ModeNotice({ style }) {
  const { t } = useTranslation();
  const [mode, setMode] = useSetting('mode');
  if (mode === 'rule') {
    return null;
  }
  return (
    <NoticeCard
      actions={[
        { label: t('rules.modeNotice.action'), onPress: () => setMode('rule') },
      ]}
      message={t('rules.modeNotice.message', {
        mode: t(`common.modes.${mode}`),
      })}
      style={style}
      title={t('rules.modeNotice.title')}
      tone="warning"
    />
  );
}
