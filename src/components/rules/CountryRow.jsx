import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useSetting from '../../hooks/useSetting';
import { getCountryName } from '../../utils/countryNames';
import { toFlagEmoji } from '../../utils/flags';
import SquareAvatar from '../SquareAvatar';
import { createCountryOptions } from './pickerOptions';
import PickerRow from './PickerRow';

/** Shows the country that counts as local and how it was found, and pins it. */
export default function CountryRow() {
  const { t, i18n } = useTranslation();
  const [pinnedCountry, setPinnedCountry] = useSetting('pinnedCountry');
  const reportedCountry = useSelector(state => state.tunnel.country);
  const { code, source } = pinnedCountry
    ? { code: pinnedCountry, source: 'pinned' }
    : reportedCountry;

  function createOptions() {
    const automaticOption = {
      value: null,
      label: t('rules.country.automatic'),
      description: t('rules.country.automaticHint'),
      icon: 'crosshairs-gps',
    };
    return [automaticOption, ...createCountryOptions(i18n.language)];
  }

  return (
    <PickerRow
      createOptions={createOptions}

      leading={
        code ? (
          <SquareAvatar emoji={toFlagEmoji(code)} tone="neutral" />
        ) : (
          <SquareAvatar icon="earth" tone="neutral" />
        )
      }
      onChange={setPinnedCountry}
      sheetTitle={t('rules.country.title')}
      subtitle={t(`rules.country.sources.${source}`)}
      title={
        code ? getCountryName(code, i18n.language) : t('rules.country.unknown')
      }
      value={pinnedCountry}
    />
  );
}
