import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DiscardChangesDialog from '../components/DiscardChangesDialog';
import CheckSummary from '../components/rules/editor/CheckSummary';
import CodeInput from '../components/rules/editor/CodeInput';
import FindSheet from '../components/rules/editor/FindSheet';
import PageBar from '../components/rules/editor/PageBar';
import ProblemSheet from '../components/rules/editor/ProblemSheet';
import TextMenu from '../components/rules/editor/TextMenu';
import useRuleTextCheck from '../components/rules/editor/useRuleTextCheck';
import SaveButton from '../components/SaveButton';
import Screen from '../components/Screen';
import { normalizeText } from '../formats/text';
import useRunThunk from '../hooks/useRunThunk';
import { showMessage } from '../store/messages';
import { selectRuleConfig } from '../store/parsedRuleConfig';
import { saveRuleText } from '../store/ruleConfig';
import { refreshRuleLists } from '../store/ruleConfigLists';
import { editPage, joinPages, openPageAtLine } from '../utils/pagedText';

export default function RuleConfigEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const config = useSelector(selectRuleConfig);
  const [pagedText, setPagedText] = useState(() =>
    openPageAtLine(normalizeText(config?.text ?? ''), 1),
  );
  // Each jump remounts the input, which resets its scroll position and caret.
  const [jump, setJump] = useState({ count: 0, line: null });
  const [hasChanges, setHasChanges] = useState(false);
  const [saveProgress, setSaveProgress] = useState(null);
  const [listedProblems, setListedProblems] = useState(null);
  const [isFinding, setIsFinding] = useState(false);
  const check = useRuleTextCheck(pagedText);
  const isSaving = saveProgress !== null;

  function openPage(newPagedText, line = null) {
    setPagedText(newPagedText);
    setJump({ count: jump.count + 1, line });
  }

  function goToLine(line) {
    setListedProblems(null);
    setIsFinding(false);
    openPage(openPageAtLine(joinPages(pagedText), line), line);
  }

  function changePage(text) {
    setHasChanges(true);
    setPagedText(editPage(pagedText, normalizeText(text)));
  }

  function replaceText(text) {
    setHasChanges(true);
    openPage(openPageAtLine(normalizeText(text), 1));
  }

  async function saveAndLeave(dispatch) {
    const { errors, warnings } = await dispatch(
      saveRuleText(joinPages(pagedText), { onProgress: setSaveProgress }),
    );
    if (errors.length > 0) {
      setListedProblems({ errors, warnings });
      return;
    }
    dispatch(
      showMessage({
        code: config?.autoUpdateHours
          ? 'rules.text.savedWithoutUpdates'
          : 'rules.text.saved',
      }),
    );
    runThunk(refreshRuleLists());
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveText() {
    if (!hasChanges) {
      navigation.goBack();
      return;
    }
    setSaveProgress(0);
    await runThunk(saveAndLeave);
    setSaveProgress(null);
  }

  const actions = (
    <>
      <TextMenu
        onFind={() => setIsFinding(true)}
        onReplace={replaceText}
        pagedText={pagedText}
      />
      <SaveButton disabled={isSaving} onPress={saveText} />
    </>
  );

  return (
    <Screen
      actions={actions}
      isLoading={isSaving}
      progress={saveProgress}
      title={t('rules.text.title')}>
      <CheckSummary
        check={check}
        onOpenProblems={() => setListedProblems(check)}
      />
      <CodeInput
        key={jump.count}
        check={check}
        firstLine={pagedText.firstLine}
        isReadOnly={isSaving}
        markedLine={jump.line}
        onChangeText={changePage}
        value={pagedText.page}
      />
      <PageBar onOpenPage={openPage} pagedText={pagedText} />
      {listedProblems && (
        <ProblemSheet
          errors={listedProblems.errors}
          onDismiss={() => setListedProblems(null)}
          onSelectLine={goToLine}
          warnings={listedProblems.warnings}
        />
      )}
      {isFinding && (
        <FindSheet
          onDismiss={() => setIsFinding(false)}
          onSelectLine={goToLine}
          pagedText={pagedText}
        />
      )}
      <DiscardChangesDialog hasChanges={hasChanges && !isSaving} />
    </Screen>
  );
}
