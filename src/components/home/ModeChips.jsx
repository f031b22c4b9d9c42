import { useTranslation } from 'react-i18next';
import { Text, useTheme } from 'react-native-paper';
import useModeOptions from '../../hooks/useModeOptions';
import useSetting from '../../hooks/useSetting';
import ChoiceChips from '../ChoiceChips';
import Panel from '../Panel';

export default function ModeChips() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const options = useModeOptions();
  const [mode, setMode] = useSetting('mode');
  return (
    <Panel isPadded>
      <ChoiceChips
        label={t('common.routingMode')}
        onChange={setMode}
        options={options}
        value={mode}
      />
      <Text style={{ color: colors.onSurfaceVariant }} variant="bodySmall">
        {t(`common.modeHints.${mode}`)}
      </Text>
    </Panel>
  );
}
