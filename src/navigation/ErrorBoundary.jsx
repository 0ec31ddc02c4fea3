import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Vanbook hit a problem"
          message="Everything you saved is still on this phone."
        >
          <Button label="Back to customers" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
