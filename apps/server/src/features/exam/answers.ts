import {
  findExamQuestion,
  findExamTopic,
  findRolePlay,
  listClauseForms,
  matchesAnyCue,
  mentionsAnyKeyword,
  type ClauseForms,
  TIME_FRAME_TENSES,
} from '@coach/content';
import type { AnswerReport, ExamPrompt } from '@coach/contract';
import { TIME_FRAMES, type AnswerFeatures, type TimeFrame } from '@coach/domain';
import { normalizeForSearch } from '@coach/spanish';
import type { Dependencies } from '../../dependencies';
import type { CorrectionOptions } from '../corrections/service';
import { listWordSequences } from '../corrections/textFeatures';
import type { StoredTurn } from '../live/pipeline/storedSession';
import { analyzeTurns, checkLearnerTurns, type CheckedTurn } from '../live/turnAnalysis';
import { findClarificationRequest } from './examiner';

/** A verb of motion or intention before an infinitive expresses the future: "voy a estudiar", "espero viajar". */
const FUTURE_PHRASE_PATTERN =
  /\b((voy|vas|va|vamos|vais|van) a|pienso|pensamos|espero|esperamos|quiero|queremos|intencion de|pensado) \w*(ar|er|ir)(me|nos|se|l[aeo]s?)?\b/;
/** One word of a topic can occur by chance. */
const MIN_TOPIC_KEYWORD_COUNT = 2;

export interface Answer extends AnswerReport, AnswerFeatures {
  turns: CheckedTurn[];
}

/** By the index of the prompt that precedes each turn in transcript. A clarification request is not an answer. */
function groupTurnsByPrompt(transcript: StoredTurn[], turns: CheckedTurn[]): Map<number, CheckedTurn[]> {
  const groups = new Map<number, CheckedTurn[]>();
  for (const turn of turns.filter(({ text }) => !findClarificationRequest(text))) {
    const promptIndex = transcript.slice(0, turn.turnIndex).findLast(({ prompt }) => prompt)?.prompt?.index ?? 0;
    groups.set(promptIndex, [...(groups.get(promptIndex) ?? []), turn]);
  }
  return groups;
}

function listUsedTimeFrames(text: string, tenses: string[]): TimeFrame[] {
  return TIME_FRAMES.filter(
    (timeFrame) =>
      TIME_FRAME_TENSES[timeFrame].some((tense) => tenses.includes(tense)) ||
      (timeFrame === 'future' && FUTURE_PHRASE_PATTERN.test(normalizeForSearch(text))),
  );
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
    const points = findRolePlay(prompt.rolePlayId)?.turns[prompt.turnIndex ?? -1]?.points ?? [];
    answers.push({
      prompt,
      turns,
      wordCount: sequences.length,
      newWordCount: usedSequences.size - previousSequenceCount,
      isRelevant: isRelevantAnswer(prompt, wordForms),
      askedTimeFrame,
      usedTimeFrames,
      usesAskedTimeFrame: usedTimeFrames.some((timeFrame) => timeFrame === askedTimeFrame),
      points: points.map(({ instruction, cues }) => ({ instruction, isConveyed: matchesAnyCue(wordForms, cues) })),
    });
  }
  return answers;
}
