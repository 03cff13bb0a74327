import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';

type ErrorBody = {
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
};

const isQueryError = (error: unknown): error is FetchBaseQueryError =>
  typeof error === 'object' && error !== null && 'status' in error;

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' && body !== null && 'code' in body;

const getErrorBody = (error: unknown) =>
  isQueryError(error) && isErrorBody(error.data) ? error.data : undefined;

/** True if the request got no response: no network, or a timeout. */
export const isNetworkError = (error: unknown) =>
  isQueryError(error) &&
  (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR');

/** Returns the HTTP status, or undefined if there was no response. */
export const getErrorStatus = (error: unknown) => {
  if (!isQueryError(error)) {
    return undefined;
  }
  if (error.status === 'PARSING_ERROR') {
    return error.originalStatus;
  }
  return typeof error.status === 'number' ? error.status : undefined;
};

export const getErrorCode = (error: unknown) => getErrorBody(error)?.code;

/** Returns messages by field path, such as `conditions.0.value`. */
export const getFieldErrors = (error: unknown) =>
  getErrorBody(error)?.fieldErrors ?? {};

/** Returns text for the user. The body's own `message` is for developers. */
export const getErrorMessage = (error: unknown) => {
  if (isNetworkError(error)) {
    return 'No connection. Try again when you’re back online.';
  }
  if (getErrorStatus(error) === 429) {
    return 'Too many attempts. Try again in a minute.';
  }
  if (getErrorCode(error) === 'gmail_unavailable') {
    return 'Gmail isn’t responding. Try again in a moment.';
  }
  const [firstFieldError] = Object.values(getFieldErrors(error));
  return firstFieldError ?? 'Something went wrong. Please try again.';
};
