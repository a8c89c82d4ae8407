import { isEmergencyCategory } from '@buurtbaken/schemas/report-categories';
import type { Report } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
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
import { QueryView } from '@/components/ui/query-view';
import { useReport } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import type { ScreenProps } from '@/lib/routes';
import { shareLink } from '@/services/share';

function ReportContent({ report }: { report: Report }): ReactNode {
  const t = useT();
  return (
    <>
      <ModerationNotice state={report.moderation} />
      <PhotoGallery photos={report.photos} label={report.title} />
      <ReportStory report={report} />
      {isEmergencyCategory(report.category) && (
        <EmergencyStrip
          title={t('report.inDoubt')}
          text={report.emergencyCalled ? t('report.called') : undefined}
        />
      )}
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
  return (
    <Screen
      title={t('report.title')}
      actions={
        report && (
          <IconButton
            icon="share-2"
            label={t('common.share')}
            onPress={() => shareLink(`reports/${report.id}`, report.title)}
          />
        )
      }
      footer={report && <ReportFooter key={report.id} report={report} />}
    >
      <QueryView query={query}>{(loaded) => <ReportContent report={loaded} />}</QueryView>
    </Screen>
  );
}
