import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../ActionButton';
import ListSheet from '../ListSheet';
import Panel from '../Panel';
import Row from '../Row';
import { describeSkippedEntry } from './describeSkippedEntry';

/**
 * "skipped (n)", which opens a sheet with the reason for each entry.
 * @param {Object} props
 * @param {import('../../store/serverImport').SkippedEntry[]} props.skipped
 */
export default function SkippedButton({ skipped }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (skipped.length === 0) {
    return null;
  }
  return (
    <>
      <ActionButton
        compact
        icon="information-outline"
        label={t('import.skipped.button', { count: skipped.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ListSheet
          items={skipped}
          onDismiss={() => setIsOpen(false)}
          renderItem={entry => (
            <Panel>
              <Row
                subtitle={describeSkippedEntry(t, entry)}
                title={
                  entry.name ?? t('import.skipped.line', { line: entry.line })
                }
                titleLines={2}
              />
            </Panel>
          )}
          title={t('import.skipped.title')}
        />
      )}
    </>
  );
}
