import { PROTOCOLS } from '../formats/protocols';
import { findFlagEmoji } from '../utils/flags';

/** @returns {string} technical names only, such as 'VLESS · REALITY · grpc' */
export function describeServer({ protocol, params }) {
  return [
    PROTOCOLS[protocol].label,
    params.reality && 'REALITY',
    params.transport !== 'tcp' && params.transport,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The name without the flag, for a row whose TargetAvatar shows that flag. */
export function getTargetTitle({ name, memberIds }) {
  const flag = !memberIds && findFlagEmoji(name);
  return (flag && name.replace(flag, '').trim()) || name;
}

/** A server's protocol or a group's type. */
export function describeTarget(t, target) {
  return target.memberIds
    ? t(`common.groupTypes.${target.type}`)
    : describeServer(target);
}

/** @param {import('../../store/serverList').Section} section */
export function getSectionName(t, section) {
  return section.subscription?.name ?? t(`servers.sections.${section.kind}`);
}
