import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { reportFailure } from '../store/messages';

/**
 * @returns {(thunk: Function) => Promise<boolean>} a dispatch that shows a
 *   failure in the snackbar, and resolves to whether the thunk succeeded
 */
export default function useRunThunk() {
  const dispatch = useDispatch();
  return useCallback(thunk => dispatch(reportFailure(thunk)), [dispatch]);
}
