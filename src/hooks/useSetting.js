import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/selectors';
import { updateSettings } from '../store/settings';
import useRunThunk from './useRunThunk';

/**
 * @param {keyof import('../types/configuration').Settings} key
 * @returns {[*, (value: *) => Promise<boolean>]} the setting and its setter
 */
export default function useSetting(key) {
  const runThunk = useRunThunk();
  const value = useSelector(state => selectSettings(state)[key]);
  const saveValue = useCallback(
    newValue => runThunk(updateSettings({ [key]: newValue })),
    [key, runThunk],
  );
  return [value, saveValue];
}
