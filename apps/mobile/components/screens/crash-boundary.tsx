import { Component, type ReactNode } from "react";

import { reloadAppAsync } from "expo";

import { EmptyState } from "./empty-state";

/** Also catches a part of the web app that could not be fetched. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This screen didn't open"
        message="Check your connection, then try again."
        action={{ label: "Try again", onPress: () => void reloadAppAsync() }}
      />
    );
  }
}
