import type { ErrorEvent, Event, Exception } from "@sentry/react-native";

const APP_BUNDLE = /(index\.android\.bundle|main\.jsbundle|\/_expo\/static\/js\/web\/[\w.-]+\.js)$/;
const ERROR_CLASS = /^[A-Za-z]*(Error|Exception|Rejection)$/;

/**
 * Sentry reads a line of an error's message as a frame if it looks like one, and makes a frame of the page's address,
 * which can hold an invite code. This must run before frames are renamed, while those can still be told apart.
 */
export function dropForeignFrames(event: Event): Event {
  for (const { stacktrace } of event.exception?.values ?? []) {
    if (stacktrace) stacktrace.frames = stacktrace.frames?.filter(({ filename = "" }) => APP_BUNDLE.test(filename));
  }
  return event;
}

function withoutMessage({ type = "", mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.map((frame) => ({
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));
  return {
    type: ERROR_CLASS.test(type) ? type : "Error",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** Builds the report anew from listed fields, so that nothing which Sentry gathers can slip through. */
export function listedFieldsOf(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, release, dist, environment } = event;
  const exception = { values: event.exception?.values?.map(withoutMessage) };
  return { type, event_id, timestamp, platform: "javascript", level, release, dist, environment, exception };
}
