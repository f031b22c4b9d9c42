import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardList from '../components/CardList';
import DiscardChangesDialog from '../components/DiscardChangesDialog';
import EmptyPreview from '../components/import/EmptyPreview';
import ImportTextField from '../components/import/ImportTextField';
import PreviewRow from '../components/import/PreviewRow';
import PreviewSummary from '../components/import/PreviewSummary';
import Scanner from '../components/import/Scanner';
import SourceButtons from '../components/import/SourceButtons';
import useCheckedEntries from '../components/import/useCheckedEntries';
import useFinishImport from '../components/import/useFinishImport';
import useImportPreview from '../components/import/useImportPreview';
import useImportSource from '../components/import/useImportSource';
import NoticeCard from '../components/NoticeCard';
import SaveButton from '../components/SaveButton';
import Screen from '../components/Screen';
import usePendingTask from '../hooks/usePendingTask';
import useRunThunk from '../hooks/useRunThunk';
import { saveImport } from '../store/serverImport';
import { SPACING } from '../utils/theme';

export default function ImportScreen({ route }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const finishImport = useFinishImport();
  const [isSaving, trackSave] = usePendingTask();
  const [typedText, setTypedText] = useState('');
  const { text, isScanning, isReading, replaceText, openSource } =
    useImportSource(route.params);
  const { preview, error, progress, isParsing } = useImportPreview(
    isScanning ? '' : text,
  );
  const { entries, isChecked, areAllChecked, toggleEntry, toggleAll } =
    useCheckedEntries(preview);
  const isBusy = isReading || isParsing || isSaving;
  // Hiding the last result at each keystroke would make it flicker.
  const isAwaitingPreview = isReading || (isParsing && text !== typedText);

  function editText(value) {
    setTypedText(value);
    replaceText(value);
  }

  function saveCheckedEntries() {
    const selection = {
      servers: preview.servers.filter(isChecked),
      subscriptions: preview.subscriptions.filter(isChecked),
    };
    trackSave(runThunk(finishImport(saveImport(selection))));
  }

  const header = (
    <View style={styles.header}>
      {text === route.params.text && (
        <NoticeCard message={t('import.fromLink')} />
      )}
      <SourceButtons onSelect={openSource} />
      {isScanning ? (
        <Scanner onScan={replaceText} />
      ) : (
        <View>
          <ImportTextField
            onChangeText={editText}
            onOverflow={() => openSource('paste')}
            text={text}
          />
          <PreviewSummary
            areAllChecked={areAllChecked}
            onToggleAll={toggleAll}
            preview={preview}
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      actions={
        <SaveButton
          disabled={isBusy || !entries.some(isChecked)}
          onPress={saveCheckedEntries}
        />
      }
      isLoading={isBusy}
      progress={progress}
      title={t('import.title')}>
      <CardList
        data={entries}
        ListEmptyComponent={
          !isScanning &&
          !isAwaitingPreview && (
            <EmptyPreview error={error} skipped={preview.skipped} />
          )
        }
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <PreviewRow
            entry={item}
            isChecked={isChecked(item)}
            onToggle={toggleEntry}
          />
        )}
      />
      <DiscardChangesDialog
        hasChanges={text !== '' && text === typedText && !isSaving}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium },
});
