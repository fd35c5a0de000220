import type { SubscriptionPlan, Suspension } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import { formatShortDate } from '../../utils/dates';

interface SuspensionTexts {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The label of the button that opens the store's management page. */
  actionLabel: string;
}

export function describeSuspension(
  suspension: Suspension,
  { resumesAt }: Pick<SubscriptionPlan, 'resumesAt'>,
  storeName: string,
): SuspensionTexts {
  if (suspension === 'on_hold') {
    return {
      icon: 'card',
      tone: 'amber',
      title: 'Your membership is on hold',
      message: `Your last payment didn't go through. Update your payment method in ${storeName}, and your plan comes straight back.`,
      actionLabel: 'Update payment method',
    };
  }
  const returnText = resumesAt
    ? `It starts again on ${formatShortDate(resumesAt)}, or sooner if you like.`
    : 'Resume whenever you like.';
  return {
    icon: 'pause',
    tone: 'blue',
    title: 'Your membership is paused',
    message: `You pay nothing during the pause. ${returnText}`,
    actionLabel: `Resume in ${storeName}`,
  };
}
