import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../controls/TextButton.jsx';
import { Screen } from '../layout/Screen.jsx';
import { ErrorState } from './ErrorState.jsx';

function CrashScreen({ onRetry, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry}>
        {onBack && <TextButton label={t('actions.back')} onPress={onBack} />}
      </ErrorState>
    </Screen>
  );
}

/** Replaces children that throw while rendering with a screen that offers Retry and `onBack`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />
    );
  }
}
