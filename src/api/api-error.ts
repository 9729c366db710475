import { isAxiosError } from 'axios';

import { i18n } from '@/i18n/i18n';

import type { ErrorBody } from './generated/types.gen';

export const PLAN_REFUSAL_CODE = 'subscription_required';
/** The answers of a proxy whose server is down, and of a server whose database or storage is. */
export const OUTAGE_STATUSES = [502, 503, 504];

/** A failed request. `message` is written for the creator; `status` is 0 without a response. */
export class ApiError extends Error implements ErrorBody {
  readonly code: string;
  readonly fieldErrors: ErrorBody['fieldErrors'];

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.fieldErrors;
  }

  /** Rejected writes are stored with their error, and JSON omits an Error's `message`. */
  toJSON(): ErrorBody & { status: number } {
    const { status, code, message, fieldErrors } = this;
    return { status, code, message, fieldErrors };
  }
}

export function createConnectionError(code: 'network' | 'timeout'): ApiError {
  return new ApiError(0, { code, message: i18n.t(`errors.${code}`), fieldErrors: {} });
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  if (!error.response) {
    return createConnectionError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  }
  // A proxy's error page has none of these fields.
  const { status, data } = error.response;
  return new ApiError(status, {
    code: data?.code ?? 'server_error',
    message: data?.message ?? i18n.t('errors.server'),
    fieldErrors: data?.fieldErrors ?? {},
  });
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

export function isOutageError(error: unknown): boolean {
  return isApiError(error) && OUTAGE_STATUSES.includes(error.status);
}

/** Returns text for the creator. The message of any other error is technical and is not shown. */
export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : i18n.t('errors.unknown');
}
