import { LEVELS, MISTAKE_PATTERNS, PLACEMENT_QUESTION_COUNT } from '@coach/domain';
import {
  findInfinitives,
  findLemmaCandidates,
  getVerb,
  listInflections,
  normalizeForSearch,
  TENSES,
} from '@coach/spanish';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { checker } from '../../grammar/test/correctText';
import placementQuestions from '../data/placement.json';
import * as course from '../src';
import * as schemas from '../src/schemas';
import { listSkillTasks } from '../src/skills';
import { listSongs } from '../src/songs';
import * as speakingSchemas from '../src/speakingSchemas';

const items = course.listAllItems();
const wordPacks = LEVELS.flatMap(course.listWordPacks);
const notes = course.listAllNotes();
const stories = LEVELS.map(course.getStory);
const chapters = stories.flatMap((story) => story.chapters);
const dialogues = course.listDialogues();
const skillTasks = LEVELS.flatMap(listSkillTasks);
const scenarios = course.listScenarios();
const examQuestions = course.listExamQuestions();
const rolePlays = course.listRolePlays();
const passages = skillTasks.filter(({ type }) => type !== 'writing');
const gapQuestions = [...placementQuestions, ...notes.flatMap(({ exercises }) => exercises)];
const comprehensionQuestions = [...chapters, ...passages].flatMap(({ questions }) => questions);

const listIds = (entries) => entries.map(({ id }) => id);
const listSpanish = (entries) => entries.map(({ es }) => es);
const listWords = (text) => course.findWordSpans(text).map(({ start, end }) => text.slice(start, end));

function findDuplicates(values) {
  const seenValues = new Set();
  return values.filter((value) => seenValues.has(value) || !seenValues.add(value));
}

function isFormOf(form, lemma) {
  const [word, base] = [form.toLowerCase(), lemma.toLowerCase()];
  const isShortForm = word.length >= 2 && normalizeForSearch(base).startsWith(normalizeForSearch(word));
  return (
    word === base ||
    isShortForm ||
    [base, ...findLemmaCandidates(base)].flatMap((candidate) => listInflections(candidate)).includes(word) ||
    findInfinitives(word).includes(getVerb(base)?.infinitive)
  );
}

