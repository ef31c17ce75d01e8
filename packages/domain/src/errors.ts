/** The HTTP status of each error code. The app shows a code's message in the display language. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  cannot_follow_self: 400,
  unauthorized: 401,
  invalid_link: 401,
  invalid_code: 401,
  invalid_apple_token: 401,
  invalid_purchase: 402,
  forbidden: 403,
  not_found: 404,
  handle_taken: 409,
  too_large: 413,
  invalid_image: 415,
  invalid_audio: 415,
  invalid_catalogue: 422,
  not_english: 422,
  rate_limited: 429,
  ai_limit_reached: 429,
  internal: 500,
  unavailable: 503,
  mail_failed: 503,
  purchases_unavailable: 503,
  voice_unavailable: 503,
  busy: 503,
  timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `offline` arises only in the app, when no valid answer comes from the server. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
