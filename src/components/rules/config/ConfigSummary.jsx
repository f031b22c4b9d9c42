import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countRules } from '../../../formats/rules';
import useRunThunk from '../../../hooks/useRunThunk';
import { updateRuleConfig } from '../../../store/ruleConfig';
import { SPACING } from '../../../utils/theme';
import NavigationRow from '../../NavigationRow';
import Panel from '../../Panel';
import SwitchRow from '../../SwitchRow';
import ModeNotice from '../ModeNotice';
import ConfigNotices from './ConfigNotices';
import RemoteConfigRows from './RemoteConfigRows';

/** The config's switch, text and source, above its groups and lists. */
export default function ConfigSummary({
  config,
  parsedRuleConfig,
  onEditText,
  onEditUrl,
}) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  return (
    <View style={styles.summary}>
      <ModeNotice />
      <Panel>
        <SwitchRow
          icon="code-braces"
          onChange={active => runThunk(updateRuleConfig({ active }))}
          subtitle={t('rules.config.order')}
          title={t('rules.config.use')}
          value={config.active}
        />
        <NavigationRow
          icon="pencil-outline"
          onPress={onEditText}
          subtitle={
            parsedRuleConfig &&
            t('rules.ruleCount', { count: countRules(parsedRuleConfig) })
          }
          title={t('rules.config.editText')}
        />
        <RemoteConfigRows config={config} onEditUrl={onEditUrl} />
      </Panel>
      <ConfigNotices />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.medium, paddingBottom: SPACING.medium },
});
