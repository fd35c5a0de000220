import { dismissAnnouncement } from '../../api/generated';
import type { LogKind } from './logKind';

export const announcementDismissalKind: LogKind<{ postId: string }> = {
  getRowKey: ({ postId }) => postId,
  describe: () => 'Dismissed an announcement',
  async send(log, memberId) {
    await dismissAnnouncement({ path: { memberId, postId: log.postId } });
    return log;
  },
  apply: {
    getTodaySummary: (summary, log) => ({
      ...summary,
      announcements: summary.announcements.filter(({ postId }) => postId !== log.postId),
    }),
  },
};
