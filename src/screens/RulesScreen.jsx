import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';
import MainFab from '../components/MainFab';
import Panel from '../components/Panel';
import Row from '../components/Row';
import { getListName } from '../components/rules/pickerOptions';
import RuleMenuSheet from '../components/rules/RuleMenuSheet';
import RuleRow from '../components/rules/RuleRow';
import RulesHeader from '../components/rules/RulesHeader';
import Screen from '../components/Screen';
import useAppLabels from '../hooks/useAppLabels';
import useRunThunk from '../hooks/useRunThunk';
import { moveRule } from '../store/rules';
import { selectRules } from '../store/selectors';
import { getCountryName } from '../utils/countryNames';
import { FAB_CLEARANCE, SPACING, TAB_ICONS } from '../utils/theme';

export default function RulesScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const runThunk = useRunThunk();
  const getAppLabel = useAppLabels();
  const rules = useSelector(selectRules);
  const [menuRule, setMenuRule] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const editRule = useCallback(
    rule => navigation.navigate('RuleEditor', { ruleId: rule.id }),
    [navigation],
  );

  function getRuleTitle({ matchType, value }) {
    switch (matchType) {
      case 'app':
        return getAppLabel(value);
      case 'geoip':
        return getCountryName(value, i18n.language);
      case 'ruleSet':
        return getListName(t, value);
      default:
        return value;
    }
  }

  const emptyList = (
    <Panel>
      <Row
        icon="playlist-plus"
        subtitle={t('rules.userRules.emptyHint')}
        title={t('rules.userRules.empty')}
        tone="neutral"
      />
    </Panel>
  );

  return (
    <Screen tabIcon={TAB_ICONS.Rules} title={t('common.tabs.Rules')}>
      <ReorderableList
        ref={listRef}
        contentContainerStyle={styles.content}
        data={rules}
        keyExtractor={rule => rule.id}
        ListEmptyComponent={emptyList}
        ListHeaderComponent={RulesHeader}
        onReorder={({ from, to }) => runThunk(moveRule(from, to))}
        renderItem={({ item }) => (
          <RuleRow
            onEdit={editRule}
            onOpenMenu={setMenuRule}
            rule={item}
            title={getRuleTitle(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
      />
      <MainFab
        label={t('rules.userRules.add')}
        onPress={() => navigation.navigate('RuleEditor')}
      />
      {menuRule && (
        <RuleMenuSheet
          onDismiss={() => setMenuRule(null)}
          onEdit={editRule}
          rule={menuRule}
          title={getRuleTitle(menuRule)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.medium, paddingBottom: FAB_CLEARANCE },
});
