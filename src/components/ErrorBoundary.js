import { Component } from 'react';
import { FailureState } from './FailureState';

/** Replaces `children` after a rendering error. Restart mounts them anew. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureState
        title="Something went wrong"
        message="Your lists are safe. Restart to carry on."
        actionLabel="Restart"
        onAction={this.restart}
      />
    );
  }
}
