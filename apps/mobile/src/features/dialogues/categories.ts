import type { Dialogue } from '@coach/content';
import type { IconName } from '@/ui/Icon';

export const CATEGORY_ICONS: Record<Dialogue['category'], IconName> = {
  emergencies: 'alarm-light-outline',
  travel: 'airplane',
  shops: 'shopping-outline',
  hotels: 'bed-outline',
  transport: 'train',
  doctors: 'stethoscope',
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as Dialogue['category'][];
