import IMPORT_LINK_SCHEMES from './importLinkSchemes.json';
import { SHARE_LINK_SCHEMES } from './protocols';

/** @type {import('../types/tunnel').ControlCommand[]} */
export const CONTROL_COMMANDS = ['start', 'stop', 'toggle'];

const APP_SCHEME = 'wayfork';
const IMPORT_SCHEMES = [...SHARE_LINK_SCHEMES, ...IMPORT_LINK_SCHEMES];

export function formatControlLink(command, key) {
  return `${APP_SCHEME}://${command}?key=${key}`;
}

/**
 * Classifies a link that opened the app.
 * @returns {{type: 'control', command: string, key: ?string}|{type: 'import'|'automation'|'unknown'}}
 */
export function parseAppLink(url) {
  const [, scheme, host] =
    /^([^:]+):\/\/([^/?#]*)/.exec(url.toLowerCase()) ?? [];
  if (scheme !== APP_SCHEME) {
    return {
      type: IMPORT_SCHEMES.includes(scheme) ? 'import' : 'unknown',
    };
  }
  if (CONTROL_COMMANDS.includes(host)) {
    const key = /[?&]key=([^&#]+)/.exec(url)?.[1] ?? null;
    return { type: 'control', command: host, key };
  }
  return {
    type: host === 'import' || host === 'automation' ? host : 'unknown',
  };
}
