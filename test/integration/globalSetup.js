import { buildPrograms } from '../../dev/harness/buildPrograms';

export default async function setUpIntegrationTests() {
  await buildPrograms();
}
