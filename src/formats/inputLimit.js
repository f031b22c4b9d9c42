import { AppError } from '../utils/AppError';
import {
  MAX_INPUT_BYTES,
  MAX_INPUT_MEGABYTES,
  MAX_SERVER_COUNT,
} from '../utils/limits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Whether `text` takes more than `maxByteCount` bytes as UTF-8. */
export function exceedsByteCount(text, maxByteCount) {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) {
    return false;
  }
  return (
    text.length > maxByteCount ||
    new TextEncoder().encode(text).length > maxByteCount
  );
}

/** Throws an AppError if `text` exceeds MAX_INPUT_BYTES as UTF-8. */
export function assertInputSize(text) {
  if (exceedsByteCount(text, MAX_INPUT_BYTES)) {
    throw new AppError('errors.limit.inputSize', {
      megabytes: MAX_INPUT_MEGABYTES,
    });
  }
}

/** Throws an AppError if `serverCount` exceeds MAX_SERVER_COUNT. */
export function assertServerCount(serverCount) {
  if (serverCount > MAX_SERVER_COUNT) {
    throw new AppError('errors.limit.serverCount', { count: MAX_SERVER_COUNT });
  }
}
