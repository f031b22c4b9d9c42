import ipaddr from 'ipaddr.js';

/**
 * Formats rows as the core's `ruledata` package searches them: one line each,
 * with tabs between the fields, in byte order of the first field.
 * @param {string[][]} rows - ASCII only
 */
export function formatTable(rows) {
  // A tab sorts before every character of a key, so whole lines sort by key.
  return rows
    .map(row => `${row.join('\t')}\n`)
    .sort()
    .join('');
}

/** @param {Map<string, Set<string>>} listIdsByKey */
export function formatMembershipTable(listIdsByKey) {
  return formatTable(
    [...listIdsByKey].map(([key, listIds]) => [key, [...listIds].join(' ')]),
  );
}

/**
 * A row holds the first and last address of a range, and its list ids. The core
 * reads only the nearest row, so overlapping ranges are an error.
 * @param {Map<string, Set<string>>} listIdsByCidr
 */
export function formatRangeTable(listIdsByCidr) {
  const ranges = [...listIdsByCidr]
    .map(([cidr, listIds]) => ({ cidr, listIds, ...findBounds(cidr) }))
    .sort((left, right) => (left.first < right.first ? -1 : 1));
  ranges.forEach((range, index) => {
    const previous = ranges[index - 1];
    if (previous && range.first <= previous.last) {
      throw new Error(`Ranges ${previous.cidr} and ${range.cidr} overlap`);
    }
  });
  return formatTable(
    ranges.map(({ first, last, listIds }) => [
      first,
      last,
      [...listIds].join(' '),
    ]),
  );
}

function findBounds(cidr) {
  const family = cidr.includes(':') ? ipaddr.IPv6 : ipaddr.IPv4;
  return {
    first: formatAddressKey(family.networkAddressFromCIDR(cidr)),
    last: formatAddressKey(family.broadcastAddressFromCIDR(cidr)),
  };
}

/** @returns {string} 32 hexadecimal digits, with IPv4 mapped into IPv6 */
function formatAddressKey(address) {
  const ipv6Address =
    address.kind() === 'ipv4' ? address.toIPv4MappedAddress() : address;
  return Buffer.from(ipv6Address.toByteArray()).toString('hex');
}
