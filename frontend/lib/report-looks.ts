import type { ReportCategory } from '@buurtbaken/schemas/report-categories';
import { isFresh } from '@buurtbaken/schemas/report-rules';
import type { ReportPin, ReportStatus } from '@buurtbaken/schemas/reports';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { REPORT_CATEGORY_TONES, type Tone } from './theme';

export interface ReportLook {
  tone: Tone;
  icon: LucideIcon;
}

const PICTOGRAMS: Record<ReportCategory, LucideIcon> = {
  suspicious: Eye,
  fire: Flame,
  nuisance: Volume2,
  burglary: DoorOpen,
  traffic: CarFront,
  lost_found: Search,
  other: Info,
};

export function categoryLook(category: ReportCategory): ReportLook {
  return { tone: REPORT_CATEGORY_TONES[category], icon: PICTOGRAMS[category] };
}

/** A report that is over keeps its pictogram and turns grey. */
export function reportLook({ category, status }: ReportPin): ReportLook {
  return { ...categoryLook(category), ...(status !== 'active' && { tone: 'neutral' }) };
}

export type ReportStage = ReportStatus | 'fresh';

export function stageOf(pin: ReportPin, now: Date): ReportStage {
  return isFresh(pin, now) ? 'fresh' : pin.status;
}
