import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import useSetting from '../../hooks/useSetting';
import { SPACING } from '../../utils/theme';
import ChoiceChips from '../ChoiceChips';
import SearchField from '../SearchField';

/**
 * @param {Object} props
 * @param {import('./sessionFilter').SessionFilter} props.filter
 * @param {(changedFields: Object) => void} props.onChange
 */
export default function SessionFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const [isTailscaleEnabled] = useSetting('tailscaleEnabled');
  const kinds = [
    'all',
    'proxy',
    'direct',
    'reject',
    isTailscaleEnabled && 'tailscale',
    'failed',
  ].filter(Boolean);

  return (
    <View>
      <SearchField
        label={t('data.search')}
        onChangeText={searchText => onChange({ searchText })}
        value={filter.searchText}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}>
        <ChoiceChips
          label={t('data.filter')}
          onChange={kind => onChange({ kind })}
          options={kinds.map(kind => ({
            value: kind,
            label: t(`data.actions.${kind}`),
          }))}
          style={styles.chips}
          value={filter.kind}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexWrap: 'nowrap',
    paddingHorizontal: SPACING.medium,
    paddingVertical: 4,
  },
});
