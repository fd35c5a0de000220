import { and, eq, gt, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { type JsonResult, parseTimestamp, selectJsonObject, selectJsonRows } from '../../db/jsonRows.js';
import { checkIns, pregnancyReports } from '../../db/schema/coaching.js';
import { exercises, painReports } from '../../db/schema/exercises.js';
import { mediaSubmissions } from '../../db/schema/media.js';
import { threads } from '../../db/schema/messages.js';
import { isAwaitingReview } from '../media/submissionStatus.js';
import { isOfAnyBatchMember, memberIdsRow } from '../memberBatch.js';
import { isOpenPainReport } from '../training/painReports.js';

/**
 * What waits for staff from the members of `toBatchParameters`, oldest first. Most members have no such row,
 * so each table is read once for all of them.
 */
export const waitingItemsField = selectJsonObject(
  {
    pregnancyReports: selectJsonRows({
      select: { memberId: pregnancyReports.memberId, reportedAt: pregnancyReports.reportedAt },
      from: pregnancyReports,
      where: and(isOfAnyBatchMember(pregnancyReports), isNull(pregnancyReports.reviewedAt)),
    }),
    painReports: selectJsonRows({
      select: {
        memberId: painReports.memberId,
        updatedAt: painReports.updatedAt,
        exerciseName: sql<string>`(select ${exercises.name} from ${exercises} where ${eq(exercises.id, painReports.exerciseId)})`,
      },
      from: painReports,
      where: and(isOfAnyBatchMember(painReports), isOpenPainReport),
      orderBy: [painReports.updatedAt],
    }),
    threads: selectJsonRows({
      select: {
        memberId: threads.memberId,
        waitingSince: threads.waitingSince,
        unreadCount: threads.staffUnreadCount,
      },
      from: threads,
      where: and(
        isOfAnyBatchMember(threads),
        or(isNotNull(threads.waitingSince), gt(threads.staffUnreadCount, 0)),
      ),
    }),
    checkIns: selectJsonRows({
      select: { memberId: checkIns.memberId, id: checkIns.id, submittedAt: checkIns.submittedAt },
      from: checkIns,
      where: and(isOfAnyBatchMember(checkIns), isNull(checkIns.repliedAt)),
      orderBy: [checkIns.submittedAt],
    }),
    reviews: selectJsonRows({
      select: { memberId: mediaSubmissions.memberId, submittedAt: mediaSubmissions.submittedAt },
      from: mediaSubmissions,
      where: and(isOfAnyBatchMember(mediaSubmissions), isAwaitingReview),
      orderBy: [mediaSubmissions.submittedAt],
    }),
  },
  memberIdsRow,
);

export type WaitingItems = JsonResult<typeof waitingItemsField>;

/** The `MemberSignals` of one member that `waitingItems` holds, and the count of unread messages. */
export function summarizeWaitingItems(waitingItems: WaitingItems, memberId: string) {
  const isOfMember = (item: { memberId: string }) => item.memberId === memberId;
  const painReport = waitingItems.painReports.find(isOfMember);
  const thread = waitingItems.threads.find(isOfMember);
  const checkIn = waitingItems.checkIns.find(isOfMember);
  const reviews = waitingItems.reviews.filter(isOfMember);
  return {
    pregnancyWaitingSince: parseTimestamp(waitingItems.pregnancyReports.find(isOfMember)?.reportedAt),
    painWaitingSince: parseTimestamp(painReport?.updatedAt),
    painfulExerciseName: painReport?.exerciseName ?? null,
    messageWaitingSince: parseTimestamp(thread?.waitingSince),
    unreadMessageCount: thread?.unreadCount ?? 0,
    checkInWaitingSince: parseTimestamp(checkIn?.submittedAt),
    waitingCheckInId: checkIn?.id ?? null,
    reviewWaitingSince: parseTimestamp(reviews[0]?.submittedAt),
    pendingReviewCount: reviews.length,
  };
}
