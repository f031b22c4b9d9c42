import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHttpUrl, parseDestination } from '../../formats/rules';
import useSetting from '../../hooks/useSetting';
import OptionRow from '../OptionRow';
import UrlSheet from '../UrlSheet';

const CUSTOM_OPTION = 'custom';
const RESOLVER_NAMES_BY_URL = new Map([
  ['https://cloudflare-dns.com/dns-query', 'Cloudflare'],
  ['https://dns.google/dns-query', 'Google'],
  ['https://dns.quad9.net/dns-query', 'Quad9'],
]);

function validateResolverUrl(url) {
  const isValid = url.startsWith('https://') && isHttpUrl(url);
  return isValid || 'rules.resolver.invalidUrl';
}

/** Chooses the DNS-over-HTTPS resolver that lets address rules apply to names. */
export default function ResolverRow() {
  const { t } = useTranslation();
  const [resolverUrl, setResolverUrl] = useSetting('resolverUrl');
  const [isEditingUrl, setIsEditingUrl] = useState(false);
  const isCustom =
    resolverUrl !== null && !RESOLVER_NAMES_BY_URL.has(resolverUrl);
  const resolverName = isCustom
    ? parseDestination(resolverUrl)?.host
    : RESOLVER_NAMES_BY_URL.get(resolverUrl);

  const options = [
    {
      value: null,
      label: t('rules.resolver.none'),
      description: t('rules.resolver.noneHint'),
    },
    ...[...RESOLVER_NAMES_BY_URL].map(([url, name]) => ({
      value: url,
      label: name,
      description: t('rules.resolver.seenBy', { name }),
    })),
    {
      value: CUSTOM_OPTION,
      label: t('rules.resolver.custom'),
      description: t('rules.resolver.customHint'),
    },
  ];

  function selectOption(value) {
    if (value === CUSTOM_OPTION) {
      setIsEditingUrl(true);
    } else {
      setResolverUrl(value);
    }
  }

  function saveCustomUrl(url) {
    setIsEditingUrl(false);
    setResolverUrl(url);
  }

  return (
    <>
      <OptionRow
        description={t('rules.resolver.description')}
        icon="dns-outline"
        onChange={selectOption}
        options={options}
        subtitle={
          resolverUrl
            ? t('rules.resolver.seenBy', { name: resolverName })
            : t('rules.resolver.noneChosen')
        }
        title={t('rules.resolver.title')}
        value={isCustom ? CUSTOM_OPTION : resolverUrl}
      />
      <UrlSheet
        description={t('rules.resolver.customHint')}
        label={t('rules.resolver.url')}
        onDismiss={() => setIsEditingUrl(false)}
        onSave={saveCustomUrl}
        title={t('rules.resolver.customTitle')}
        url={isCustom ? resolverUrl : ''}
        validateUrl={validateResolverUrl}
        visible={isEditingUrl}
      />
    </>
  );
}
