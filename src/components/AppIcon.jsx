import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

/** Draws every Paper icon. Icons are decorative, so screen readers skip them. */
export default function AppIcon({ name, color, size, direction }) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      color={color}
      name={name}
      size={size}
      style={direction === 'rtl' && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
