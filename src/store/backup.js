import { format } from 'date-fns/format';
import { assertBackupSize, formatBackup, parseBackup } from '../formats/backup';
import { runInSlices, yieldToEventLoop } from '../utils/timeSlicing';
import { replaceConfiguration } from './configuration';
import { loadLatencies } from './latencies';
import { selectConfiguration } from './selectors';

export function shareBackup() {
  return async (dispatch, getState, { device }) => {
    // The progress bar appears before the first slice.
    await yieldToEventLoop();
    const text = await runInSlices(
      formatBackup(selectConfiguration(getState())),
    );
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
  return async dispatch => {
    await dispatch(replaceConfiguration(backup));
    await dispatch(loadLatencies());
  };
}
