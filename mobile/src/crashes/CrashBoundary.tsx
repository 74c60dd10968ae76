import { Component, type ReactNode } from "react";
import { CrashScreen } from "./CrashScreen";
import { reportCrash } from "./reporting";
import { watchUnhandledErrors } from "./unhandledErrors";

interface State {
  crashed: boolean;
}

/** Starts crash reports, and stands in for the app when a screen throws. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidMount(): void {
    watchUnhandledErrors();
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error, "render");
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRecovered={() => this.setState({ crashed: false })} />;
  }
}
