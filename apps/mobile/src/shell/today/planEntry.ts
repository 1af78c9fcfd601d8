import type { Href } from 'expo-router';
import type { FeaturedRowProps } from '@/ui/FeaturedRow';

export interface PlanEntry extends Omit<FeaturedRowProps, 'onPress'> {
  /** The label of Today's main button while this entry is next. */
  actionLabel: string;
  href: Href;
  /** An entry is empty when it is not done and has no work to offer. */
  status: 'open' | 'done' | 'empty';
}
