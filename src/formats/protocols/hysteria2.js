import { PASSWORD_FIELD, PASSWORD_USERINFO } from './shared/credentials';
import { defineProtocol } from './shared/defineProtocol';
import { isValidPort } from './shared/hosts';
import { buildSingBoxOutbound } from './shared/singBoxOutbound';
import {
  CERTIFICATE_PIN_FIELD,
  FIXED_TLS_FIELD,
  TLS_OPTION_FIELDS,
} from './shared/tlsFields';

const MIN_HOP_INTERVAL_SEC = 5;
const HOP_INTERVAL = /^\d{1,9}(?:-\d+)?s?$/;
const PORT_LIST = /^\d+(?:-\d+)?(?:,\d+(?:-\d+)?){0,63}$/;
const BANDWIDTH = /^(\d{1,6}(?:\.\d+)?) ?([kmg])(?:(b)(?:ps)?)?$/i;
const MEGABITS_BY_PREFIX = { k: 0.001, m: 1, g: 1000 };

function parsePortRanges(ports) {
  return ports.split(',').map(range => {
    const [first, last = first] = range.split('-').map(Number);
    return { first, last };
  });
}

function isValidPortList(ports) {
  return (
    PORT_LIST.test(ports) &&
    parsePortRanges(ports).every(
      ({ first, last }) =>
        isValidPort(first) && isValidPort(last) && first <= last,
    )
  );
}

/** Converts text such as '30 Mbps' or '1 GBps' to megabits per second. */
function parseBandwidth(value) {
  const match = BANDWIDTH.exec(value);
  if (!match) {
    return value === 0 ? '' : value;
  }
  const [, amount, prefix, unit] = match;
  const bitsPerUnit = unit === 'B' ? 8 : 1;
  const megabits = amount * MEGABITS_BY_PREFIX[prefix.toLowerCase()];
  return Math.ceil(megabits * bitsPerUnit) || '';
}

export default defineProtocol({
  key: 'hysteria2',
  label: 'Hysteria 2',
  shortLabel: 'HY',
  fields: [
    {
      ...PASSWORD_FIELD,
      clash: ['password', 'auth'],
      conf: ['password', 'auth'],
      required: false,
    },
    {
      key: 'ports',
      kind: 'text',
      link: ['mport', 'ports'],
      clash: ['ports'],
      conf: ['port-hopping', 'server-ports', 'ports'],
      normalize: ports =>
        ports.replaceAll(' ', '').replace(/[;/]/g, ',').replaceAll(':', '-'),
      isValid: isValidPortList,
      invalidReason: 'ports',
    },
    {
      key: 'hopIntervalSec',
      kind: 'number',
      link: ['hop-interval', 'hop_interval', 'hopInterval'],
      clash: ['hop-interval'],
      conf: ['port-hopping-interval', 'hop-interval'],
      appliesTo: params => params.ports,
      normalize: value =>
        (HOP_INTERVAL.test(value) ? parseInt(value, 10) : value) || '',
      isValid: seconds => seconds >= MIN_HOP_INTERVAL_SEC,
      invalidReason: 'hop-interval',
    },
    {
      key: 'obfs',
      kind: 'choice',
      choices: ['salamander', 'gecko'],
      aliases: { none: '' },
      link: ['obfs'],
      clash: ['obfs'],
      conf: ['obfs'],
    },
    {
      key: 'obfsPassword',
      kind: 'secret',
      link: ['obfs-password', 'obfs_password', 'obfsParam'],
      clash: ['obfs-password'],
      conf: ['salamander-password', 'obfs-password', 'obfsParam'],
      required: true,
      appliesTo: params => params.obfs,
    },
    {
      key: 'upMbps',
      kind: 'number',
      link: ['upmbps', 'up'],
      clash: ['up'],
      conf: ['upload-bandwidth'],
      normalize: parseBandwidth,
    },
    {
      key: 'downMbps',
      kind: 'number',
      link: ['downmbps', 'down'],
      clash: ['down'],
      conf: ['download-bandwidth'],
      normalize: parseBandwidth,
    },
    FIXED_TLS_FIELD,
    ...TLS_OPTION_FIELDS,
    { ...CERTIFICATE_PIN_FIELD, link: ['pinSHA256', 'pcs'] },
  ],
  link: {
    ...PASSWORD_USERINFO,
    schemes: ['hysteria2', 'hy2'],
    defaultPorts: { hysteria2: 443, hy2: 443 },
    readOptions(params, options) {
      params.password ||= options.get('auth');
    },
  },
  clash: { types: ['hysteria2', 'hy2'] },
  conf: {
    types: ['hysteria2'],
    positionals: ['password'],
    readOptions(params) {
      if (params.obfsPassword) {
        params.obfs ??= 'salamander';
      }
    },
  },
  toOutbound(server) {
    const { params } = server;
    return buildSingBoxOutbound(server, {
      type: 'hysteria2',
      password: params.password,
      server_ports:
        params.ports &&
        parsePortRanges(params.ports).map(
          ({ first, last }) => `${first}:${last}`,
        ),
      hop_interval: params.hopIntervalSec && `${params.hopIntervalSec}s`,
      obfs: params.obfs && { type: params.obfs, password: params.obfsPassword },
      up_mbps: params.upMbps,
      down_mbps: params.downMbps,
    });
  },
});
