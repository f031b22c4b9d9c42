import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon, useTheme } from 'react-native-paper';
import { parseDestination } from '../../formats/rules';
import useSetting from '../../hooks/useSetting';
import ActionButton from '../ActionButton';
import ChoiceRow from '../ChoiceRow';
import FormField from '../FormField';
import Panel from '../Panel';
import Row from '../Row';
import Sheet from '../Sheet';

const RESOLVER_NAMES_BY_URL = new Map([
  ['https://cloudflare-dns.com/dns-query', 'Cloudflare'],
  ['https://dns.google/dns-query', 'Google'],
  ['https://dns.quad9.net/dns-query', 'Quad9'],
]);

function validateResolverUrl(text) {
  const isValid =
    /^https:\/\/\S+$/i.test(text.trim()) && parseDestination(text) !== null;
  return isValid || 'rules.resolver.invalidUrl';
}

/** Chooses the DNS-over-HTTPS resolver that lets address rules apply to names. */
export default function ResolverRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [resolverUrl, setResolverUrl] = useSetting('resolverUrl');
  const [isOpen, setIsOpen] = useState(false);
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const isCustomUrl =
    resolverUrl !== null && !RESOLVER_NAMES_BY_URL.has(resolverUrl);
  const { control, handleSubmit } = useForm({
    values: { url: isCustomUrl ? resolverUrl : '' },
  });
  const resolverName = isCustomUrl
    ? parseDestination(resolverUrl)?.host
    : RESOLVER_NAMES_BY_URL.get(resolverUrl);

  function openSheet() {
    setIsCustomChosen(isCustomUrl);
    setIsOpen(true);
  }

  function saveResolver(url) {
    setIsOpen(false);
    setResolverUrl(url);
  }

  const saveCustomResolver = handleSubmit(({ url }) =>
    saveResolver(url.trim()),
  );

  function renderChoice(url, title, subtitle) {
    return (
      <ChoiceRow
        key={title}
        isChecked={!isCustomChosen && url === resolverUrl}
        onPress={() => saveResolver(url)}
        subtitle={subtitle}
        title={title}
      />
    );
  }

  return (
    <>
      <Row
        icon="dns-outline"
        onPress={openSheet}
        subtitle={
          resolverUrl
            ? t('rules.resolver.seenBy', { name: resolverName })
            : t('rules.resolver.noneChosen')
        }
        title={t('rules.resolver.title')}
        trailing={
          <Icon
            color={colors.onSurfaceVariant}
            size={22}
            source="chevron-down"
          />
        }
      />
      <Sheet
        description={t('rules.resolver.description')}
        onDismiss={() => setIsOpen(false)}
        title={t('rules.resolver.title')}
        visible={isOpen}>
        <Panel>
          {renderChoice(
            null,
            t('rules.resolver.none'),
            t('rules.resolver.noneHint'),
          )}
          {[...RESOLVER_NAMES_BY_URL].map(([url, name]) =>
            renderChoice(url, name, t('rules.resolver.seenBy', { name })),
          )}
          <ChoiceRow
            isChecked={isCustomChosen}
            onPress={() => setIsCustomChosen(true)}
            subtitle={t('rules.resolver.customHint')}
            title={t('rules.resolver.custom')}
          />
        </Panel>
        {isCustomChosen && (
          <>
            <FormField
              autoFocus={!isCustomUrl}
              control={control}
              inputMode="url"
              label={t('rules.resolver.url')}
              name="url"
              onSubmitEditing={saveCustomResolver}
              rules={{ validate: validateResolverUrl }}
            />
            <ActionButton
              label={t('common.save')}
              mode="contained"
              onPress={saveCustomResolver}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
