import type { RolePlayCard } from '@coach/domain';
import { findInfinitives, normalizeForSearch } from '@coach/spanish';
import wordClasses from '../../data/language/wordClasses.json';
import { listClauseForms } from '../cues';
import { spellNumbers } from '../numbers';
import type { LocalizedText } from '../schemas';
import type { RolePlay, RolePlayPoint } from '../speakingSchemas';

/** A point of a typed card is conveyed by this share of the key words of its answer. */
const MIN_KEY_WORD_SHARE = 0.6;

const { articles, clauseOpeners, clitics, determiners, negators, prepositions } = wordClasses;
const FUNCTION_WORDS = new Set([articles, clauseOpeners, clitics, determiners, negators, prepositions].flat());

function splitLines(text: string): string[] {
  return text.split('\n').flatMap((line) => line.trim() || []);
}

/** Typed text is shown as it is in every interface language. */
function toLocalizedText(text: string): LocalizedText {
  return { en: text, es: text, pt: text };
}

function buildPoint(instruction: string, answer: string): RolePlayPoint {
  const words: string[] =
    spellNumbers(answer.normalize())
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const keyWords = words.filter((word) => !FUNCTION_WORDS.has(word));
  const negator = words.find((word) => negators.includes(word));
  const { affirmedForms } = listClauseForms(answer.normalize());
  const cues = new Set(
    (keyWords.length > 0 ? keyWords : words).map((word) => {
      const lemma = findInfinitives(word)[0] ?? word;
      return affirmedForms.has(normalizeForSearch(word)) ? lemma : `${negator} ${lemma}`;
    }),
  );
  return {
    instruction: toLocalizedText(instruction),
    cues: [...cues],
    minCueCount: Math.ceil(MIN_KEY_WORD_SHARE * cues.size),
  };
}

/** Each line is a point when instruction and answer have equally many. Otherwise the turn is one point. */
function buildPoints(instruction: string, answer: string): RolePlayPoint[] {
  const instructions = splitLines(instruction);
  const answers = splitLines(answer);
  if (instructions.length !== answers.length) return [buildPoint(instruction, answer)];
  return instructions.map((line, index) => buildPoint(line, answers[index] ?? ''));
}

export function buildTypedRolePlay(id: string, card: RolePlayCard): RolePlay {
  return {
    id,
    examYears: [],
    title: toLocalizedText(card.title),
    setting: toLocalizedText(card.setting),
    turns: card.turns.map(({ examiner, instruction, answer }) => ({
      examiner,
      points: buildPoints(instruction, answer),
      sampleAnswer: answer,
    })),
    unseenQuestions: splitLines(card.unseenQuestions),
  };
}
