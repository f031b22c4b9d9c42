/** An expected failure that a screen shows to the user in their language. */
export class AppError extends Error {
  /**
   * @param {string} code - a translation key
   * @param {Object} [values] - interpolation values, never a secret
   */
  constructor(code, values = {}) {
    super(`${code} ${JSON.stringify(values)}`);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

/**
 * Drops the message of an unexpected error, which can contain a URL or password.
 * @returns {import('../types/formats').ErrorData}
 */
export function toErrorData(error) {
  return error instanceof AppError
    ? { code: error.code, values: error.values }
    : { code: 'errors.unexpected', values: {} };
}
