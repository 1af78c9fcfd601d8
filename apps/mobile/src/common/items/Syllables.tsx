import { splitSyllables } from '@coach/spanish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '@/ui/Text';

const SEPARATOR = ' · ';

/** Highlights the stressed syllable. It shows nothing for a phrase or for one syllable. */
export function Syllables({ word }: { word: string }): ReactElement | null {
  const { t } = useTranslation();
  const { syllables, stressedIndex } = splitSyllables(word);
  if (/\P{L}/u.test(word) || syllables.length < 2) return null;

  const syllable = syllables[stressedIndex] ?? '';
  const end = syllables.slice(0, stressedIndex + 1).join(SEPARATOR).length;
  return (
    <HighlightedText
      aria-label={t('sounds.stress', { syllables: syllables.join(', '), syllable })}
      color="muted"
      text={syllables.join(SEPARATOR)}
      spans={[{ start: end - syllable.length, end }]}
    />
  );
}
