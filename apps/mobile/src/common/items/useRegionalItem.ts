import { getRegionalItem, type Item } from '@coach/content';
import { useProfile } from '@/store/useProgress';

export function useRegionalItem(item: Item): Item {
  return getRegionalItem(item, useProfile().variety);
}
