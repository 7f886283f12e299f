import { pino, type DestinationStream, type Logger } from 'pino';

const SENSITIVE_TEXT = /[\w.+'-]+@[\w-]+(\.[\w-]+)+|Expo(nent)?PushToken\[[^\]]*\]|eyJ[\w.-]+/g;

/** Keeps only an error's identity: pg and nodemailer attach row values and recipients to theirs. */
function serializeError(error: NodeJS.ErrnoException) {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack?.replace(SENSITIVE_TEXT, '[redacted]'),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
