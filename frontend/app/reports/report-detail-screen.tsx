import { isEmergencyCategory } from '@buurtbaken/schemas/report-categories';
import type { Photo } from '@buurtbaken/schemas/photos';
import { isFresh } from '@buurtbaken/schemas/report-rules';
import type { Report, ReportSummary } from '@buurtbaken/schemas/reports';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { MessageButton } from '@/components/chat/message-button';
import { Screen } from '@/components/frame/screen';
import { FlagButton } from '@/components/moderation/flag-button';
import { ModerationNotice } from '@/components/moderation/moderation-notice';
import { PhotoGallery } from '@/components/photos/photo-gallery';
import { AuthorActions } from '@/components/reports/author-actions';
import { EmergencyStrip } from '@/components/reports/emergency';
import { ReportPlace } from '@/components/reports/report-place';
import { ReportStory } from '@/components/reports/report-story';
import { ReportTimeline } from '@/components/reports/report-timeline';
import { SeenTooButton } from '@/components/reports/seen-too-button';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorState, Skeleton, StaleNotice } from '@/components/ui/query-view';
import { useNow } from '@/hooks/use-now';
import { useKnownRows, useReport } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { reportPath } from '@/lib/alert-message';
import type { ScreenProps } from '@/lib/routes';
import { shareLink } from '@/services/share';
import { markNoticed } from '@/store/report-map';

function coverOf({ id, thumbnailUrl }: ReportSummary): Photo[] {
  return thumbnailUrl ? [{ id, url: thumbnailUrl, thumbnailUrl }] : [];
}

/** Needs only the report's list row, so it shows at once, and offline too. */
function ReportHead({ report }: { report: ReportSummary & Partial<Report> }): ReactNode {
  const t = useT();
  const isOngoing = isFresh(report, useNow());
  useEffect(() => {
    if (isOngoing) markNoticed([report.id]);
  }, [isOngoing, report.id]);

  const emergency = report.status === 'active' && isEmergencyCategory(report.category) && (
    <EmergencyStrip
      title={t('report.inDoubt')}
      text={report.emergencyCalled ? t('report.called') : undefined}
    />
  );
  return (
    <>
      <ModerationNotice state={report.moderation} />
      {isOngoing && emergency}
      <PhotoGallery photos={report.photos ?? coverOf(report)} label={report.title} />
      <ReportStory report={report} />
      {!isOngoing && emergency}
    </>
  );
}

function ReportBody({ report }: { report: Report }): ReactNode {
  return (
    <>
      {report.isMine && <AuthorActions report={report} />}
      <ReportPlace report={report} />
      <ReportTimeline entries={report.timeline} />
      {!report.isMine && <FlagButton targetType="report" targetId={report.id} />}
    </>
  );
}

function ReportFooter({ report }: { report: Report }): ReactNode {
  const t = useT();
  return (
    <View className="flex-row flex-wrap gap-2">
      <SeenTooButton report={report} className="max-w-full grow" />
      {report.author && !report.isMine && (
        <MessageButton
          contextType="report"
          contextId={report.id}
          label={t('report.messageAuthor')}
          className="grow self-start px-3"
        />
      )}
    </View>
  );
}

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactNode {
  const t = useT();
  const query = useReport(route.params.id);
  const report = query.data;
  const row = useKnownRows()[route.params.id];
  const known = report ?? row;
  return (
    <Screen
      title={t('report.title')}
      actions={
        report && (
          <IconButton
            icon="share-2"
            label={t('common.share')}
            onPress={() => shareLink(reportPath(report.id), report.title)}
          />
        )
      }
      onRefresh={query.refetch}
      footer={report && <ReportFooter report={report} />}
    >
      <StaleNotice query={query} />
      {known && <ReportHead report={known} />}
      {report ? (
        <ReportBody report={report} />
      ) : query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton cards={known ? 1 : 3} />
      )}
    </Screen>
  );
}
