import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import ActionButton from '../ActionButton';

const ICONS_BY_SOURCE = {
  paste: 'content-paste',
  scan: 'qrcode-scan',
  file: 'file-outline',
};

export default function SourceButtons({ onSelect }) {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
        <ActionButton
          key={source}
          compact
          icon={icon}
          label={t(`import.sources.${source}`)}
          mode="contained-tonal"
          onPress={() => onSelect(source)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1 },
});
