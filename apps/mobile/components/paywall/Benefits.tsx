import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import { RowsCard } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { FREE_LIMITS } from '@/lib/billing/wording';

const BENEFITS = [
  { glyph: BellRing, title: 'Unlimited alerts', detail: FREE_LIMITS.alerts },
  { glyph: Zap, title: 'Instant searches', detail: FREE_LIMITS.search },
  { glyph: CalendarDays, title: 'The full calendar', detail: FREE_LIMITS.calendar },
  { glyph: Sparkles, title: 'Animated backgrounds', detail: FREE_LIMITS.background },
];

export function Benefits() {
  return (
    <RowsCard>
      {BENEFITS.map(({ glyph, ...words }) => (
        <ListRow key={words.title} leading={<IconWell glyph={glyph} tone="accent" />} {...words} />
      ))}
    </RowsCard>
  );
}
