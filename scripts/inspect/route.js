import { parseArgs } from 'node:util';
import { COUNTRY_CODES } from '../../src/formats/countries';
import { parseDestination } from '../../src/formats/rules/destination';
import { compileTunnelConfig } from '../../src/routing';
import { DEFAULT_SETTINGS } from '../../src/utils/defaultSettings';
import { matchRoutes } from './matchRoutes';

const OPTIONS = {
  country: { type: 'string', default: '' },
  'block-ads': { type: 'boolean', default: false },
};

/** Decides each host's route under the default settings, with no DNS lookup. */
export default async function inspectRoutes(commandArguments) {
  const { values: options, positionals: hosts } = parseArgs({
    args: commandArguments,
    options: OPTIONS,
    allowPositionals: true,
  });
  const country = options.country.toUpperCase();
  if (!COUNTRY_CODES.includes(country)) {
    throw new Error(
      `--country must be an ISO 3166-1 alpha-2 code such as DE, got "${options.country}"`,
    );
  }
  const queries = hosts.map(host => ({ ...readDestination(host), country }));
  const { rules } = compileDefaultConfig({ blockAds: options['block-ads'] });
  return matchRoutes(rules, queries).map(({ action, ruleText }, index) => ({
    host: hosts[index],
    action,
    rule: ruleText,
  }));
}

function readDestination(text) {
  const destination = parseDestination(text);
  if (!destination) {
    throw new Error(`"${text}" is not a host name, an IP address or a URL`);
  }
  return destination;
}

function compileDefaultConfig(settings) {
  return compileTunnelConfig({
    configuration: {
      servers: [],
      subscriptions: [],
      groups: [],
      rules: [],
      ruleConfigs: [],
      ruleLists: [],
      settings: { ...DEFAULT_SETTINGS, ...settings },
    },
    parsedRuleConfig: null,
    environment: { simCountry: null, localeCountry: null, packageName: '' },
  });
}
