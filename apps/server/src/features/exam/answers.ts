import {
  conveysPoint,
  findExamQuestion,
  findExamTopic,
  getPromptScript,
  listClauseForms,
  listUsedTimeFrames,
  mentionsAnyKeyword,
  type ClauseForms,
} from '@coach/content';
import type { AnswerReport, ExamPrompt, Turn } from '@coach/contract';
import type { AnswerFeatures } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import type { CorrectionOptions } from '../corrections/service';
import { listWordSequences } from '../corrections/textFeatures';
import type { StoredTurn } from '../live/pipeline/storedSession';
import { analyzeTurns, checkLearnerTurns, type CheckedTurn } from '../live/turnAnalysis';
import { findClarificationRequest } from './clarification';

/** One word of a topic can occur by chance. */
const MIN_TOPIC_KEYWORD_COUNT = 2;

type AnswerTurn = CheckedTurn & { followUp?: string };

export interface Answer extends AnswerReport, AnswerFeatures {
  turns: AnswerTurn[];
}

/** The examiner's latest question or follow-up. */
export function findAskingTurn(turns: Turn[]): Turn | undefined {
  return turns.findLast(({ prompt }) => prompt?.kind === 'question' || prompt?.kind === 'followUp');
}

/** By the index of the prompt that precedes each turn in transcript. A clarification request is not an answer. */
function groupTurnsByPrompt(transcript: StoredTurn[], turns: CheckedTurn[]): Map<number, AnswerTurn[]> {
  const groups = new Map<number, AnswerTurn[]>();
  for (const turn of turns.filter(({ text }) => !findClarificationRequest(text))) {
    const askingTurn = findAskingTurn(transcript.slice(0, turn.turnIndex));
    const { index = 0, kind } = askingTurn?.prompt ?? {};
    const followUp = kind === 'followUp' ? askingTurn?.text : undefined;
    groups.set(index, [...(groups.get(index) ?? []), { ...turn, followUp }]);
  }
  return groups;
}

function isRelevantAnswer({ questionId }: ExamPrompt, wordForms: ClauseForms): boolean {
  const question = findExamQuestion(questionId);
  if (!question || mentionsAnyKeyword(wordForms, question.keywords)) return true;
  const topicKeywords = findExamTopic(question.topic)?.keywords ?? [];
  return topicKeywords.filter((keyword) => mentionsAnyKeyword(wordForms, [keyword])).length >= MIN_TOPIC_KEYWORD_COUNT;
}

/** One answer for each prompt that the candidate answered, with its follow-up. */
export async function analyzeAnswers(
  dependencies: Dependencies,
  prompts: ExamPrompt[],
  transcript: StoredTurn[],
  options: CorrectionOptions,
): Promise<Answer[]> {
  const checkedTurns = await checkLearnerTurns(dependencies, transcript, options);
  const answers: Answer[] = [];
  const usedSequences = new Set<string>();
  for (const [promptIndex, turns] of groupTurnsByPrompt(transcript, checkedTurns)) {
    const prompt = prompts[promptIndex];
    if (!prompt) continue;

    const text = turns.map((turn) => turn.text).join(' ');
    const wordForms = listClauseForms(text);
    const analysis = analyzeTurns(dependencies, turns);
    const sequences = listWordSequences(analysis);
    const previousSequenceCount = usedSequences.size;
    sequences.forEach((sequence) => usedSequences.add(sequence));

    const askedTimeFrame = findExamQuestion(prompt.questionId)?.timeFrame;
    const usedTimeFrames = listUsedTimeFrames(text, Object.keys(analysis.tenseCounts));
    const { points } = getPromptScript(prompt);
    answers.push({
      prompt,
      turns,
      wordCount: sequences.length,
      newWordCount: usedSequences.size - previousSequenceCount,
      isRelevant: isRelevantAnswer(prompt, wordForms),
      askedTimeFrame,
      usedTimeFrames,
      usesAskedTimeFrame: usedTimeFrames.some((timeFrame) => timeFrame === askedTimeFrame),
      points: points.map((point) => ({ instruction: point.instruction, isConveyed: conveysPoint(wordForms, point) })),
    });
  }
  return answers;
}