describe('structure', () => {
  it.each([
    ['topics', schemas.topicSchema, course.listTopics()],
    ['items', schemas.itemSchema, items],
    ['word packs', schemas.wordPackSchema, wordPacks],
    ['placement questions', schemas.placementQuestionSchema, placementQuestions],
    ['notes', schemas.grammarNoteSchema, notes],
    ['stories', schemas.storySchema, stories],
    ['dialogues', schemas.dialogueSchema, dialogues],
    ['skill tasks', schemas.skillTaskSchema, skillTasks],
    ['scenarios', speakingSchemas.scenarioSchema, [...scenarios, ...listIds(dialogues).map(course.findScenario)]],
    ['exam topics', speakingSchemas.examTopicSchema, course.listExamTopics()],
    ['exam questions', speakingSchemas.examQuestionSchema, examQuestions],
    ['role-plays', speakingSchemas.rolePlaySchema, rolePlays],
  ])('has %s that match their schema', (_, schema, entries) => {
    expect(
      v.safeParse(v.array(schema), entries).issues?.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`),
    ).toBeUndefined();
  });

  const ids = listIds([
    ...items,
    ...wordPacks,
    ...LEVELS.flatMap(course.listUnits).flatMap((unit) => [unit, ...unit.lessons]),
    ...notes,
    ...chapters,
    ...dialogues,
    ...skillTasks,
    ...scenarios,
    ...examQuestions,
    ...rolePlays,
  ]);

  it('has unique ids', () => {
    expect(findDuplicates(ids)).toEqual([]);
  });

  // Learners' cards and progress refer to these ids. Update the file to add an id, never to remove one.
  it('has stable ids', async () => {
    await expect(`${ids.toSorted().join('\n')}\n`).toMatchFileSnapshot('publishedIds.txt');
  });

  it('has no duplicate item or example', () => {
    expect(findDuplicates(items.flatMap((item) => [`${item.es} (${item.partOfSpeech})`, item.example.es]))).toEqual([]);
  });

  it('refers only to items and topics that exist', () => {
    expect(wordPacks.flatMap(({ itemIds }) => itemIds).filter((id) => !course.findItem(id))).toEqual([]);
    expect(listIds([...items, ...wordPacks].filter(({ topic }) => !course.findTopic(topic)))).toEqual([]);
  });

  it('gives every noun a gender', () => {
    expect(listIds(items.filter(({ partOfSpeech, gender }) => partOfSpeech === 'noun' && !gender))).toEqual([]);
  });

  it('has a note for every mistake pattern', () => {
    expect(MISTAKE_PATTERNS.filter((pattern) => course.listPatternNotes(pattern).length === 0)).toEqual([]);
  });

  it.each(LEVELS)('has enough placement questions for a whole quiz at %s', (level) => {
    expect(placementQuestions.filter((question) => question.level === level).length).toBeGreaterThanOrEqual(
      PLACEMENT_QUESTION_COUNT,
    );
  });
});

describe('examples', () => {
  it('contain their exampleForm as whole words', () => {
    expect(listIds(items.filter((item) => course.findExampleFormIndex(item) < 0))).toEqual([]);
  });

  it('have an exampleForm that is a form of the item', () => {
    const hasForm = ({ es, exampleForm }) =>
      listWords(es).some((lemma) => listWords(exampleForm).some((form) => isFormOf(form, lemma)));

    expect(listIds(items.filter((item) => !hasForm(item)))).toEqual([]);
  });
});

describe('multiple choice questions', () => {
  it('have the answer among their options exactly once', () => {
    const questions = [...gapQuestions, ...comprehensionQuestions];

    expect(questions.flatMap(({ answer, distractors }) => findDuplicates([answer, ...distractors]))).toEqual([]);
  });

  it('have one gap where they have gaps', () => {
    expect(gapQuestions.filter(({ prompt }) => prompt.split(course.GAP).length !== 2)).toEqual([]);
  });

  it('point at sentences of their passage', () => {
    const hasValidIndexes = ({ sentences, questions, dictationIndex = 0 }) =>
      [dictationIndex, ...questions.map(({ evidenceIndex }) => evidenceIndex)].every((index) => index in sentences);

    expect(listIds(passages.filter((passage) => !hasValidIndexes(passage)))).toEqual([]);
  });
});

it('has a gloss for every word of every story', () => {
  const words = new Set(listSpanish(chapters.flatMap(({ paragraphs }) => paragraphs)).flatMap(listWords));

  expect([...words].filter((word) => course.findGlosses(word).length === 0)).toEqual([]);
});

const SPANISH_TEXTS = {
  headwords: items.map(course.getSpokenHeadword),
  examples: items.map(({ example }) => example.es),
  titles: listSpanish([...wordPacks, ...stories, ...chapters, ...dialogues, ...skillTasks].map(({ title }) => title)),
  notes: listSpanish([
    ...notes.flatMap(({ examples }) => examples),
    ...TENSES.map(course.getTenseNote).map(({ example }) => example),
  ]),
  stories: listSpanish(chapters.flatMap(({ paragraphs }) => paragraphs)),
  dialogues: listSpanish(dialogues.flatMap(({ setting, lines }) => [setting, ...lines])),
  'skill tasks': skillTasks.flatMap(
    (task) => task.sentences ?? listSpanish([task.instructions, ...task.usefulPhrases]),
  ),
  scenarios: scenarios.flatMap(({ opening, setting, goals }) => [
    opening,
    setting.es,
    ...goals.map(({ example }) => example.es),
  ]),
  'exam questions': examQuestions.flatMap((question) => [
    question.rephrasing,
    question.sampleAnswer,
    ...listSpanish([question, ...question.followUps, ...question.usefulPhrases]),
  ]),
  'role-plays': rolePlays.flatMap(({ turns, unseenQuestions }) => [
    ...unseenQuestions,
    ...turns.flatMap(({ examiner, sampleAnswer }) => [examiner, sampleAnswer]),
  ]),
  songs: listSpanish(listSongs().map(({ listenFor }) => listenFor)),
  'gap questions': gapQuestions.map(({ prompt, answer }) => course.fillGap(prompt, answer)),
  'comprehension questions': comprehensionQuestions.flatMap(({ prompt, answer, distractors }) => [
    prompt,
    answer,
    ...distractors,
  ]),
};

it.each(Object.entries(SPANISH_TEXTS))('has %s that pass the grammar checker', async (_, texts) => {
  const results = await Promise.all(texts.map((text) => checker.checkText(text, { uiLang: 'en', mode: 'writing' })));

  expect(
    results.flatMap(({ matches }, index) => matches.map(({ message }) => `${message} <- ${texts[index]}`)),
  ).toEqual([]);
});
