import type { ErrorRequestHandler } from 'express';
import { getErrorMessage } from '../lib/errors.ts';
import type { Logger } from '../lib/logger.ts';
import type { ErrorResponse } from '../schemas/errorResponse.ts';

type ErrorCode = ErrorResponse['error'];

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  INVALID_PARAMETER: 400,
  NOT_FOUND: 404,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_ERROR: 500,
};

export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // The router throws URIError for a path parameter with malformed percent-encoding.
  if (error instanceof URIError) return new HttpError('INVALID_PARAMETER', 'id: Invalid percent-encoding');
  return new HttpError('INTERNAL_ERROR', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message } = convertToHttpError(error);
    if (code === 'INTERNAL_ERROR') {
      logger.error(`${request.method} ${request.path}: ${getErrorMessage(error)}`);
    }
    const body: ErrorResponse = { error: code, message };
    response.status(STATUS_BY_CODE[code]).set('Cache-Control', 'no-store').json(body);
  };
}
