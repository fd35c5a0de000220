export const MEMBER_TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'plan', label: 'Plan' },
  { value: 'logs', label: 'Logs' },
  { value: 'photos', label: 'Photos' },
] as const;

export type MemberTab = (typeof MEMBER_TABS)[number]['value'];
