import winston from 'winston';

export type Logger = {
  info(message: string): void;
  error(message: string, cause: unknown): void;
};

export function createLogger(): Logger {
  const { combine, json, timestamp } = winston.format;
  const logger = winston.createLogger({
    format: combine(timestamp(), json()),
    transports: [new winston.transports.Console()],
  });
  return {
    info: message => logger.info(message),
    // The stack alone: an error's other fields can hold the row that failed.
    error: (message, cause) =>
      logger.error(message, {
        cause: cause instanceof Error ? cause.stack : String(cause),
      }),
  };
}
