import { pino, type DestinationStream, type Logger } from 'pino';

const SENSITIVE_TEXT = /[\w.+'-]+@[\w-]+(\.[\w-]+)+|Expo(nent)?PushToken\[[^\]]*\]|eyJ[\w.-]+/g;

function redactText(text: unknown): string {
  return String(text).replace(SENSITIVE_TEXT, '[redacted]');
}

/** Keeps only an error's identity: pg and nodemailer attach row values and recipients to theirs. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, code, stack } = error as NodeJS.ErrnoException;
  return { type: name, code, stack: redactText(stack) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // pino copies an error's message into `msg` when the call gives no message.
  return pino({ level, serializers: { err: serializeError, msg: redactText } }, destination);
}
