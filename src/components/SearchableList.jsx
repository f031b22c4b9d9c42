import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useNextFrameValue from '../hooks/useNextFrameValue';
import useScrollReset from '../hooks/useScrollReset';
import CardList from './CardList';
import NoMatches from './NoMatches';
import SearchField from './SearchField';

/**
 * A search box over a CardList, which gets the other props. The query is the
 * trimmed text in lower case, and `renderItem` receives it as `extraData`.
 * @param {Object} props
 * @param {(query: string) => Array} props.findItems - runs again when its identity changes
 */
export default function SearchableList({
  findItems,
  searchLabel,
  ...listProps
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useNextFrameValue(searchText.trim().toLowerCase());
  const listRef = useScrollReset(query);
  const items = useMemo(() => findItems(query), [findItems, query]);
  return (
    <>
      <SearchField
        label={searchLabel ?? t('common.search')}
        onChangeText={setSearchText}
        value={searchText}
      />
      <CardList
        ref={listRef}
        data={items}
        extraData={query}
        ListEmptyComponent={query ? NoMatches : null}
        {...listProps}
      />
    </>
  );
}
