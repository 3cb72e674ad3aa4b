import { Component } from 'react';
import { FailureState } from '../ui/FailureState';
import { ScreenFrame } from '../ui/ScreenFrame';

/** Replaces `children` with a recovery screen after a render error, and calls `onError`. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <FailureState
          title="Something went wrong"
          message="Everything you saved is still on your phone."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </ScreenFrame>
    );
  }
}
