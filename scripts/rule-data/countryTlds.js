import { domainToASCII } from 'node:url';

/** Sold worldwide, so only their national second levels are local. */
const GENERIC_TLDS = new Set(
  'ac ad ai as bz cc cd co dj fm gg gl io la ly me ms nu pw sc sh sr tk to tv ws'.split(
    ' ',
  ),
);

const NATIONAL_SECOND_LEVELS = 'ac co com edu gob gov mil net org'.split(' ');

const INTERNATIONALIZED_TLDS = {
  AE: ['امارات'],
  AM: ['հայ'],
  BD: ['বাংলা'],
  BG: ['бг'],
  BH: ['البحرين'],
  BY: ['бел'],
  CN: ['中国', '中國', '公司', '网络', '政务'],
  DZ: ['الجزائر'],
  EG: ['مصر'],
  GE: ['გე'],
  GR: ['ελ'],
  HK: ['香港'],
  IL: ['ישראל'],
  IN: [
    'भारत',
    'ভারত',
    'ਭਾਰਤ',
    'ભારત',
    'இந்தியா',
    'భారత్',
    'ಭಾರತ',
    'ഭാരതം',
    'بھارت',
  ],
  IQ: ['عراق'],
  IR: ['ایران'],
  JO: ['الاردن'],
  KR: ['한국'],
  KZ: ['қаз'],
  LA: ['ລາວ'],
  LK: ['ලංකා', 'இலங்கை'],
  MA: ['المغرب'],
  MK: ['мкд'],
  MN: ['мон'],
  MO: ['澳門'],
  MR: ['موريتانيا'],
  MY: ['مليسيا'],
  OM: ['عمان'],
  PK: ['پاکستان'],
  PS: ['فلسطين'],
  QA: ['قطر'],
  RS: ['срб'],
  RU: ['рф', 'рус', 'москва'],
  SA: ['السعودية'],
  SD: ['سودان'],
  SG: ['新加坡', 'சிங்கப்பூர்'],
  SY: ['سورية'],
  TH: ['ไทย'],
  TN: ['تونس'],
  TW: ['台灣', '台湾'],
  UA: ['укр'],
};

export function getCountryTld(countryCode) {
  return countryCode === 'GB' ? 'uk' : countryCode.toLowerCase();
}

/** @returns {string[]} the public suffixes under which a site is local */
export function listNationalSuffixes(countryCode) {
  const tld = getCountryTld(countryCode);
  const asciiSuffixes = GENERIC_TLDS.has(tld)
    ? NATIONAL_SECOND_LEVELS.map(label => `${label}.${tld}`)
    : [tld];
  const unicodeTlds = INTERNATIONALIZED_TLDS[countryCode] ?? [];
  return [...asciiSuffixes, ...unicodeTlds.map(domainToASCII)];
}
