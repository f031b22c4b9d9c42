import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRuleConfig } from '../../store/parsedRuleConfig';
import { SPACING } from '../../utils/theme';
import NavigationRow from '../NavigationRow';
import Panel from '../Panel';
import SectionTitle from '../SectionTitle';
import ConfigNotices from './config/ConfigNotices';
import CountryRow from './CountryRow';
import ModeNotice from './ModeNotice';
import ResolverRow from './ResolverRow';
import SettingSwitch from './SettingSwitch';
import ToolTile from './ToolTile';

/** Everything on the Rules tab above the user's rules. */
export default function RulesHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConfigActive = useSelector(state =>
    Boolean(selectRuleConfig(state)?.active),
  );

  return (
    <View style={styles.header}>
      <ModeNotice />
      <View style={styles.tiles}>
        <ToolTile
          icon="map-marker-question-outline"
          label={t('rules.check.title')}
          routeName="RouteCheck"
        />
        <ToolTile
          icon="apps"
          label={t('rules.services.title')}
          routeName="Services"
        />
        <ToolTile
          icon="code-braces"
          label={t('rules.config.title')}
          routeName="RuleConfig"
        />
      </View>
      {isConfigActive && (
        <>
          <Panel>
            <NavigationRow
              icon="code-braces"
              onPress={() => navigation.navigate('RuleConfig')}
              subtitle={t('rules.config.order')}
              title={t('rules.config.inUse')}
              tone="tertiary"
            />
          </Panel>
          <ConfigNotices />
        </>
      )}
      <Panel>
        <SettingSwitch icon="home-city-outline" settingKey="localDirect" />
        <CountryRow />
        <ResolverRow />
      </Panel>
      <Panel>
        <SettingSwitch icon="television-play" settingKey="streamingProxy" />
        <SettingSwitch icon="eye-off-outline" settingKey="blockAds" />
      </Panel>
      <SectionTitle title={t('rules.userRules.title')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingBottom: SPACING.medium },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
});
