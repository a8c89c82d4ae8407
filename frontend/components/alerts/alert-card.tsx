import type { Alert, AlertType } from '@buurtbaken/schemas/alerts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListCard } from '@/components/ui/list-card';
import { Pill } from '@/components/ui/pill';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { alertKind, alertPlace, alertTitle } from '@/lib/alert-message';
import { categoryLook } from '@/lib/report-looks';
import type { Tone } from '@/lib/theme';

const TYPE_LOOKS: Record<AlertType, { icon: IconSource; tone: Tone }> = {
  report_new: { icon: 'alert-triangle', tone: 'danger' },
  report_update: { icon: 'message-square', tone: 'primary' },
  report_resolved: { icon: 'check-circle', tone: 'success' },
  event_reminder: { icon: 'calendar', tone: 'primary' },
  event_changed: { icon: 'edit-3', tone: 'warning' },
  event_cancelled: { icon: 'x-circle', tone: 'danger' },
};

export function AlertCard({ alert, onPress }: { alert: Alert; onPress(): void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { home } = useMe();
  const { type, category, isRead, startsAt } = alert;
  const isOver = alert.isResolved && type !== 'report_resolved';
  const ownLook = type === 'report_new' && category ? categoryLook(category) : TYPE_LOOKS[type];
  const look = isOver ? { ...ownLook, tone: 'neutral' as const } : ownLook;
  const whereAndWhen = [startsAt && format.dateTime(startsAt), alertPlace(alert, home, format)];
  return (
    <ListCard
      title={alertTitle(alert, t)}
      leading={<IconTile {...look} solid={!isRead} />}
      text={alert.text ?? whereAndWhen.filter(Boolean).join(' · ')}
      pills={
        <>
          <Pill tone={look.tone} label={alertKind(alert, t)} />
          {isOver && <Pill {...TYPE_LOOKS.report_resolved} label={t('reports.status.resolved')} />}
        </>
      }
      meta={format.relative(alert.createdAt)}
      trailing={
        !isRead && (
          <View
            role="img"
            aria-label={t('alerts.unread')}
            className="mt-2 h-2.5 w-2.5 rounded-full bg-primary"
          />
        )
      }
      onPress={onPress}
    />
  );
}
