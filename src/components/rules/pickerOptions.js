import { BUNDLED_LIST_IDS, SERVICES } from '../../formats/bundledLists';
import { COUNTRY_CODES } from '../../formats/countries';
import { getCountryName } from '../../utils/countryNames';
import { toFlagEmoji } from '../../utils/flags';

const SERVICES_BY_ID = new Map(SERVICES.map(service => [service.id, service]));

export function getListName(t, listId) {
  return SERVICES_BY_ID.get(listId)?.name ?? t(`rules.lists.${listId}`, listId);
}

export function createListOptions(t) {
  const broadListIds = BUNDLED_LIST_IDS.filter(id => !SERVICES_BY_ID.has(id));
  return [...broadListIds, ...SERVICES_BY_ID.keys()].map(listId => ({
    value: listId,
    label: getListName(t, listId),
    icon: SERVICES_BY_ID.get(listId)?.icon ?? 'format-list-bulleted',
  }));
}

export function createCountryOptions(language) {
  const collator = new Intl.Collator(language);
  return COUNTRY_CODES.map(code => ({
    value: code,
    label: getCountryName(code, language),
    emoji: toFlagEmoji(code),
  })).sort((first, second) => collator.compare(first.label, second.label));
}
