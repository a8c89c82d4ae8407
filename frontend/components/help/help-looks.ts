import type { HelpCategory } from '@buurtbaken/schemas/help';
import Car from 'lucide-react-native/icons/car';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { IconSource } from '@/components/ui/icon';
import type { Tone } from '@/lib/theme';

export const HELP_CATEGORY_LOOKS: Record<HelpCategory, { icon: IconSource; tone: Tone }> = {
  groceries: { icon: 'shopping-bag', tone: 'teal' },
  tools: { icon: 'tool', tone: 'warning' },
  pets: { icon: PawPrint, tone: 'pink' },
  transport: { icon: Car, tone: 'sky' },
  other: { icon: 'heart', tone: 'violet' },
};
