import { buildPrograms } from '../../dev/harness';
import { servePreview } from './servePreview';

/** WAYFORK_APP_URL points the tests at a preview that is already running. */
export default async function setUpTests() {
  await buildPrograms();
  if (!process.env.WAYFORK_APP_URL) {
    const preview = await servePreview();
    process.env.WAYFORK_APP_URL = preview.url;
    return preview.stop;
  }
}
