import { Component, type ReactNode } from "react";
import { CrashScreen } from "./CrashScreen";
import { startCrashReports } from "./reporting";
import type { Reporter } from "./sentry";

interface State {
  crashed: boolean;
}

/** Starts crash reports, and stands in for the app when a screen throws. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crashed: false };
  private started: Promise<Reporter | null> | undefined;

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  private reporter(): Promise<Reporter | null> {
    // A browser may fail to download Sentry, and the app works without it.
    this.started ??= startCrashReports().catch(() => null);
    return this.started;
  }

  override componentDidMount(): void {
    void this.reporter();
  }

  override componentDidCatch(fault: Error): void {
    void this.reporter().then((report) => report?.(fault));
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRecovered={() => this.setState({ crashed: false })} />;
  }
}
