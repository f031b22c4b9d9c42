import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PROTOCOLS } from '../formats/protocols';
import { selectGroups, selectServers } from '../store/selectors';
import CardList from './CardList';
import ChoiceRow from './ChoiceRow';
import Panel from './Panel';
import SearchField from './SearchField';
import TargetAvatar from './TargetAvatar';

const SELECTED_TARGET = { id: null };

/** The searchable content of TargetPickerSheet. */
export default function TargetList({ value, onSelect }) {
  const { t } = useTranslation();
  const servers = useSelector(selectServers);
  const groups = useSelector(selectGroups);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim().toLowerCase());
  const targets = useMemo(
    () => [
      SELECTED_TARGET,
      ...groups
        .concat(servers)
        .filter(({ name }) => name.toLowerCase().includes(query)),
    ],
    [groups, query, servers],
  );

  function describeTarget(target) {
    if (target === SELECTED_TARGET) {
      return {
        icon: 'swap-horizontal',
        title: t('common.selectedTarget'),
        subtitle: t('common.selectedTargetHint'),
      };
    }
    return {
      leading: <TargetAvatar target={target} />,
      title: target.name,
      subtitle: target.memberIds
        ? t(`common.groupTypes.${target.type}`)
        : PROTOCOLS[target.protocol].label,
    };
  }

  return (
    <>
      <SearchField
        label={t('common.searchTargets')}
        onChangeText={setSearchText}
        value={searchText}
      />
      <CardList
        data={targets}
        keyExtractor={target => String(target.id)}
        renderItem={({ item: target }) => (
          <Panel>
            <ChoiceRow
              isChecked={target.id === value}
              onPress={() => onSelect(target.id)}
              titleLines={2}
              {...describeTarget(target)}
            />
          </Panel>
        )}
      />
    </>
  );
}
