/**
 * The tunnel watches the underlying network. Android's default network is the
 * VPN itself while connected, and that stays up when the phone is offline.
 * @returns {import('../types/device').Network}
 */
export function createNetworkAdapter(tunnel) {
  return {
    async isOnline() {
      const { status } = await tunnel.getState();
      return status.online;
    },
  };
}
