import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Logo from '../components/Logo';
import NavigationRow from '../components/NavigationRow';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import useDevice from '../hooks/useDevice';
import useRunThunk from '../hooks/useRunThunk';
import { SPACING } from '../utils/theme';

const CREDITS = [
  ['sing-box', 'GPL-3.0', 'https://github.com/SagerNet/sing-box'],
  ['Xray-core', 'MPL-2.0', 'https://github.com/XTLS/Xray-core'],
  ['Tailscale', 'BSD-3-Clause', 'https://github.com/tailscale/tailscale'],
  ['RE2JS', 'MIT', 'https://github.com/le0pard/re2js'],
  ['IP Geolocation by DB-IP', 'CC BY 4.0', 'https://db-ip.com'],
  [
    'AdGuard filters',
    'GPL-3.0',
    'https://github.com/AdguardTeam/AdguardFilters',
  ],
  [
    'Name Suggestion Index',
    'BSD-3-Clause',
    'https://github.com/osmlab/name-suggestion-index',
  ],
  ['Unicode CLDR', 'Unicode-3.0', 'https://cldr.unicode.org'],
  ['Public Suffix List', 'MPL-2.0', 'https://publicsuffix.org'],
];

export default function AboutScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { links, system } = useDevice();
  const runThunk = useRunThunk();
  const { version, model, systemVersion } = system.getAppInfo();
  const captionStyle = [styles.caption, { color: colors.onSurfaceVariant }];

  return (
    <Screen title={t('settings.about.title')}>
      <ScrollContent>
        <View style={styles.heading}>
          <Logo />
          <Text style={{ color: colors.primary }} variant="headlineSmall">
            {t('common.appName')}
          </Text>
          <Text variant="labelLarge">
            {t('settings.about.version', { version })}
          </Text>
          <Text selectable style={captionStyle} variant="bodySmall">
            {model} · {systemVersion}
          </Text>
        </View>

        <SectionTitle title={t('settings.about.privacy')} />
        <Panel isPadded>
          <Text variant="bodyMedium">{t('settings.about.privacyPromise')}</Text>
          <Text variant="bodyMedium">
            {t('settings.about.privacyRequests')}
          </Text>
        </Panel>

        <SectionTitle title={t('settings.about.credits')} />
        <Panel>
          {CREDITS.map(([name, license, url]) => (
            <NavigationRow
              key={name}
              isExternal
              onPress={() => runThunk(() => links.openUrl(url))}
              subtitle={license}
              title={name}
            />
          ))}
        </Panel>
        <Text style={captionStyle} variant="bodySmall">
          {t('settings.about.license')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.small, padding: SPACING.large },
  caption: { textAlign: 'center' },
});
