import fs from 'node:fs';
import path from 'node:path';
import { RULE_DATA_DIRECTORY } from '../paths';
import { collectAdDomains, readAdGuardRules } from './adDomains';
import { readListFile } from './listFiles';
import { collectMemberships } from './memberships';
import { getPackageFilePath, hashInputs, IP_COUNTRY_PACKAGE } from './sources';
import { formatMembershipTable, formatRangeTable, formatTable } from './tables';

const VERSION_FILE_NAME = 'version.txt';

/** Writes RULE_DATA_DIRECTORY, unless it is up to date. It prints nothing. */
export function buildRuleData() {
  const version = hashInputs();
  if (readBuiltVersion() === version) {
    return;
  }
  for (const [fileName, content] of Object.entries(compileFiles())) {
    writeOutputFile(fileName, content);
  }
  // Written last, so that an interrupted build is repeated.
  writeOutputFile(VERSION_FILE_NAME, version);
}

function compileFiles() {
  const { domains, ranges, apps } = collectMemberships();
  const adDomains = collectAdDomains({
    adGuardRules: readAdGuardRules(),
    extraDomains: readListFile('ads').domains,
    allowedDomains: readListFile('ads-allowed').domains,
    siteDomains: domains,
  });
  return {
    'ads.tsv': formatTable([...adDomains]),
    'domains.tsv': formatMembershipTable(domains),
    'apps.tsv': formatMembershipTable(apps),
    'ranges.tsv': formatRangeTable(ranges),
    'countries.mmdb': fs.readFileSync(
      getPackageFilePath(IP_COUNTRY_PACKAGE, 'dbip-country.mmdb'),
    ),
  };
}

function readBuiltVersion() {
  const filePath = path.join(RULE_DATA_DIRECTORY, VERSION_FILE_NAME);
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null;
}

/** Replaces by renaming: truncating a file would crash a core that has it mapped. */
function writeOutputFile(fileName, content) {
  const filePath = path.join(RULE_DATA_DIRECTORY, fileName);
  const temporaryPath = `${filePath}.${process.pid}`;
  fs.mkdirSync(RULE_DATA_DIRECTORY, { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}
