// Providers show messages by listing them as servers.

const UNSPECIFIED_HOSTS = ['0.0.0.0', '::'];
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];
const NOTICE_NAME =
  /剩余|剩餘|到期|过期|過期|重置|过滤掉|官网|流量[:：]|remaining|expir|quota|traffic ?[:：]|days? left|reset (?:in|on)|остал|истек|действует до|باقی|انقضا/i;

/** Whether `name` reports quota or expiry, as on a copy of a real server. */
export function isNoticeName(name) {
  return NOTICE_NAME.test(name);
}

/** Whether the entry points nowhere. A local proxy on loopback is a server. */
export function isNoticeAddress({ name, host, port }) {
  return (
    UNSPECIFIED_HOSTS.includes(host) ||
    (LOOPBACK_HOSTS.includes(host) && (port === 1 || isNoticeName(name)))
  );
}
