export const BILLING_PROBLEMS = {
  invalid_purchase: 400,
  invalid_signature: 400,
  purchase_owned_by_another_account: 409,
  store_unavailable: 503,
} as const;
