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
    subscribe(listener) {
      let wasOnline = null;
      const subscription = tunnel.addListener('status', ({ online }) => {
        if (online !== wasOnline) {
          wasOnline = online;
          listener(online);
        }
      });
      return () => subscription.remove();
    },
  };
}
