import { saveChange } from './configuration';

/** @param {Partial<import('../types/configuration').Settings>} settings */
export function updateSettings(settings) {
  return saveChange({ settings });
}

/** Selects a server or group. The tunnel follows, as it does every change. */
export function switchTarget(selectedTargetId) {
  return updateSettings({ selectedTargetId });
}
