export const AUTH_PROBLEMS = {
  email_taken: 409,
  invalid_credentials: 400,
  invalid_refresh_token: 401,
  invalid_reset_code: 400,
} as const;
