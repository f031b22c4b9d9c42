import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useSetting from '../../hooks/useSetting';
import { SPACING } from '../../utils/theme';
import IconAction from '../IconAction';
import SearchField from '../SearchField';

/** The search field and the sort toggle. */
export default function ServerToolbar({ searchText, onChangeSearchText }) {
  const { t } = useTranslation();
  const [isSorted, setIsSorted] = useSetting('sortServersByLatency');
  return (
    <View style={styles.toolbar}>
      <SearchField
        label={t('servers.search')}
        onChangeText={onChangeSearchText}
        style={styles.search}
        value={searchText}
      />
      <IconAction
        icon={isSorted ? 'sort-clock-ascending' : 'sort'}
        isSelected={isSorted}
        label={t(
          isSorted ? 'servers.sortByListOrder' : 'servers.sortByLatency',
        )}
        onPress={() => setIsSorted(!isSorted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.medium,
  },
  search: { flex: 1 },
});
