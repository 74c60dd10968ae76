import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { RequestFailure } from "../api/failure";
import { LoadFailure, Spinner } from "./Placeholders";

/**
 * Keeps a heavy view out of a browser's first load. Unlike React.lazy, it can try again after a failed download.
 * `meanwhile` is drawn until the view arrives, in place of the spinner and the failure.
 */
export function loadLater<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile?: (props: Props) => ReactNode,
): ComponentType<Props> {
  let arrived: ComponentType<Props> | undefined;
  async function download(): Promise<void> {
    arrived = await load();
  }
  return function Later(props) {
    const [status, setStatus] = useState<"loading" | "ready" | "failed">(arrived ? "ready" : "loading");
    useEffect(() => {
      if (status !== "loading") return;
      download().then(
        () => setStatus("ready"),
        () => setStatus("failed"),
      );
    }, [status]);

    const View = arrived;
    if (View) return <View {...props} />;
    if (meanwhile) return meanwhile(props);
    if (status === "loading") return <Spinner />;
    return <LoadFailure fault={new RequestFailure(undefined, undefined)} onRetry={() => setStatus("loading")} />;
  };
}
