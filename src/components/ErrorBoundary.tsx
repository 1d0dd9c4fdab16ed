import { Component, type PropsWithChildren } from "react";

import type { Logger } from "../types/adapters/system";
import { LabeledButton } from "./LabeledButton";
import { ScreenLayout } from "./ScreenLayout";
import { StatusMessage } from "./StatusMessage";

type ErrorBoundaryProps = PropsWithChildren<{ logger: Logger }>;

/** Replaces a tree that threw while rendering. Its button mounts the tree anew, at the Library. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.logger.logWarning("a component threw during rendering", error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenLayout>
        <StatusMessage
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Everything you saved is still in your library."
        >
          <LabeledButton
            label="Back to Library"
            onPress={() => this.setState({ hasError: false })}
          />
        </StatusMessage>
      </ScreenLayout>
    );
  }
}
