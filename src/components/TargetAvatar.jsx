import { PROTOCOLS } from '../formats/protocols';
import { findFlagEmoji } from '../utils/flags';
import SquareAvatar from './SquareAvatar';

export const GROUP_ICONS = {
  select: 'gesture-tap',
  fastest: 'lightning-bolt',
  fallback: 'format-list-numbered',
};

/** A group's type, or a server's flag, or else its protocol. */
export default function TargetAvatar({ target }) {
  if (target.memberIds) {
    return <SquareAvatar icon={GROUP_ICONS[target.type]} tone="tertiary" />;
  }
  const flag = findFlagEmoji(target.name);
  return flag ? (
    <SquareAvatar emoji={flag} tone="neutral" />
  ) : (
    <SquareAvatar label={PROTOCOLS[target.protocol].shortLabel} />
  );
}
