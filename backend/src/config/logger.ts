import { pino, type DestinationStream, type Logger } from "pino";

interface LoggedFault {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedFault;
}

// Driver and SMTP messages quote what they were sent, so a log gets the fault's type, code and frames only.
function withoutMessage(fault: unknown): LoggedFault {
  if (!(fault instanceof Error)) return { type: typeof fault };
  return {
    type: fault.constructor.name,
    code: "code" in fault ? fault.code : undefined,
    frames: fault.stack?.replace(fault.message, "").match(/(?<=^ +at ).*/gm) ?? undefined,
    cause: fault.cause === undefined ? undefined : withoutMessage(fault.cause),
  };
}

export function buildLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: undefined, serializers: { fault: withoutMessage } }, destination);
}
