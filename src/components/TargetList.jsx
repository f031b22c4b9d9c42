import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectGroups, selectServers } from '../store/selectors';
import ChoiceRow from './ChoiceRow';
import Panel from './Panel';
import SearchableList from './SearchableList';
import TargetAvatar from './TargetAvatar';
import { describeTarget, getTargetTitle } from './targetLabels';

const SELECTED_TARGET = { id: null };

/** The searchable content of TargetPickerSheet. */
export default function TargetList({ value, onSelect }) {
  const { t } = useTranslation();
  const servers = useSelector(selectServers);
  const groups = useSelector(selectGroups);

  function findTargets(query) {
    return [
      SELECTED_TARGET,
      ...groups
        .concat(servers)
        .filter(({ name }) => name.toLowerCase().includes(query)),
    ];
  }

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
    <SearchableList
      findItems={findTargets}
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
  );
}
