import type { EventCategory } from '@buurtbaken/schemas/events';
import Balloon from 'lucide-react-native/icons/balloon';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { IconSource } from '@/components/ui/icon';
import type { Tone } from '@/lib/theme';

export const CATEGORY_LOOKS: Record<EventCategory, { tone: Tone; icon: IconSource }> = {
  market: { tone: 'warning', icon: Store },
  music: { tone: 'violet', icon: 'music' },
  sport: { tone: 'success', icon: Volleyball },
  children: { tone: 'sky', icon: Balloon },
  culture: { tone: 'pink', icon: Palette },
  volunteering: { tone: 'teal', icon: HandHeart },
  meeting: { tone: 'primary', icon: 'coffee' },
  other: { tone: 'olive', icon: Sparkles },
};
