import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../locales';

const BYTE_UNITS = [
  'byte',
  'kilobyte',
  'megabyte',
  'gigabyte',
  'terabyte',
  'petabyte',
];

// Intl.NumberFormat is slow to construct on Hermes, and every list row asks.
const formattersByLanguage = new Map();

function createFormatters(language, t) {
  const { loadDateLocale, datePattern = 'PP' } = LANGUAGES[language];
  const locale = loadDateLocale();
  const numberFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 1,
  });

  function formatBytes(byteCount) {
    let value = byteCount;
    let unitIndex = 0;
    while (value >= 1024 && unitIndex < BYTE_UNITS.length - 1) {
      value /= 1024;
      unitIndex += 1;
    }
    return t(`common.units.${BYTE_UNITS[unitIndex]}`, {
      value: numberFormat.format(value >= 100 ? Math.round(value) : value),
    });
  }

  return {
    formatBytes,
    formatNumber: value => numberFormat.format(value),
    formatRate: rate =>
      t('common.units.perSecond', { value: formatBytes(rate) }),
    formatDate: time => format(time, datePattern, { locale }),
    formatTime: time => format(time, 'HH:mm:ss', { locale }),
    formatDateTime: time => format(time, `${datePattern} HH:mm`, { locale }),
    formatRelativeTime: time =>
      formatDistanceToNow(time, { addSuffix: true, locale }),
  };
}

/** Formats sizes, numbers and Unix-millisecond times in the user's language. */
export default function useFormatters() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(
      language,
      createFormatters(language, i18n.getFixedT(language)),
    );
  }
  return formattersByLanguage.get(language);
}
