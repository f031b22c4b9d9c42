import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationRow from '../NavigationRow';
import Panel from '../Panel';
import Row from '../Row';
import TargetPickerSheet from '../TargetPickerSheet';
import { ACTION_STYLES } from './routeActions';

/**
 * The lasting choices for a site, app or service. `children` are further rows.
 * @param {Object} props
 * @param {?string} [props.targetId] - the proxy target in force, if any
 * @param {(outcome: {action: string, targetId: ?string}) => void} props.onSelect
 */
export default function OutcomeRows({ targetId, onSelect, children }) {
  const { t } = useTranslation();
  const [isPickingTarget, setIsPickingTarget] = useState(false);

  function renderAction(action, subtitle) {
    return (
      <Row
        onPress={() => onSelect({ action, targetId: null })}
        subtitle={subtitle}
        title={t(`rules.always.${action}`)}
        {...ACTION_STYLES[action]}
      />
    );
  }

  return (
    <Panel>
      {renderAction('proxy', t('rules.always.proxyHint'))}
      <NavigationRow
        icon="server-outline"
        onPress={() => setIsPickingTarget(true)}
        subtitle={t('rules.always.targetHint')}
        title={t('rules.always.target')}
        tone="primary"
      />
      {renderAction('direct')}
      {renderAction('reject')}
      {children}
      <TargetPickerSheet
        onDismiss={() => setIsPickingTarget(false)}
        onSelect={pickedId => onSelect({ action: 'proxy', targetId: pickedId })}
        title={t('rules.editor.target')}
        value={targetId}
        visible={isPickingTarget}
      />
    </Panel>
  );
}
