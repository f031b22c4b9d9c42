import fs from 'node:fs';
import path from 'node:path';
import { domainToASCII } from 'node:url';
import ipaddr from 'ipaddr.js';
import { COUNTRY_CODES } from '../../src/formats/countries';
import { ROOT_DIRECTORY } from '../paths';
import { getCountryTld } from './countryTlds';

const LIST_DIRECTORY = path.join(ROOT_DIRECTORY, 'rule-data');
const DOMAIN = /^[a-z\d_-]+(\.[a-z\d_-]+)*$/;
const APP_ENTRY = /^app:([a-z]\w*(?:\.\w+)+)$/i;
const HOME_ENTRY = /^home:([A-Z]{2})$/;
const EVERY_COUNTRY_ENTRY = /^([a-z\d.-]+)\.\*$/;

/**
 * @typedef {Object} ListFile
 * @prop {string[]} domains - each includes its subdomains
 * @prop {string[]} ranges - CIDRs
 * @prop {string[]} apps - package names
 * @prop {string[]} homeCountries - where the whole list counts as local
 */

/** @returns {ListFile} the content of rule-data/<name>.txt */
export function readListFile(name) {
  const filePath = path.join(LIST_DIRECTORY, `${name}.txt`);
  return parseListFile(fs.readFileSync(filePath, 'utf8'), filePath);
}

/** @returns {string[]} the codes of the countries that have a list */
export function listCountriesWithFile() {
  return fs
    .readdirSync(path.join(LIST_DIRECTORY, 'countries'))
    .map(fileName => path.basename(fileName, '.txt').toUpperCase())
    .filter(countryCode => COUNTRY_CODES.includes(countryCode));
}

/** Reads the syntax that docs/routing.md describes. @returns {ListFile} */
export function parseListFile(text, filePath) {
  const list = { domains: [], ranges: [], apps: [], homeCountries: [] };
  text.split('\n').forEach((line, index) => {
    const entry = line.split('#')[0].trim();
    if (entry && !addEntry(list, entry)) {
      throw new Error(`${filePath}:${index + 1}: invalid entry "${entry}"`);
    }
  });
  return list;
}

/** @returns {boolean} false when `entry` is invalid */
function addEntry(list, entry) {
  if (APP_ENTRY.test(entry)) {
    list.apps.push(APP_ENTRY.exec(entry)[1]);
  } else if (HOME_ENTRY.test(entry)) {
    list.homeCountries.push(HOME_ENTRY.exec(entry)[1]);
  } else if (EVERY_COUNTRY_ENTRY.test(entry)) {
    list.domains.push(...expandCountries(EVERY_COUNTRY_ENTRY.exec(entry)[1]));
  } else if (ipaddr.isValidCIDR(entry)) {
    list.ranges.push(entry);
  } else if (!entry.includes('/') && DOMAIN.test(domainToASCII(entry))) {
    list.domains.push(domainToASCII(entry));
  } else {
    return false;
  }
  return true;
}

function expandCountries(name) {
  return COUNTRY_CODES.map(getCountryTld).flatMap(tld => [
    `${name}.${tld}`,
    `${name}.co.${tld}`,
    `${name}.com.${tld}`,
  ]);
}
