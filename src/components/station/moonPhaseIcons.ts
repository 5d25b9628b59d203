import type { IconName } from '@/components/ui/Icon';
import type { MoonPhaseName } from '@/domain/astronomy';

export const MOON_PHASE_ICONS: Record<MoonPhaseName, IconName> = {
  'New moon': 'circle-outline',
  'Waxing crescent': 'moon-waxing-crescent',
  'First quarter': 'moon-first-quarter',
  'Waxing gibbous': 'moon-waxing-gibbous',
  'Full moon': 'moon-full',
  'Waning gibbous': 'moon-waning-gibbous',
  'Last quarter': 'moon-last-quarter',
  'Waning crescent': 'moon-waning-crescent',
};
