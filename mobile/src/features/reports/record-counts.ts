import type { Photo } from '@well/domain/records';
import { filterByPeriod, selectReportPhotos, type ReportPeriod } from '@well/domain/reports';
import type { WellLog } from '../wells/well-loader.tsx';

export type RecordCounts = ReturnType<typeof countRecords>;

export function countRecords(log: WellLog, photos: Photo[], period: ReportPeriod) {
  return {
    measurementCount: filterByPeriod(log.measurements, period).length,
    eventCount: filterByPeriod(log.serviceEvents, period).length,
    pumpingTestCount: filterByPeriod(log.pumpingTests, period).length,
    photoCount: filterByPeriod(photos, period).length,
    includedPhotoCount: selectReportPhotos(photos, period).length,
  };
}
