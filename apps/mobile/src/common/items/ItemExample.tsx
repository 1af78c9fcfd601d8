import { findExampleFormIndex, type Item } from '@coach/content';
import type { ReactElement } from 'react';
import { HighlightedText } from '@/ui/Text';

/** The item's example sentence, with the item highlighted. */
export function ItemExample({ item }: { item: Item }): ReactElement {
  const start = findExampleFormIndex(item);
  return <HighlightedText text={item.example.es} spans={[{ start, end: start + item.exampleForm.length }]} />;
}
