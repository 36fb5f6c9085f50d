import winston from 'winston';

export type Logger = Record<'info' | 'warn' | 'error', (message: string) => void>;

export function createLogger(): Logger {
  return winston.createLogger({
    format: winston.format.simple(),
    transports: [new winston.transports.Console({ stderrLevels: ['warn', 'error'] })],
  });
}
