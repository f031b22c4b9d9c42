import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useScrollReset from '../../hooks/useScrollReset';
import CardList from '../CardList';
import ChoiceRow from '../ChoiceRow';
import NoMatches from '../NoMatches';
import Panel from '../Panel';
import SearchField from '../SearchField';
import SquareAvatar from '../SquareAvatar';

/**
 * A searchable list of radio buttons, for a full-height Sheet.
 * @param {Object} props
 * @param {{value: ?string, label: string, description?: string, icon?: string, emoji?: string}[]} props.options
 */
export default function PickerList({ options, value, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset(searchText);
  const query = searchText.trim().toLowerCase();
  const matches = options.filter(option =>
    `${option.label}\n${option.value ?? ''}`.toLowerCase().includes(query),
  );

  function renderOption({ item: option }) {
    return (
      <Panel>
        <ChoiceRow
          isChecked={option.value === value}
          leading={
            <SquareAvatar
              emoji={option.emoji}
              icon={option.icon}
              tone={option.emoji ? 'neutral' : 'secondary'}
            />
          }
          onPress={() => onSelect(option.value)}
          subtitle={option.description}
          title={option.label}
        />
      </Panel>
    );
  }

  return (
    <>
      <SearchField
        label={t('common.search')}
        onChangeText={setSearchText}
        value={searchText}
      />
      <CardList
        ref={listRef}
        data={matches}
        keyExtractor={option => String(option.value)}
        ListEmptyComponent={NoMatches}
        renderItem={renderOption}
      />
    </>
  );
}
