export const START_TIME = Date.now();

/** @returns {import('../../src/types/tunnel').Session} newer for a higher `index` */
export function createSession(index, fields) {
  return {
    id: `session-${index}`,
    startedAt: START_TIME + index,
    network: 'tcp',
    host: `site${index}.example`,
    ip: '',
    port: 443,
    appPackage: 'com.example.browser',
    ruleId: 'builtin:final',
    ruleText: 'FINAL',
    action: 'proxy',
    serverId: 'server-1',
    serverName: "O'Hare",
    upBytes: 10,
    downBytes: 20,
    durationMs: 30,
    open: false,
    failure: null,
    ...fields,
  };
}
