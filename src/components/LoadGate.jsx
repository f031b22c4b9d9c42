import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { loadApp } from '../store/lifecycle';
import ErrorView from './ErrorView';
import Logo from './Logo';

/** Renders `children` once the stored configuration is in the store. */
export default function LoadGate({ children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isLoaded, loadError } = useSelector(state => state.lifecycle);

  useEffect(() => {
    dispatch(loadApp());
  }, [dispatch]);

  if (isLoaded) {
    return children;
  }
  if (loadError) {
    return (
      <ErrorView
        message={t(loadError.code, loadError.values)}
        onRetry={() => dispatch(loadApp())}
        title={t('errors.loadFailed')}
      />
    );
  }
  return (
    <View
      aria-label={t('common.loading')}
      role="progressbar"
      style={styles.splash}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
