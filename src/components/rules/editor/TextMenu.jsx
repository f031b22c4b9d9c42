import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assertInputSize } from '../../../formats/inputLimit';
import useDevice from '../../../hooks/useDevice';
import useRunThunk from '../../../hooks/useRunThunk';
import { copyText } from '../../../store/clipboard';
import { AppError } from '../../../utils/AppError';
import { MAX_INPUT_BYTES, MAX_INPUT_MEGABYTES } from '../../../utils/limits';
import { joinPages } from '../../../utils/pagedText';
import ConfirmDialog from '../../ConfirmDialog';
import IconAction from '../../IconAction';
import OptionSheet from '../../OptionSheet';

/** The actions on the whole text, which the input holds only a page of. */
export default function TextMenu({ pagedText, onFind, onReplace }) {
  const { t } = useTranslation();
  const { clipboard, files } = useDevice();
  const runThunk = useRunThunk();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingText, setPendingText] = useState(null);

  function offerText(text) {
    assertInputSize(text);
    if (text.trim() === '') {
      throw new AppError('rules.text.nothingToInsert');
    }
    if (joinPages(pagedText).trim() === '') {
      onReplace(text);
    } else {
      setPendingText(text);
    }
  }

  const thunksByCommand = {
    find: onFind,
    paste: async () => offerText(await clipboard.readText()),
    async openFile() {
      const file = await files.pickFile();
      if (file?.size > MAX_INPUT_BYTES) {
        throw new AppError('errors.limit.inputSize', {
          megabytes: MAX_INPUT_MEGABYTES,
        });
      }
      if (file) {
        offerText(await file.readText());
      }
    },
    copy: dispatch => dispatch(copyText(joinPages(pagedText))),
  };
  const options = [
    { value: 'find', label: t('rules.text.find'), icon: 'magnify' },
    { value: 'paste', label: t('rules.text.paste'), icon: 'content-paste' },
    {
      value: 'openFile',
      label: t('rules.text.openFile'),
      icon: 'file-outline',
    },
    { value: 'copy', label: t('rules.text.copy'), icon: 'content-copy' },
  ];

  function replaceText() {
    setPendingText(null);
    onReplace(pendingText);
  }

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={t('rules.text.menu')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        onDismiss={() => setIsOpen(false)}
        onSelect={command => runThunk(thunksByCommand[command])}
        options={options}
        title={t('rules.text.title')}
        visible={isOpen}
      />
      <ConfirmDialog
        confirmLabel={t('rules.text.replace')}
        message={t('rules.text.replaceMessage')}
        onConfirm={replaceText}
        onDismiss={() => setPendingText(null)}
        title={t('rules.text.replaceTitle')}
        visible={pendingText !== null}
      />
    </>
  );
}
