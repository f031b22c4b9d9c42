import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useNextFrameValue from '../hooks/useNextFrameValue';
import useScrollReset from '../hooks/useScrollReset';
import { selectGroups, selectServers } from '../store/selectors';
import CardList from './CardList';
import ChoiceRow from './ChoiceRow';
import Panel from './Panel';
import SearchField from './SearchField';
import TargetAvatar from './TargetAvatar';
import { describeTarget, getTargetTitle } from './targetLabels';

const SELECTED_TARGET = { id: null };

/** The searchable content of TargetPickerSheet. */
export default function TargetList({ value, onSelect }) {
  const { t } = useTranslation();
  const servers = useSelector(selectServers);
  const groups = useSelector(selectGroups);
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset(searchText);
  const query = useNextFrameValue(searchText.trim().toLowerCase());
  const targets = useMemo(
    () => [
      SELECTED_TARGET,
      ...groups
        .concat(servers)
        .filter(({ name }) => name.toLowerCase().includes(query)),
    ],
    [groups, query, servers],
  );

  function getRowProps(target) {
    if (target === SELECTED_TARGET) {
      return {
        icon: 'swap-horizontal',
        title: t('common.selectedTarget'),
        subtitle: t('common.selectedTargetHint'),
      };
    }
    return {
      leading: <TargetAvatar target={target} />,
      title: getTargetTitle(target),
      subtitle: describeTarget(t, target),
    };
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
        data={targets}
        keyExtractor={target => String(target.id)}
        renderItem={({ item: target }) => (
          <Panel>
            <ChoiceRow
              isChecked={target.id === value}
              onPress={() => onSelect(target.id)}
              titleLines={2}
              {...getRowProps(target)}
            />
          </Panel>
        )}
      />
    </>
  );
}
