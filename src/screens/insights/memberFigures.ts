/** The counts of `Insights['members']`, each with the group of members behind it. */
export const MEMBER_FIGURES = {
  paying: {
    countKey: 'payingCount',
    title: 'Paying',
    method: 'On a paid plan, even if it is ending or a payment is due.',
    icon: 'card',
    tone: 'primary',
  },
  joined: {
    countKey: 'newCount',
    title: 'New this month',
    method: 'Paid for the first time this month. A trial counts once it is paid for.',
    icon: 'person-add',
    tone: 'blue',
  },
  trial: {
    countKey: 'trialCount',
    title: 'In trial',
    method: 'On a free trial right now.',
    icon: 'hourglass',
    tone: 'violet',
  },
  not_renewing: {
    countKey: 'notRenewingCount',
    title: 'Not renewing',
    method: 'On a plan or trial, with renewal off.',
    icon: 'exit',
    tone: 'amber',
  },
  payment_due: {
    countKey: 'paymentDueCount',
    title: 'Payment due',
    method: 'Has access while the store retries.',
    icon: 'alert-circle',
    tone: 'error',
  },
} as const;

export type MemberFigure = keyof typeof MEMBER_FIGURES;
