import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import i18n from '../../i18n/i18n';
import { dayColors, spacing } from '../../theme/tokens';
import Placeholder from '../ui/Placeholder';

/** Keeps the process alive after a rendering error, because guidance runs outside React. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.page}>
        <Placeholder
          icon="car-wrench"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{
            label: i18n.t('crash.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: dayColors.brand,
  },
});
