/** @returns {string[]} `domain` and each of its parents, longest first */
export function listSuffixes(domain) {
  const labels = domain.split('.');
  return labels.map((_, index) => labels.slice(index).join('.'));
}

/** True when `domains`, a Set or Map, has `domain` or one of its parents. */
export function isCoveredBy(domain, domains) {
  return listSuffixes(domain).some(suffix => domains.has(suffix));
}
