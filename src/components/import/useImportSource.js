import { useCallback, useEffect, useState } from 'react';
import useRunThunk from '../../hooks/useRunThunk';
import { readImportText } from '../../store/serverImport';

/**
 * The text to import. It opens the route's source at once.
 * @param {{source: 'paste'|'scan'|'file'|'link', text?: string}} params
 */
export default function useImportSource(params) {
  const runThunk = useRunThunk();
  const [text, setText] = useState(params.text ?? '');
  const [isScanning, setIsScanning] = useState(params.source === 'scan');
  const [isReading, setIsReading] = useState(params.source === 'paste');

  const replaceText = useCallback(newText => {
    setText(newText);
    setIsScanning(false);
  }, []);

  const openSource = useCallback(
    async source => {
      if (source === 'scan') {
        setIsScanning(true);
        return;
      }
      setIsReading(true);
      await runThunk(async dispatch => {
        const newText = await dispatch(readImportText(source));
        if (newText !== null) {
          replaceText(newText);
        }
      });
      setIsReading(false);
    },
    [replaceText, runThunk],
  );

  useEffect(() => {
    if (params.source !== 'link') {
      openSource(params.source);
    }
  }, [openSource, params.source]);

  return { text, isScanning, isReading, replaceText, openSource };
}
