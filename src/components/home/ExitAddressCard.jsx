import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectTunnelStatus } from '../../store/selectors';
import { getCountryName } from '../../utils/countryNames';
import { toFlagEmoji } from '../../utils/flags';
import Panel from '../Panel';
import Row from '../Row';
import SquareAvatar from '../SquareAvatar';

export default function ExitAddressCard() {
  const { t, i18n } = useTranslation();
  const { exitIp, exitCountry } = useSelector(selectTunnelStatus);
  const avatarProps = exitCountry
    ? { emoji: toFlagEmoji(exitCountry) }
    : { icon: 'earth' };
  return (
    <Panel>
      <Row
        accessible
        leading={<SquareAvatar tone="secondary" {...avatarProps} />}
        subtitle={
          exitCountry
            ? t('home.exitAddressIn', {
                country: getCountryName(exitCountry, i18n.language),
              })
            : t('home.exitAddress')
        }
        testID="exit-address"
        title={exitIp || '—'}
      />
    </Panel>
  );
}
