import { generateServers } from '../../../bench/inputs/generateServers';

/** Appends comment lines until `text` has exactly `byteCount` bytes as UTF-8. */
export function padWithComments(text, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  const textByteCount = bytes.write(text);
  return bytes.fill(`\n#${'-'.repeat(78)}`, textByteCount).toString();
}

export function generateLinkList(count) {
  const { base64List } = generateServers({ count, seed: 1 });
  return Buffer.from(base64List, 'base64').toString();
}

/** Policies alternate, so that no two rules merge in the tunnel config. */
export function generateRuleText(ruleCount) {
  return Array.from(
    { length: ruleCount },
    (_, index) =>
      `DOMAIN-SUFFIX,site${index}.example,${index % 2 ? 'DIRECT' : 'REJECT'}`,
  ).join('\n');
}
