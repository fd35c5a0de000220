import { saveMeasurement, type MeasurementInput } from '../../api/generated';
import { formatShortDate } from '../../utils/dates';
import { SITE_NAMES } from '../../utils/measurements';
import { replaceRow, type LogKind } from './logKind';

export const measurementKind: LogKind<MeasurementInput> = {
  getRowKey: ({ site, date }) => `${date}:${site}`,
  describe: ({ site, date }) => `${SITE_NAMES[site]} for ${formatShortDate(date)}`,
  async send(log, memberId) {
    const { data } = await saveMeasurement({ path: { memberId }, body: log });
    return { ...log, value: data.value };
  },
  apply: {
    listMeasurements: (measurements, { site, date, value }) =>
      replaceRow(
        measurements,
        (other) => other.site === site && other.date === date,
        value === null ? null : { site, date, value },
      ),
  },
};
