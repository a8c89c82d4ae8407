import type { ReportSummary } from '@buurtbaken/schemas/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/field-frame';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { ApiError } from '@/lib/api-error';
import { cn } from '@/lib/cn';
import { errorText } from '@/lib/error-text';
import { vibrate } from '@/services/haptics';
import { confirmReport } from '@/services/report-actions';
import { showToast } from '@/store/toast';

interface SeenTooButtonProps {
  report: ReportSummary;
  onConfirmed?(): void;
  className?: string;
}

/** Everyone gets the button. Whoever may not use it is told why. */
export function SeenTooButton({ report, onConfirmed, className }: SeenTooButtonProps): ReactNode {
  const t = useT();
  const { canWrite, attempt } = useWriteGuard();
  const confirmation = useMutation({
    async mutationFn() {
      if (report.isMine) throw new ApiError('own_report');
      if (report.status !== 'active') throw new ApiError('report_closed');
      vibrate('key');
      await confirmReport(report);
    },
    onSuccess() {
      showToast(t('report.seenThanks'));
      onConfirmed?.();
    },
  });
  const isDone = report.seenByMe;

  function press(): void {
    if (isDone) showToast(t('report.seenAlready'));
    else if (!confirmation.isPending) attempt(confirmation.mutate);
  }

  return (
    <View className={cn('gap-2', className)}>
      <Button
        label={t('report.seenToo')}
        aria-label={t(isDone ? 'report.seenDone' : 'report.seenToo')}
        icon={isDone ? 'check' : 'eye'}
        variant={isDone || report.isMine ? 'secondary' : 'primary'}
        dimmed={!isDone && (!canWrite || report.status !== 'active')}
        className="px-3"
        onPress={press}
      />
      {confirmation.error && <ErrorLine text={errorText(confirmation.error)} />}
    </View>
  );
}
