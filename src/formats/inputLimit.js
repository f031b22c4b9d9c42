import { AppError } from '../utils/AppError';
import {
  MAX_INPUT_BYTES,
  MAX_INPUT_MEGABYTES,
  MAX_SERVER_COUNT,
} from '../utils/limits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Throws an AppError if `text` exceeds MAX_INPUT_BYTES as UTF-8. */
export function assertInputSize(text) {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_INPUT_BYTES) {
    return;
  }
  if (
    text.length > MAX_INPUT_BYTES ||
    new TextEncoder().encode(text).length > MAX_INPUT_BYTES
  ) {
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
