import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import './preview.css';

/** Wraps `App` in a phone-wide frame that has the language's direction. */
export function createPreview(App, { isFakeTunnel }) {
  return function Preview() {
    const { i18n } = useTranslation();
    return (
      <View dir={i18n.dir()} style={styles.frame}>
        {isFakeTunnel && (
          <Text style={styles.banner}>
            Fake tunnel: no traffic is carried. Install Go for the real one.
          </Text>
        )}
        <App />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: 'auto', maxWidth: 480 },
  banner: {
    padding: 4,
    backgroundColor: '#FFDEA6',
    fontSize: 12,
    textAlign: 'center',
  },
});
