import type { Point } from '@buurtbaken/schemas/geo';
import { similarReports } from '@buurtbaken/schemas/report-rules';
import { reportChange } from '@buurtbaken/schemas/reports';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useKeepDraft } from '@/hooks/use-keep-draft';
import { askToDiscard, useLeaveGuard } from '@/hooks/use-leave-guard';
import { useNow } from '@/hooks/use-now';
import { useReportPins } from '@/hooks/use-reports';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { StartingPoint } from '@/hooks/use-starting-point';
import { useT } from '@/hooks/use-t';
import { isWorthKeeping, reportForm, requestOf, type ReportFormValues } from '@/lib/report-form';
import { editReport, postReport } from '@/services/report-actions';
import { discardDraft, useReportDraft } from '@/store/report-draft';
import { revealReport } from '@/store/report-map';
import { showToast } from '@/store/toast';
import { ReportEditor } from './report-editor';
import { SimilarReports } from './similar-reports';

interface NewReportFormProps {
  initial: ReportFormValues;
  start: StartingPoint;
  /** Until the resident has placed it, the pin goes along with `start`. */
  isPlaced: boolean;
  notice?: ReactNode;
}

const isSameSpot = (a: Point, b: Point): boolean => a.lat === b.lat && a.lng === b.lng;

export function NewReportForm({ initial, start, isPlaced, notice }: NewReportFormProps): ReactNode {
  const t = useT();
  const now = useNow();
  const navigation = useAppNavigation();
  const pins = useReportPins().data?.items ?? [];
  const [isUploading, setIsUploading] = useState(false);
  // The draft keeps no unsent photo, and one from the camera exists nowhere else.
  const allowLeave = useLeaveGuard(isUploading);

  const form = useSchemaForm({
    schema: reportForm,
    defaultValues: initial,
    async onSubmit(submitted) {
      const request = requestOf(submitted);
      const { wasSent } = useReportDraft.getState();
      useReportDraft.setState({ wasSent: true });
      const report = await postReport(request);
      // A retry returns the first attempt, without what the resident has changed since.
      if (wasSent) await editReport(report.id, reportChange.parse(request));
      revealReport(report);
      showToast(t('reportForm.posted'));
      leaveFor(report.id);
    },
  });
  const { control, getValues, setValue } = form;
  const [id, category, lat, lng] = useWatch({ control, name: ['id', 'category', 'lat', 'lng'] });

  function leaveFor(reportId: string): void {
    discardDraft();
    allowLeave();
    // After a slow reply another screen may be on top, and that one would be replaced.
    if (navigation.isFocused()) navigation.replace('ReportDetail', { id: reportId });
  }

  async function leaveForSimilar(reportId: string): Promise<void> {
    const hasInput = isUploading || isWorthKeeping(getValues());
    if (!hasInput || (await askToDiscard())) leaveFor(reportId);
  }

  useKeepDraft(form, (values) =>
    useReportDraft.setState({ values: isWorthKeeping(values) ? values : null }),
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isUploading && useReportDraft.getState().values) showToast(t('reportForm.draftKept'));
      }),
    [navigation, t, isUploading],
  );

  const followed = useRef<Point>(initial);
  useEffect(() => {
    if (isPlaced || !isSameSpot(getValues(), followed.current)) return;
    followed.current = start.point;
    setValue('lat', start.point.lat);
    setValue('lng', start.point.lng);
  }, [isPlaced, start.point, getValues, setValue]);

  const similar = similarReports(pins, { category, lat, lng }, now).filter((pin) => pin.id !== id);
  return (
    <ReportEditor
      form={form}
      isUploading={isUploading}
      onUploadingChange={setIsUploading}
      title={t('reports.add')}
      submitLabel={t('reportForm.post')}
      notice={notice}
      isSpotGuessed={start.isGuess && isSameSpot({ lat, lng }, start.point)}
      offer={<SimilarReports pins={similar} from={{ lat, lng }} onConfirmed={leaveForSimilar} />}
    />
  );
}
