import { ReportsListener } from '@/components/reports/reports-listener';
import type { Feature } from '../navigation/feature';
import { lazyScreen } from '../navigation/lazy-screen';
import { MapScreen } from './map-screen';

export const reports: Feature = {
  tabs: { Map: MapScreen },
  screens: {
    NewReport: {
      path: 'reports/new',
      parse: { lat: Number, lng: Number },
      screen: lazyScreen(() => import('./new-report-screen').then((m) => m.NewReportScreen)),
    },
    ReportDetail: {
      path: 'reports/:id',
      screen: lazyScreen(() => import('./report-detail-screen').then((m) => m.ReportDetailScreen)),
    },
    EditReport: {
      path: 'reports/:id/edit',
      screen: lazyScreen(() => import('./edit-report-screen').then((m) => m.EditReportScreen)),
    },
  },
  Listener: ReportsListener,
};
