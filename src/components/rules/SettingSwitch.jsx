import { useTranslation } from 'react-i18next';
import useSetting from '../../hooks/useSetting';
import SwitchRow from '../SwitchRow';

/** The switch of one built-in rule. */
export default function SettingSwitch({ settingKey, icon }) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useSetting(settingKey);
  return (
    <SwitchRow
      icon={icon}
      onChange={setIsOn}
      subtitle={t(`rules.${settingKey}.hint`)}
      title={t(`rules.${settingKey}.title`)}
      value={isOn}
    />
  );
}
