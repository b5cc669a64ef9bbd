import { Component, type ReactNode } from "react";

import { RecoveryScreen } from "./RecoveryScreen";

type CrashBoundaryProps = {
  renderContent: (hasRestarted: boolean) => ReactNode;
};

type CrashBoundaryState = { hasCrashed: boolean; hasRestarted: boolean };

/** Replaces content that throws while rendering with the recovery screen. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  override state = { hasCrashed: false, hasRestarted: false };

  static getDerivedStateFromError(): Partial<CrashBoundaryState> {
    return { hasCrashed: true };
  }

  private handleRestart = () => {
    this.setState({ hasCrashed: false, hasRestarted: true });
  };

  override render() {
    return this.state.hasCrashed ? (
      <RecoveryScreen onRestart={this.handleRestart} />
    ) : (
      this.props.renderContent(this.state.hasRestarted)
    );
  }
}
