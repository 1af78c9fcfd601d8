import type { UiLang } from '@coach/domain';
import { parseSentences, summarizeSentences, tagTokens, type Sentence } from './analysis';
import { formatMessage } from './data/reasons';
import { findCorrections, preparePassages, type Correction } from './engine';
import { createLexicon } from './lexicon/lexicon';
import type { RuleContext } from './rules/rule';
import { isUnfinishedUtterance } from './speech/completeness';
import { createSpeller } from './spelling/speller';
import type { CheckOptions, GrammarChecker, GrammarMatch, TextAnalysis } from './types';
import { warmUpChecker } from './warmUp';

const EARLIER_PASSAGE_COUNT = 10;

function createMatch(
  text: string,
  { start, end, replacements, pattern, reason }: Correction,
  uiLang: UiLang,
): GrammarMatch {
  const message = formatMessage(text.slice(start, end), replacements, reason, uiLang);
  return { message, offset: start, length: end - start, replacements, pattern };
}

/** Loads the dictionaries and builds the spelling index. Create one checker and share it. */
export async function createGrammarChecker(): Promise<GrammarChecker> {
  const lexicon = createLexicon();
  const speller = createSpeller(lexicon);

  function createContexts(sentences: Sentence[], mode: CheckOptions['mode']): RuleContext[] {
    return sentences
      .flatMap((sentence) => sentence.passages)
      .map((passage, index, passages) => {
        const earlierPassages = passages.slice(Math.max(index - EARLIER_PASSAGE_COUNT, 0), index);
        return { lexicon, speller, passage, earlierPassages, mode };
      });
  }

  async function checkText(text: string, { uiLang, mode }: CheckOptions): Promise<{ matches: GrammarMatch[] }> {
    const matches = findCorrections(createContexts(parseSentences(text, lexicon), mode))
      // A later rule may have undone an earlier one.
      .filter(({ start, end, replacements }) => text.slice(start, end).normalize('NFC') !== replacements[0])
      .map((correction) => createMatch(text, correction, uiLang));
    return { matches };
  }

  function analyzeText(text: string): TextAnalysis {
    const sentences = parseSentences(text, lexicon);
    preparePassages(createContexts(sentences, 'writing'));
    return summarizeSentences(text, sentences);
  }

  function isUnfinished(transcript: string): boolean {
    // The word rules are skipped, because they assume a whole sentence and would read a final "mi" as "mí".
    const tokens = parseSentences(transcript, lexicon).at(-1)?.tokens ?? [];
    tagTokens(tokens);
    return isUnfinishedUtterance(tokens);
  }

  const checker = { checkText, analyzeText, isUnfinished };
  await warmUpChecker(checker);
  return checker;
}
