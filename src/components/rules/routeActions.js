/** The icon and tone of each `Route.action`. */
export const ACTION_STYLES = {
  proxy: { icon: 'shield-lock-outline', tone: 'primary' },
  direct: { icon: 'arrow-top-right', tone: 'success' },
  reject: { icon: 'cancel', tone: 'error' },
  tailscale: { icon: 'lan', tone: 'tertiary' },
};

const BUILTIN_PREFIX = 'builtin:';

/** @param {import('../../types/tunnel').Route} route */
export function describeAction(t, { action, serverName }) {
  return action === 'proxy' && serverName
    ? t('data.proxyThrough', { server: serverName })
    : t(`data.actions.${action}`);
}

/** @param {import('../../types/tunnel').Route} route */
export function describeRule(t, { ruleId, ruleText }) {
  if (ruleId.startsWith(BUILTIN_PREFIX)) {
    return t(`data.builtins.${ruleId.slice(BUILTIN_PREFIX.length)}`);
  }
  return t(ruleId === 'config' ? 'data.configRule' : 'data.userRule', {
    ruleText,
  });
}
