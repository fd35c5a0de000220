import type { MemberNeed, RosterMember } from '../../../api/generated';
import type { Option } from '../../../components';

export function findNeed<Reason extends MemberNeed['reason']>(member: RosterMember, reason: Reason) {
  return member.needs.find((need): need is Extract<MemberNeed, { reason: Reason }> => need.reason === reason);
}

interface FilterDefinition {
  label: string;
  matches: (member: RosterMember) => boolean;
}

const hasAnyNeed = (member: RosterMember, reasons: MemberNeed['reason'][]) =>
  member.needs.some(({ reason }) => reasons.includes(reason));

const FILTERS = {
  all: { label: 'All', matches: ({ status }) => status !== 'lapsed' },
  messages: { label: 'Messages', matches: (member) => hasAnyNeed(member, ['unanswered_message']) },
  checkIns: { label: 'Check-ins', matches: (member) => hasAnyNeed(member, ['check_in_waiting']) },
  reviews: { label: 'Reviews', matches: (member) => hasAnyNeed(member, ['review_waiting']) },
  plans: {
    label: 'Plans',
    matches: (member) => hasAnyNeed(member, ['pregnancy_review', 'plan_to_confirm', 'plan_ending']),
  },
  atRisk: {
    label: 'At risk',
    matches: (member) =>
      hasAnyNeed(member, [
        'pain_report',
        'fast_weight_loss',
        'no_logs',
        'adherence_drop',
        'low_adherence',
        'payment_grace',
      ]),
  },
  onboarding: { label: 'Onboarding', matches: ({ status }) => status === 'onboarding' },
  suspended: { label: 'Paused or on hold', matches: ({ suspension }) => suspension !== null },
  lapsed: { label: 'Lapsed', matches: ({ status, suspension }) => status === 'lapsed' && !suspension },
} satisfies Record<string, FilterDefinition>;

export type RosterFilter = keyof typeof FILTERS;

function filterMembers(members: RosterMember[], filter: RosterFilter): RosterMember[] {
  return members.filter((member) => FILTERS[filter].matches(member));
}

/** Omits a filter that matches no member, unless it is `selectedFilter`. */
export function listFilterOptions(members: RosterMember[], selectedFilter: RosterFilter) {
  return (Object.keys(FILTERS) as RosterFilter[]).flatMap((value): Option<RosterFilter>[] => {
    const { label } = FILTERS[value];
    if (value === 'all') return [{ value, label }];
    const memberCount = filterMembers(members, value).length;
    return memberCount > 0 || value === selectedFilter ? [{ value, label: `${label} ${memberCount}` }] : [];
  });
}

function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** A search ignores case, accents and word order. "All" includes lapsed members in a search, or if there are no others. */
export function selectMembers(members: RosterMember[], filter: RosterFilter, searchText: string) {
  const terms = normalizeName(searchText).split(/\s+/).filter(Boolean);
  const filteredMembers = filterMembers(members, filter);
  const includesLapsed = filter === 'all' && (terms.length > 0 || filteredMembers.length === 0);
  const candidates = includesLapsed ? members : filteredMembers;
  return candidates.filter(({ displayName }) =>
    terms.every((term) => normalizeName(displayName).includes(term)),
  );
}

const SECTION_TITLES = ['Needs you', 'On track', 'Getting started', 'Paused or on hold', 'Lapsed'] as const;

function getSectionTitle({ needs, status, suspension }: RosterMember): (typeof SECTION_TITLES)[number] {
  if (needs.length > 0) return 'Needs you';
  if (status === 'active') return 'On track';
  if (suspension) return 'Paused or on hold';
  return status === 'lapsed' ? 'Lapsed' : 'Getting started';
}

export type RosterItem =
  | { type: 'header'; key: string }
  | { type: 'member'; key: string; member: RosterMember; isFirst: boolean; isLast: boolean };

/** Groups `members` under section headers, keeping their order within each section. */
export function createRosterItems(members: RosterMember[]): RosterItem[] {
  return SECTION_TITLES.flatMap((title): RosterItem[] => {
    const sectionMembers = members.filter((member) => getSectionTitle(member) === title);
    if (sectionMembers.length === 0) return [];
    const rows = sectionMembers.map((member, index) => ({
      type: 'member' as const,
      key: member.id,
      member,
      isFirst: index === 0,
      isLast: index === sectionMembers.length - 1,
    }));
    return [{ type: 'header', key: title }, ...rows];
  });
}

export function summarizeRoster(members: RosterMember[]) {
  const currentMembers = members.filter(({ status }) => status !== 'lapsed');
  const percents = members.flatMap(({ adherencePercent }) => adherencePercent ?? []);
  const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);
  return {
    needCount: members.filter(({ needs }) => needs.length > 0).length,
    reviewCount: sumValues(currentMembers.map(({ pendingReviewCount }) => pendingReviewCount)),
    meanAdherencePercent: percents.length > 0 ? Math.round(sumValues(percents) / percents.length) : null,
  };
}
