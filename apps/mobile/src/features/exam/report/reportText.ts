import type { Href } from 'expo-router';
import { findExamTopic, findPointExample, getPromptScript, TIME_FRAME_TENSES } from '@coach/content';
import { listCertainCorrections, type AnswerReport, type ExamReport, type ExamTip } from '@coach/contract';
import { applyFixes, ROLE_PLAY_MARKS, type UiLang } from '@coach/domain';
import type { TFunction } from 'i18next';
import type { DocumentBlock } from '@/features/exam/SharePdfButton';

/** What to do about a tip, and the screen on which to do it. */
export function describeTip(
  { criterion, topicId, timeFrame, pattern }: ExamTip,
  t: TFunction,
  uiLang: UiLang,
): { text: string; href: Href } {
  if (pattern)
    return { text: t('exam.patternTip', { pattern: t(`patterns.${pattern}`) }), href: `/mistakes/${pattern}` };
  if (timeFrame)
    return {
      text: t('exam.timeFrameTip', { timeFrame: t(`exam.${timeFrame}`) }),
      href: `/drill?tense=${TIME_FRAME_TENSES[timeFrame][0]}`,
    };
  const text = t(`exam.${criterion}Tip`, { topic: findExamTopic(topicId)?.title[uiLang] });
  return { text, href: criterion === 'tenses' ? '/drill?tense=presentSubjunctive' : `/exam/topic/${topicId}` };
}

export function describeAnswer({ wordCount, askedTimeFrame, usedTimeFrames }: AnswerReport, t: TFunction): string {
  const length = t('exam.words', { count: wordCount });
  if (!askedTimeFrame) return length;
  const used = usedTimeFrames.map((timeFrame) => t(`exam.${timeFrame}`)).join(', ') || t('exam.noVerb');
  return `${length} · ${t('exam.askedAndUsed', { asked: t(`exam.${askedTimeFrame}`), used })}`;
}

/** The counts are missing for an attempt of format 1. */
export function describeUnfinished(done: number | undefined, total: number | undefined, t: TFunction): string {
  return done && total ? t('exam.unfinishedCount', { done, total }) : t('exam.unfinished');
}

/** For each missed point, its instruction and what to say. */
function listMissedPointBlocks({ prompt, points }: AnswerReport, t: TFunction, uiLang: UiLang): DocumentBlock[] {
  return points.flatMap(({ instruction, isConveyed }, index): DocumentBlock[] =>
    isConveyed
      ? []
      : [
          ['small', t('exam.pointMissed', { point: instruction[uiLang] })],
          ['p', findPointExample(getPromptScript(prompt), index) ?? ''],
        ],
  );
}

export function listReportBlocks(
  { isComplete, promptCount, estimatedMark, rolePlayMark, criteria, tips, answers }: ExamReport,
  t: TFunction,
  uiLang: UiLang,
): DocumentBlock[] {
  const markBlocks: DocumentBlock[] = [
    ['h2', `${t('exam.estimatedMark')}: ${estimatedMark}/100`],
    ['small', t('exam.estimateNote')],
  ];
  if (rolePlayMark !== null) markBlocks.push(['p', `${t('exam.rolePlay')}: ${rolePlayMark}/${ROLE_PLAY_MARKS}`]);
  const unfinishedBlocks: DocumentBlock[] = [
    ['h2', describeUnfinished(answers.length, promptCount, t)],
    ['small', t('exam.incomplete')],
  ];

  return [
    ['h1', t('exam.title')],
    ...(isComplete ? markBlocks : unfinishedBlocks),
    ...criteria.map(({ name, score }): DocumentBlock => ['p', `${t(`exam.${name}`)}: ${score}/100`]),
    ['h2', t('exam.tips')],
    ...tips.map((tip): DocumentBlock => ['p', describeTip(tip, t, uiLang).text]),
    ...answers.flatMap((answer): DocumentBlock[] => [
      ['h2', answer.prompt.text],
      ...answer.turns.flatMap(({ text, corrections, followUp }): DocumentBlock[] => [
        ...(followUp ? [['h2', followUp] satisfies DocumentBlock] : []),
        ['p', applyFixes(text, listCertainCorrections(text, corrections))],
        ...corrections.map(({ message }): DocumentBlock => ['small', message]),
      ]),
      ...listMissedPointBlocks(answer, t, uiLang),
      ['small', describeAnswer(answer, t)],
    ]),
  ];
}
