import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACING } from '../utils/theme';

export default function SectionTitle({ title }) {
  const { colors } = useTheme();
  return (
    <Text
      role="heading"
      style={[styles.title, { color: colors.primary }]}
      variant="titleSmall">
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.small, paddingTop: SPACING.small },
});
