import { Component } from 'react';
import { Translation } from 'react-i18next';
import ErrorView from './ErrorView';

/** Replaces a crashed tree with a way back. Retrying mounts it anew, on Home. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <ErrorView
            message={t('errors.crash.message')}
            onRetry={() => this.setState({ hasError: false })}
            title={t('errors.crash.title')}
          />
        )}
      </Translation>
    );
  }
}
