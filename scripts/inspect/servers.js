import { readFileSync } from 'node:fs';
import { getTlsServerName } from '../../src/formats/protocols';
import { parseServerList } from '../../src/formats/servers';
import { AppError } from '../../src/utils/AppError';
import { runToCompletion } from '../../src/utils/timeSlicing';

const REASONS_BY_ERROR_CODE = {
  'errors.limit.inputSize': 'input-too-large',
  'errors.limit.serverCount': 'too-many-servers',
};

/** Shows the SNI that the core sends, also where it is the server's address. */
function describeServer(server) {
  return server.params.tls
    ? { ...server, params: { ...server.params, sni: getTlsServerName(server) } }
    : server;
}

function inspectFile(filePath) {
  const text = readFileSync(filePath, 'utf8');
  try {
    const { servers, skipped } = runToCompletion(parseServerList(text));
    return { servers: servers.map(describeServer), skipped };
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const reason = REASONS_BY_ERROR_CODE[error.code];
    return { servers: [], skipped: [{ line: 1, reason }] };
  }
}

export default function inspectServers(filePaths) {
  return filePaths.map(inspectFile);
}
