import { savePainReport, type PainReport } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { replaceRow, type LogKind } from './logKind';

export const painReportKind: LogKind<PainReport> = {
  getRowKey: ({ id }) => id,
  describe: ({ date, isDeleted }) =>
    `${isDeleted ? 'Withdrawn “This hurts”' : '“This hurts”'} from ${formatShortDate(date)}`,
  send: async ({ id, ...body }, memberId) =>
    (await savePainReport({ path: { memberId, painReportId: id }, body })).data,
  apply: {
    getMemberCatalog: (catalog, report) => ({
      ...catalog,
      painReports: replaceRow(
        catalog.painReports,
        ({ id }) => id === report.id,
        report.isDeleted ? null : report,
      ),
    }),
  },
};
