import type { Point } from '@buurtbaken/schemas/geo';
import { similarReports } from '@buurtbaken/schemas/report-rules';
import { reportChange } from '@buurtbaken/schemas/reports';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNow } from '@/hooks/use-now';
import { useReportPins } from '@/hooks/use-reports';
import { useSchemaForm } from '@/hooks/use-schema-form';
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
  /** The pin goes along with this point until the resident has placed it. */
  follow?: Point;
  notice?: ReactNode;
}

export function NewReportForm({ initial, follow, notice }: NewReportFormProps): ReactNode {
  const t = useT();
  const now = useNow();
  const navigation = useAppNavigation();
  const pins = useReportPins().data?.items ?? [];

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
  const { control, subscribe, getValues, setValue } = form;
  const [id, category, lat, lng] = useWatch({ control, name: ['id', 'category', 'lat', 'lng'] });

  function leaveFor(reportId: string): void {
    discardDraft();
    navigation.replace('ReportDetail', { id: reportId });
  }

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          useReportDraft.setState({ values: isWorthKeeping(values) ? values : null }),
      }),
    [subscribe],
  );

  const followed = useRef<Point>(initial);
  useEffect(() => {
    const isPlaced =
      getValues('lat') !== followed.current.lat || getValues('lng') !== followed.current.lng;
    if (!follow || isPlaced) return;
    followed.current = follow;
    setValue('lat', follow.lat);
    setValue('lng', follow.lng);
  }, [follow, getValues, setValue]);

  const similar = similarReports(pins, { category, lat, lng }, now).filter((pin) => pin.id !== id);
  return (
    <ReportEditor
      form={form}
      title={t('reports.add')}
      submitLabel={t('reportForm.post')}
      notice={notice}
      offer={<SimilarReports pins={similar} from={{ lat, lng }} onConfirmed={leaveFor} />}
    />
  );
}
