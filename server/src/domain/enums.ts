export const STAFF_ROLES = ['coach', 'lead', 'admin'] as const;
export const ROLES = ['member', ...STAFF_ROLES] as const;
export const MEMBER_STATUSES = ['pending_payment', 'onboarding', 'active', 'lapsed'] as const;
export const SUBSCRIPTION_STATES = ['active', 'grace', 'expired'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const GOALS = ['lose', 'maintain', 'gain', 'recomp'] as const;
export const ACTIVITY_LEVELS = [1.2, 1.375, 1.55, 1.725] as const;
export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const EXCLUSION_TAGS = [
  'dairy',
  'egg',
  'gluten',
  'peanut',
  'tree_nut',
  'soy',
  'fish',
  'shellfish',
  'sesame',
  'pork',
  'meat',
  'animal_products',
] as const;
export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const CONTENT_TYPES = ['workout', 'breathwork', 'meditation'] as const;
export const HABIT_KEYS = ['water_ml', 'sleep_min', 'steps', 'weight_kg', 'mood_1_5'] as const;
export const HABIT_SOURCES = ['manual', 'health', 'wearable'] as const;
export const SESSION_KINDS = ['weekly', 'onboarding'] as const;
export const NOTIFICATION_CATEGORIES = [
  'plan',
  'message',
  'review',
  'check_in',
  'session',
  'community',
  'billing',
  'member',
] as const;

export type Role = (typeof ROLES)[number];
export type StaffRole = (typeof STAFF_ROLES)[number];
export type MemberStatus = (typeof MEMBER_STATUSES)[number];
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type Goal = (typeof GOALS)[number];
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
export type ExclusionTag = (typeof EXCLUSION_TAGS)[number];
export type MealSlot = (typeof MEAL_SLOTS)[number];
export type HabitKey = (typeof HABIT_KEYS)[number];

/** `released`: the address was transferred to another account whose user proved ownership. */
export const EMAIL_STATUSES = ['unconfirmed', 'confirmed', 'released'] as const;
export type EmailStatus = (typeof EMAIL_STATUSES)[number];
