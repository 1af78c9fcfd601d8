import { findPhraseIndex } from '@coach/content';
import type { Correction } from '@coach/contract';
import { applyFixes, MISTAKE_PATTERNS, type TextSpan } from '@coach/domain';
import * as v from 'valibot';
import { generateJson, type AIModel } from '../../adapters/aiModel/aiModel';
import type { Dependencies } from '../../dependencies';
import { describeCorrections, LANGUAGE_NAMES } from '../prompts/facts';
import { findCorrections, isInUnsafeSentence, type CorrectionOptions } from './service';

const MAX_SUGGESTION_COUNT = 3;
const MAX_SUGGESTION_LENGTH = 60;
/** Includes the wait in the model queue, since the finished reply is stored only afterwards. */
const TIMEOUT_MS = 20_000;

const INSTRUCTIONS = `List the clear errors in the Spanish of the user message that the findings do not already cover.
"text" is the shortest exact substring that is wrong, "fix" replaces it, and "explanation" is one sentence in the explanation language.
Style, regional usage, English and Portuguese are not errors. When in doubt, list nothing.`;

const suggestionSchema = v.object({
  text: v.string(),
  fix: v.string(),
  explanation: v.string(),
  pattern: v.picklist(MISTAKE_PATTERNS),
});

type Suggestion = v.InferOutput<typeof suggestionSchema>;

interface CheckedText extends CorrectionOptions {
  text: string;
  corrections: Correction[];
}

function overlapsAnySpan(span: TextSpan, spans: TextSpan[]): boolean {
  return spans.some(({ start, end }) => start < span.end && span.start < end);
}

/** Models miscount offsets, so they quote the text instead. It must occur once, as whole words. */
function locateSuggestion(text: string, quotedText: string): TextSpan | undefined {
  const start = findPhraseIndex(text, quotedText);
  const isUnique = start >= 0 && findPhraseIndex(text, quotedText, start + 1) < 0;
  return isUnique ? { start, end: start + quotedText.length } : undefined;
}

function isInSpanishSentence({ grammarChecker }: Dependencies, text: string, { start, end }: TextSpan): boolean {
  return grammarChecker
    .analyzeText(text)
    .sentences.some(
      (sentence) => sentence.isSpanish && sentence.offset <= start && end <= sentence.offset + sentence.text.length,
    );
}

async function validateSuggestion(
  dependencies: Dependencies,
  { text, uiLang, schoolMode, corrections }: CheckedText,
  suggestion: Suggestion,
): Promise<Correction | undefined> {
  const { fix, explanation: message, pattern } = suggestion;
  const span = locateSuggestion(text, suggestion.text);
  if (!span || fix === suggestion.text || Math.max(fix.length, suggestion.text.length) > MAX_SUGGESTION_LENGTH)
    return undefined;
  if (overlapsAnySpan(span, corrections) || !isInSpanishSentence(dependencies, text, span)) return undefined;

  const correction = { ...span, fix, message, pattern };
  if (schoolMode && isInUnsafeSentence(text, correction)) return undefined;

  const remainingCorrections = await findCorrections(dependencies, applyFixes(text, [correction]), {
    uiLang,
    mode: 'writing',
  });
  const fixSpan = { start: span.start, end: span.start + fix.length };
  const passesChecker =
    remainingCorrections &&
    remainingCorrections.length <= corrections.length &&
    !overlapsAnySpan(fixSpan, remainingCorrections);
  return passesChecker ? correction : undefined;
}

/** The checker's corrections, with those of the model that pass validation. A model failure adds none. */
export async function addModelCorrections(
  dependencies: Dependencies,
  aiModel: AIModel,
  checkedText: CheckedText,
): Promise<Correction[]> {
  const { text, uiLang, corrections } = checkedText;
  const allCorrections = [...corrections];
  try {
    const { errors } = await generateJson(
      aiModel,
      {
        task: 'corrections',
        instructions: INSTRUCTIONS,
        facts: { explanationLanguage: LANGUAGE_NAMES[uiLang], findings: describeCorrections(text, corrections) },
        messages: [{ role: 'user', content: text }],
        maxTokens: 300,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      },
      v.object({ errors: v.array(suggestionSchema) }),
    );
    for (const suggestion of errors.slice(0, MAX_SUGGESTION_COUNT)) {
      const correction = await validateSuggestion(dependencies, checkedText, suggestion);
      if (correction && !overlapsAnySpan(correction, allCorrections)) allCorrections.push(correction);
    }
  } catch (err) {
    dependencies.logger.info({ err }, 'model corrections failed');
  }
  return allCorrections.sort((a, b) => a.start - b.start);
}
