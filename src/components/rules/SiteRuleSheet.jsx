import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listRuleScopes } from '../../formats/rules';
import useRunThunk from '../../hooks/useRunThunk';
import { addRule } from '../../store/rules';
import ChoiceChips from '../ChoiceChips';
import SectionTitle from '../SectionTitle';
import Sheet from '../Sheet';
import ModeNotice from './ModeNotice';
import OutcomeRows from './OutcomeRows';

/**
 * Saves a lasting choice for the site, host or app of `connection`, in one tap.
 * `notice` goes above the choices and `children` below them.
 */
export default function SiteRuleSheet({
  connection,
  appLabel,
  description,
  notice,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const [scopeIndex, setScopeIndex] = useState(0);
  const scopes = listRuleScopes(connection);
  const scope = scopes[scopeIndex];
  const name = scope?.matchType === 'app' ? appLabel : scope?.value;

  function saveRule(outcome) {
    const message = {
      code: `rules.always.saved.${outcome.action}`,
      values: { name },
    };
    // A choice for the site also replaces an earlier one for this host alone.
    const replacedMatches =
      scope.matchType === 'domainSuffix'
        ? scopes.filter(({ matchType }) => matchType === 'domain')
        : [];
    onDismiss();
    runThunk(addRule({ ...scope, ...outcome }, { replacedMatches, message }));
  }

  return (
    <Sheet
      description={description}
      onDismiss={onDismiss}
      title={connection.host || connection.ip}
      visible>
      {notice}
      <ModeNotice />
      {scopes.length > 1 && (
        <ChoiceChips
          label={t('rules.always.scope')}
          onChange={setScopeIndex}
          options={scopes.map(({ matchType }, index) => ({
            value: index,
            label: t(`rules.always.scopes.${matchType}`),
          }))}
          value={scopeIndex}
        />
      )}
      {scope && (
        <>
          <SectionTitle
            title={t(`rules.always.scopeHints.${scope.matchType}`, { name })}
          />
          <OutcomeRows onSelect={saveRule} />
        </>
      )}
      {children}
    </Sheet>
  );
}
