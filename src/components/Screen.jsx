import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Appbar, ProgressBar, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../utils/theme';
import IconAction from './IconAction';
import SquareAvatar from './SquareAvatar';

/**
 * The frame of every screen: header, progress bar and safe area.
 * @param {Object} props
 * @param {string} [props.tabIcon] - marks a tab; other screens get a back button
 * @param {number} [props.progress] - from 0 to 1 while `isLoading`; indeterminate if absent
 */
export default function Screen({
  title,
  tabIcon,
  actions,
  isLoading = false,
  progress,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The title answers the tap before a long list or form has rendered.
  const [isTitleShown, setIsTitleShown] = useState(false);
  useEffect(() => setIsTitleShown(true), []);
  const safeAreaStyle = {
    // The tab bar covers the bottom inset.
    marginBottom: tabIcon ? 0 : insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Appbar.Header mode="small">
        {tabIcon ? (
          <SquareAvatar icon={tabIcon} style={styles.tabIcon} />
        ) : (
          <IconAction
            icon={{ source: 'arrow-left', direction: 'auto' }}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        {/* Appbar.Content would truncate a title that does not fit. */}
        <Text
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          role="heading"
          style={styles.title}
          testID="screen-title"
          variant="titleLarge">
          {title}
        </Text>
        {isTitleShown && actions}
      </Appbar.Header>
      <View style={styles.progress}>
        {isTitleShown && isLoading && (
          <ProgressBar
            aria-label={t('common.loading')}
            indeterminate={progress === undefined}
            progress={progress}
          />
        )}
      </View>
      <View style={[styles.fill, safeAreaStyle]}>
        {isTitleShown && children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabIcon: { marginHorizontal: SPACING.medium },
  title: { flex: 1, marginEnd: SPACING.small },
  progress: { height: 4 },
});
