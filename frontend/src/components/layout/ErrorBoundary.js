import { Component } from 'react';
import i18n from '../../i18n/i18n';
import FailureScreen from './FailureScreen';

/** Keeps the process alive after a rendering error, because guidance runs outside React. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { isInteractive = true, children } = this.props;
    if (!this.state.hasError) return children;
    const action = {
      label: i18n.t('crash.action'),
      onPress: () => this.setState({ hasError: false }),
    };
    return (
      <FailureScreen
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={isInteractive && action}
      />
    );
  }
}
