import { listClauseForms, matchesAnyCue, type ClauseForms } from '../cues';
import { shuffleList, type Random } from '../random';
import type { LocalizedText } from '../schemas';
import type { ExamQuestion, RolePlay, RolePlayPoint } from '../speakingSchemas';
import { findExamQuestion, findRolePlay } from './bank';

/** What is expected in answer to a prompt. */
export interface PromptScript {
  /** The situation of a role-play. */
  setting?: LocalizedText;
  points: RolePlayPoint[];
  sampleAnswer?: string;
}

/** A question of the bank, a prepared role-play turn, or (with no turnIndex) a role-play's unseen question. */
export interface ExaminerPrompt {
  text: string;
  questionId?: string;
  rolePlayId?: string;
  turnIndex?: number;
  /** Only for a typed card, so that an attempt outlives an edit or the removal of its card. */
  script?: PromptScript;
}

function getTurnScript({ setting, turns }: RolePlay, turnIndex = -1): PromptScript {
  const { points = [], sampleAnswer } = turns[turnIndex] ?? {};
  return { setting, points, sampleAnswer };
}

export function getPromptScript({
  script,
  questionId,
  rolePlayId,
  turnIndex,
}: Partial<ExaminerPrompt> = {}): PromptScript {
  const rolePlay = findRolePlay(rolePlayId);
  if (rolePlay) return getTurnScript(rolePlay, turnIndex);
  return script ?? { points: [], sampleAnswer: findExamQuestion(questionId)?.sampleAnswer };
}

export function createQuestionPrompt({ id, es }: ExamQuestion): ExaminerPrompt {
  return { text: es, questionId: id };
}

export function listRolePlayPrompts(rolePlay: RolePlay, random: Random): ExaminerPrompt[] {
  const { id: rolePlayId, turns, unseenQuestions } = rolePlay;
  const prompts: ExaminerPrompt[] = [
    ...turns.map(({ examiner }, turnIndex) => ({ text: examiner, rolePlayId, turnIndex })),
    ...shuffleList(unseenQuestions, random)
      .slice(0, 1)
      .map((text) => ({ text, rolePlayId })),
  ];
  if (findRolePlay(rolePlayId)) return prompts;
  return prompts.map((prompt) => ({ ...prompt, script: getTurnScript(rolePlay, prompt.turnIndex) }));
}

export function conveysPoint(forms: ClauseForms, { cues, minCueCount = 1 }: RolePlayPoint): boolean {
  return cues.filter((cue) => matchesAnyCue(forms, [cue])).length >= minCueCount;
}

/** The sentence of the sample answer that conveys a point, or all of it when no sentence does alone. */
export function findPointExample({ points, sampleAnswer }: PromptScript, pointIndex: number): string | undefined {
  const point = points[pointIndex];
  const sentences = sampleAnswer?.match(/[^.!?\n]+[.!?]*/g);
  return sentences?.find((sentence) => point && conveysPoint(listClauseForms(sentence), point))?.trim() ?? sampleAnswer;
}
