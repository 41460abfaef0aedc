import pino from 'pino';

// Database errors carry row values in fields such as `detail`, so only these fields are logged.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger(config) {
  return pino({ level: config.logLevel, serializers: { error: serializeError } });
}
