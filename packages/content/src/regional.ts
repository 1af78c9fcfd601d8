import type { Variety } from '@coach/domain';
import latinAmerica from '../data/language/latinAmerica.json';
import { getRegionalText } from './judging/regionalText';
import type { Item } from './schemas';

const HEADWORDS: Partial<Record<string, string>> = {
  ...latinAmerica.headwords,
  ...latinAmerica.contextDependentHeadwords,
};

/** For Latin America, the item under its usual headword there. */
export function getRegionalItem(item: Item, variety: Variety | undefined): Item {
  const headword = variety === 'latinAmerica' && HEADWORDS[item.id];
  if (!headword) return item;

  const [, article, es = headword] = /^(?:(el|la|los|las) )?(.+)$/.exec(headword) ?? [];
  const noun =
    article && item.article ? ({ article, gender: article.startsWith('la') ? 'f' : 'm' } as Partial<Item>) : {};
  const otherVariants = (item.variants ?? []).filter((variant) => variant !== es && variant !== headword);
  const example = { ...item.example, es: getRegionalText(item.example.es, variety) };
  return {
    ...item,
    ...noun,
    es,
    example,
    exampleForm: getRegionalText(item.exampleForm, variety),
    variants: otherVariants,
  };
}

export function isVulgarInLatinAmerica({ id }: Item): boolean {
  return latinAmerica.vulgarItemIds.includes(id);
}
