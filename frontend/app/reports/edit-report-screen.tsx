import { reportChange, type Report } from '@buurtbaken/schemas/reports';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Screen } from '@/components/frame/screen';
import { ReportEditor } from '@/components/reports/report-editor';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useReport } from '@/hooks/use-reports';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import { reportForm, requestOf, valuesOf } from '@/lib/report-form';
import type { ScreenProps } from '@/lib/routes';
import { editReport } from '@/services/report-actions';
import { showToast } from '@/store/toast';

function EditReportForm({ report }: { report: Report }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const form = useSchemaForm({
    schema: reportForm,
    defaultValues: valuesOf(report),
    async onSubmit(values) {
      await editReport(report.id, reportChange.parse(requestOf(values)));
      showToast(t('reportForm.saved'));
      allowLeave();
      if (navigation.isFocused()) navigation.popTo('ReportDetail', { id: report.id });
    },
  });
  const [isUploading, setIsUploading] = useState(false);
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useLeaveGuard(isDirty || isUploading);
  return (
    <ReportEditor
      form={form}
      isUploading={isUploading}
      onUploadingChange={setIsUploading}
      postedSpot={report}
      title={t('reportForm.editTitle')}
      submitLabel={t('common.save')}
    />
  );
}

export function EditReportScreen({ route }: ScreenProps<'EditReport'>): ReactNode {
  const t = useT();
  const query = useReport(route.params.id);
  if (query.data?.isMine) return <EditReportForm report={query.data} />;
  return (
    <Screen title={t('reportForm.editTitle')}>
      <QueryView query={query}>
        {() => <EmptyState icon="lock" tone="neutral" text={t('reportForm.notYours')} />}
      </QueryView>
    </Screen>
  );
}
