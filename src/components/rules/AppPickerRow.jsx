import { useTranslation } from 'react-i18next';
import useInstalledApps from '../../hooks/useInstalledApps';
import Panel from '../Panel';
import PickerRow from './PickerRow';

/** Picks the package name of an installed app. */
export default function AppPickerRow({ value, onChange }) {
  const { t } = useTranslation();
  const { apps } = useInstalledApps();

  function createOptions() {
    return apps.map(({ packageName, label }) => ({
      value: packageName,
      label,
      description: packageName,
      icon: 'android',
    }));
  }

  return (
    <Panel>
      <PickerRow
        createOptions={createOptions}
        icon="android"
        onChange={onChange}
        subtitle={
          apps.find(app => app.packageName === value)?.label ??
          t('rules.editor.choose')
        }
        title={t('rules.editor.installedApp')}
        value={value}
      />
    </Panel>
  );
}
