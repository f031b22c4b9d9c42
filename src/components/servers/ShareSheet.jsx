import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import useDevice from '../../hooks/useDevice';
import useRunThunk from '../../hooks/useRunThunk';
import { copyText } from '../../store/clipboard';
import { CARD_RADIUS, SPACING } from '../../utils/theme';
import ActionButton from '../ActionButton';
import NoticeCard from '../NoticeCard';
import Sheet from '../Sheet';

/** The capacity of the largest QR code at error correction level L. */
const MAX_QR_BYTES = 2953;
const QR_SIZE = 256;

export default function ShareSheet({ link, onDismiss, ...sheetProps }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const runThunk = useRunThunk();

  function copyLink() {
    onDismiss();
    runThunk(copyText(link));
  }

  return (
    <Sheet onDismiss={onDismiss} visible {...sheetProps}>
      {new TextEncoder().encode(link).length > MAX_QR_BYTES ? (
        <NoticeCard message={t('servers.share.tooLong')} />
      ) : (
        <View
          accessible
          aria-label={t('servers.share.qrCode')}
          role="img"
          style={styles.code}>
          <QRCode ecl="L" size={QR_SIZE} value={link} />
        </View>
      )}
      <View style={styles.buttons}>
        <ActionButton
          icon="content-copy"
          label={t('servers.share.copy')}
          mode="contained-tonal"
          onPress={copyLink}
          style={styles.button}
        />
        <ActionButton
          icon="share-variant"
          label={t('servers.share.send')}
          mode="contained"
          onPress={() => runThunk(() => files.shareText(link))}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Scanners need a light margin around the code, in the dark theme too.
  code: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: CARD_RADIUS,
    backgroundColor: 'white',
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.medium,
    marginTop: SPACING.small,
  },
  button: { flexGrow: 1 },
});
