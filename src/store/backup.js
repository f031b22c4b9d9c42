import { format } from 'date-fns/format';
import { writeConfiguration } from '../db/configuration';
import { assertBackupSize, formatBackup, parseBackup } from '../formats/backup';
import { AppError } from '../utils/AppError';
import { runInSlices, yieldToEventLoop } from '../utils/timeSlicing';
import { loadConfiguration } from './configuration';
import { loadLatencies } from './latencies';
import { selectConfiguration } from './selectors';

export function shareBackup() {
  return async (dispatch, getState, { device }) => {
    // The progress bar appears before a large configuration is serialized.
    await yieldToEventLoop();
    const text = formatBackup(selectConfiguration(getState()));
    const fileName = `wayfork-backup-${format(Date.now(), 'yyyy-MM-dd')}.json`;
    await device.files.shareJsonFile(fileName, text);
  };
}

/**
 * Validates a backup and changes nothing.
 * @param {import('../types/device').PickedFile} file
 */
export async function readBackup(file) {
  assertBackupSize(file.size);
  return runInSlices(parseBackup(await file.readText()));
}

/** @param backup - the result of `readBackup` */
export function restoreBackup(backup) {
  return async (dispatch, getState, { database }) => {
    try {
      await writeConfiguration(database, backup);
    } catch {
      throw new AppError('errors.saveFailed');
    }
    await dispatch(loadConfiguration());
    await dispatch(loadLatencies());
  };
}
