import { useTranslation } from 'react-i18next';
import { BottomNavigation } from 'react-native-paper';
import { TAB_ICONS } from '../utils/theme';

export default function TabBar({ navigation, state, insets }) {
  const { t } = useTranslation();
  const getLabel = ({ route }) => t(`common.tabs.${route.name}`);

  function openTab({ route }) {
    // The event lets the open tab scroll to its top.
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <BottomNavigation.Bar
      getAccessibilityLabel={getLabel}
      getLabelText={getLabel}
      keyboardHidesNavigationBar={false}
      navigationState={{
        index: state.index,
        routes: state.routes.map(route => ({
          ...route,
          focusedIcon: TAB_ICONS[route.name],
        })),
      }}
      onTabPress={openTab}
      safeAreaInsets={insets}
    />
  );
}
