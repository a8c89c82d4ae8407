import type { ReportPins } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useT } from '@/hooks/use-t';

export function CappedNotice({ pins }: { pins: ReportPins | undefined }): ReactNode {
  const t = useT();
  if (!pins?.capped) return null;
  return <Notice text={t('reports.capped', { count: pins.items.length })} className="w-full" />;
}
