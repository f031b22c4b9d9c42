import { isWebUrl } from '../../formats/importLinks';
import { parseDestination } from '../../formats/rules/destination';

/** Whether `text` is an HTTP or HTTPS URL with a valid host and port. */
export function isValidUrl(text) {
  return isWebUrl(text) && parseDestination(text) !== null;
}
