import type { ReportPin } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import type { IconSource } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { stageOf, type ReportStage } from '@/lib/report-looks';
import type { Tone } from '@/lib/theme';

const LOOKS: Record<ReportStage, { tone: Tone; icon: IconSource }> = {
  fresh: { tone: 'danger', icon: 'zap' },
  active: { tone: 'warning', icon: 'clock' },
  resolved: { tone: 'success', icon: 'check-circle' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
};

export function StatusPill({ pin }: { pin: ReportPin }): ReactNode {
  const t = useT();
  const stage = stageOf(pin, useNow());
  return <Pill {...LOOKS[stage]} label={t(`reports.status.${stage}`)} />;
}
