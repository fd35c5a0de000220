export const AUTH_PROBLEMS = {
  account_deleted: 401,
  code_expired: 400,
  code_used: 400,
  email_taken: 409,
  email_unconfirmed: 409,
  invalid_confirmation_code: 400,
  invalid_credentials: 400,
  invalid_refresh_token: 401,
  invalid_reset_code: 400,
  long_code_required: 400,
  password_changed: 401,
} as const;
