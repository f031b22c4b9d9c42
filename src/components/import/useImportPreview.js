import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { previewImport } from '../../store/serverImport';
import { toErrorData } from '../../utils/AppError';

const EMPTY_RESULT = {
  text: '',
  preview: { servers: [], subscriptions: [], skipped: [] },
  error: null,
};

/** Parses `text` whenever it changes. The last preview stays while `isParsing`. */
export default function useImportPreview(text) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(EMPTY_RESULT);
  const [progress, setProgress] = useState(undefined);

  useEffect(() => {
    let isCurrent = true;
    function storeResult(fields) {
      if (isCurrent) {
        setResult({ ...EMPTY_RESULT, text, ...fields });
        setProgress(undefined);
      }
    }
    if (text === '') {
      storeResult({});
      return;
    }
    const onProgress = value => isCurrent && setProgress(value);
    dispatch(previewImport(text, { onProgress })).then(
      preview => storeResult({ preview }),
      error => storeResult({ error: toErrorData(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, text]);

  const { preview, error } = result;
  return { preview, error, progress, isParsing: result.text !== text };
}
