import type { EventSummary } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { Picture } from '@/components/ui/picture';
import { CategoryArt } from './category-art';

interface EventCoverProps {
  event: Pick<EventSummary, 'category' | 'thumbnailUrl'>;
  className: string;
}

/** The event's own image, or else the illustration of its category. */
export function EventCover({ event, className }: EventCoverProps): ReactNode {
  if (event.thumbnailUrl) return <Picture url={event.thumbnailUrl} className={className} />;
  return <CategoryArt category={event.category} className={className} />;
}
