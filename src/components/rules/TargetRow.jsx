import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectTarget } from '../../store/selectors';
import DropdownRow from '../DropdownRow';
import Panel from '../Panel';
import TargetAvatar from '../TargetAvatar';
import TargetPickerSheet from '../TargetPickerSheet';

/** Picks the server or group of a proxy rule. */
export default function TargetRow({ value, onChange }) {
  const { t } = useTranslation();
  const target = useSelector(state => selectTarget(state, value));
  const [isOpen, setIsOpen] = useState(false);

  function describeTarget() {
    if (target) {
      return {
        leading: <TargetAvatar target={target} />,
        subtitle: target.name,
      };
    }
    return value === null
      ? { icon: 'swap-horizontal', subtitle: t('common.selectedTarget') }
      : {
          icon: 'alert-outline',
          tone: 'warning',
          subtitle: t('rules.targetDeleted'),
        };
  }

  return (
    <Panel>
      <DropdownRow
        onPress={() => setIsOpen(true)}
        title={t('rules.editor.target')}

        {...describeTarget()}
      />
      <TargetPickerSheet
        onDismiss={() => setIsOpen(false)}
        onSelect={onChange}
        title={t('rules.editor.target')}
        value={value}
        visible={isOpen}
      />
    </Panel>
  );
}
