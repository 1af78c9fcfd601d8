import { censorWord, repeatsItem, type Gloss } from '@coach/content';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewCardForm } from '@/common/cards/NewCardForm';
import { useHidesVulgarWords } from '@/common/entitlements/useHidesVulgarWords';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { GlossView } from './GlossView';

interface WordSheetProps {
  word: string;
  glosses: Gloss[];
  sentence?: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function WordSheet({ word, glosses, sentence, footer, onClose }: WordSheetProps): ReactElement {
  const { t } = useTranslation();
  const hidesVulgarWords = useHidesVulgarWords();
  const lang = useMeaningLang();
  const entries = glosses.map(({ entry }) => entry);
  const visibleGlosses = glosses.flatMap((gloss) => {
    const entry = hidesVulgarWords ? censorWord(gloss.entry) : gloss.entry;
    return entry && !repeatsItem(entry, entries, lang) ? { ...gloss, entry } : [];
  });
  return (
    <Sheet title={word} footer={footer} onClose={onClose}>
      {visibleGlosses.map((gloss, index) => (
        <GlossView key={index} gloss={gloss} sentence={sentence} />
      ))}
      {visibleGlosses.length === 0 && (
        <>
          <Block>
            <Text color="muted">{t('library.noGloss')}</Text>
          </Block>
          <NewCardForm es={word} note={sentence} onAdded={onClose} />
        </>
      )}
    </Sheet>
  );
}
