import ChoiceRow from '../ChoiceRow';
import Panel from '../Panel';
import SearchableList from '../SearchableList';
import SquareAvatar from '../SquareAvatar';

/**
 * A searchable list of radio buttons, for a full-height Sheet.
 * @param {Object} props
 * @param {{value: ?string, label: string, description?: string, icon?: string, emoji?: string}[]} props.options
 */
export default function PickerList({ options, value, onSelect }) {
  function findOptions(query) {
    return options.filter(option =>
      `${option.label}\n${option.value ?? ''}`.toLowerCase().includes(query),
    );
  }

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
    <SearchableList
      findItems={findOptions}
      keyExtractor={option => String(option.value)}
      renderItem={renderOption}
    />
  );
}
