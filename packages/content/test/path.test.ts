import { GOALS, LEVELS } from '@coach/domain';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { checker } from '../../grammar/test/correctText';
import cast from '../data/course/cast.json';
import * as course from '../src';
import * as schemas from '../src/courseSchemas';
import { createSeededRandom } from './random';
import { createItemMatcher, createVocabulary, listWords } from './vocabulary';

const MIN_RETURN_COUNT = 3;
const WORDS_PER_UNTAUGHT_WORD = 20;
const MAX_WORDING_COUNT = 400;
const UNCHECKED_PATTERNS = ['punctuation', 'capitalization'];

const listSpanish = (entries) => entries.map(({ es }) => es);
const listPathLessons = (goal, lang) => LEVELS.flatMap((level) => course.buildPath(level, goal, lang));

function listSchemaIssues(schema, entries) {
  const { issues = [] } = v.safeParse(v.array(schema), entries);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

async function listGrammarMatches(texts, ignoredPatterns = []) {
  const results = await Promise.all(texts.map((text) => checker.checkText(text, { uiLang: 'en', mode: 'writing' })));
  return results.flatMap(({ matches }, index) =>
    matches
      .filter(({ pattern }) => !ignoredPatterns.includes(pattern))
      .map(({ message }) => `${texts[index]}: ${message}`),
  );
}

/** What the learner produces has no untaught word. What they only hear may have one in twenty. */
function listVocabularyFaults(vocabulary, id, producedTexts, heardTexts) {
  const untaughtHeardWords = heardTexts.flatMap(vocabulary.listUntaughtWords);
  const wordCount = heardTexts.flatMap(listWords).length;
  const isOverLimit = untaughtHeardWords.length * WORDS_PER_UNTAUGHT_WORD > wordCount;
  const words = [...producedTexts.flatMap(vocabulary.listUntaughtWords), ...(isOverLimit ? untaughtHeardWords : [])];
  return words.length > 0 ? [`${id}: ${[...new Set(words)].join(', ')}`] : [];
}

function listUnitVocabularyFaults(vocabulary, unit) {
  const lessonFaults = unit.lessons.flatMap((lesson) => {
    vocabulary.addLesson(lesson);
    const { sentences, dialogue, learnerPart } = course.findLessonScript(lesson.id);
    const producedTexts = [
      ...sentences.flatMap(({ es, question = '', source = '' }) => [es, question, source]),
      ...listSpanish(dialogue.filter(({ speaker }) => speaker === learnerPart)),
    ];
    return listVocabularyFaults(vocabulary, lesson.id, producedTexts, listSpanish(dialogue));
  });
  const { turns } = course.findScene(unit.id);
  const branches = turns.flatMap((turn) => turn.branches);
  const heardLines = [
    ...turns.flatMap(({ line, retryLine }) => [line, retryLine]),
    ...branches.map(({ reply }) => reply),
  ];
  const examples = branches.map(({ example }) => example);
  return [
    ...lessonFaults,
    ...listVocabularyFaults(vocabulary, unit.id, listSpanish(examples), listSpanish(heardLines)),
  ];
}

function listPathVocabularyFaults(goal, lang) {
  const vocabulary = createVocabulary();
  const units = LEVELS.flatMap((level) => course.listPathUnits(level, goal, lang));
  return units.flatMap((unit) => listUnitVocabularyFaults(vocabulary, unit));
}

function listRarelyReturningItems(level, goal) {
  const lessons = listPathLessons(goal, 'en');
  const itemMatchers = lessons
    .map(({ id }) => course.findLessonScript(id))
    .map(({ dialogue, sentences }) => createItemMatcher(listSpanish([...dialogue, ...sentences])));
  return lessons.flatMap((lesson, lessonIndex) => {
    if (lesson.level !== level || course.findLessonUnit(lesson.id).audience) return [];
    return course.findItems(lesson.itemIds).flatMap((item) => {
      const returnCount = itemMatchers.slice(lessonIndex + 1).filter((usesItem) => usesItem(item)).length;
      return returnCount < MIN_RETURN_COUNT ? `${item.id} (${lesson.id}): ${returnCount}` : [];
    });
  });
}

it('has a cast that matches its schema', () => {
  expect(listSchemaIssues(schemas.characterSchema, cast)).toEqual([]);
});

it('teaches each item once', () => {
  const itemIds = listPathLessons('general', 'en').flatMap((lesson) => lesson.itemIds);

  expect(itemIds.filter((id, index) => itemIds.indexOf(id) < index)).toEqual([]);
});

it.each([...GOALS.map((goal) => [goal, 'en']), ['general', 'pt']])(
  'uses only words and tenses that were taught, on the %s path in %s',
  (goal, lang) => {
    expect(listPathVocabularyFaults(goal, lang)).toEqual([]);
  },
);

describe.each(['A1', 'A2'])('each core item of %s', (level) => {
  it.each(GOALS)('returns in three later lessons of the %s path', (goal) => {
    expect(listRarelyReturningItems(level, goal)).toEqual([]);
  });
});

describe.each(LEVELS)('level %s', (level) => {
  const units = course.listUnits(level);
  const lessons = units.flatMap((unit) => unit.lessons);
  const scripts = course.listLessonScripts(level);
  const scenes = course.listScenes(level);
  const sentences = scripts.flatMap((script) => script.sentences);
  const turns = scenes.flatMap((scene) => scene.turns);
  const branches = turns.flatMap((turn) => turn.branches);

  it('has units that match their schema', async () => {
    const { default: outlines } = await import(`../data/course/units/${level.toLowerCase()}.json`);

    expect(listSchemaIssues(schemas.unitSchema, outlines)).toEqual([]);
  });

  it.each([
    ['lessons', schemas.lessonScriptSchema, scripts],
    ['scenes', schemas.sceneSchema, scenes],
  ])('has %s that match their schema', (_, schema, entries) => {
    expect(listSchemaIssues(schema, entries)).toEqual([]);
  });

  it.each(GOALS)('has 60 lessons on the %s path', (goal) => {
    expect(course.buildPath(level, goal)).toHaveLength(60);
  });

  it('finds each lesson by its id', () => {
    expect(lessons.filter((lesson) => course.findLesson(lesson.id) !== lesson)).toEqual([]);
  });

  it.each([
    ['topics', course.findTopic, units.map(({ topic }) => topic)],
    ['items', course.findItem, lessons.flatMap(({ itemIds }) => itemIds)],
    ['notes', course.findNote, scripts.flatMap(({ pattern }) => pattern.noteId ?? [])],
    [
      'characters',
      course.findCharacter,
      [
        ...scripts.flatMap(({ dialogue }) => dialogue.map(({ speaker }) => speaker)),
        ...scenes.map(({ character }) => character),
      ],
    ],
  ])('refers only to %s that exist', (_, findEntry, ids) => {
    expect(ids.filter((id) => !findEntry(id))).toEqual([]);
  });

  it('uses each item of a lesson in one of its sentences', () => {
    const listUnusedItems = ({ id, itemIds }) => {
      const usesItem = createItemMatcher(listSpanish(course.findLessonScript(id).sentences));
      return course.findItems(itemIds).filter((item) => !usesItem(item));
    };

    expect(lessons.flatMap(listUnusedItems).map(({ id }) => id)).toEqual([]);
  });

  it('gives each lesson three gaps, a question, a sentence to change and two lines to play', () => {
    const isComplete = (script) =>
      script.sentences.filter(({ gap }) => gap).length >= 3 &&
      script.sentences.some(({ question }) => question) &&
      script.sentences.some(({ source }) => source) &&
      script.dialogue.filter(({ speaker }) => speaker === script.learnerPart).length >= 2;

    expect(scripts.filter((script) => !isComplete(script)).map(({ id }) => id)).toEqual([]);
  });

  it('has sentences of three words or more', () => {
    expect(listSpanish(sentences).filter((text) => listWords(text).length < 3)).toEqual([]);
  });

  it('has a bounded number of wordings for a sentence', () => {
    expect(
      listSpanish(sentences.filter((sentence) => course.listWordings(sentence).length > MAX_WORDING_COUNT)),
    ).toEqual([]);
  });

  it('accepts exactly the first option of each gap', () => {
    const context = { lang: 'en', random: createSeededRandom(1) };
    function hasOneAnswer(sentence) {
      const { spanishPrompt } = course.createSentenceGap(sentence, context);
      const exercise = course.createTranslation(sentence, context);
      const isAccepted = (option) => course.judgeAnswer(exercise, course.fillGap(spanishPrompt, option)).isCorrect;
      return sentence.gap.every((option, index) => isAccepted(option) === (index === 0));
    }

    expect(listSpanish(sentences.filter((sentence) => sentence.gap && !hasOneAnswer(sentence)))).toEqual([]);
  });

  describe.each([
    ['en', 'spain'],
    ['pt', 'latinAmerica'],
  ])('each sentence to change, in %s for %s,', (lang, variety) => {
    const exercises = sentences
      .filter(({ source }) => source)
      .map((sentence) => course.createProduction(sentence, { lang, variety }));
    const isAccepted = (exercise, answer) => course.judgeAnswer(exercise, answer).isCorrect;

    it('is rejected unchanged', () => {
      expect(exercises.filter((exercise) => isAccepted(exercise, exercise.spanishPrompt))).toEqual([]);
    });

    it('is accepted as its solution', () => {
      expect(exercises.filter((exercise) => !isAccepted(exercise, exercise.solution.es))).toEqual([]);
    });
  });

  it('leads the example of each scene branch into that branch', () => {
    const strayBranches = turns.flatMap((turn) =>
      turn.branches.filter((branch) => course.findBranch(turn, branch.example.es) !== branch),
    );

    expect(strayBranches.map(({ example }) => example.es)).toEqual([]);
  });

  it('has scene branches that lead only forward', () => {
    const listBadTargets = (turn, index, sceneTurns) =>
      turn.branches.flatMap(({ next = 'end' }) =>
        next === 'end' || sceneTurns.slice(index + 1).some(({ id }) => id === next) ? [] : next,
      );

    expect(scenes.flatMap((scene) => scene.turns.flatMap(listBadTargets))).toEqual([]);
  });

  it('has only Spanish that passes the grammar checker', async () => {
    const texts = [
      ...listSpanish([...units, ...lessons].map(({ title }) => title)),
      ...listSpanish(scripts.flatMap(({ setting, dialogue }) => [setting, ...dialogue])),
      ...sentences.flatMap(({ es, question = [], source = [] }) => [es, question, source].flat()),
      ...listSpanish(turns.flatMap(({ line, retryLine, task }) => [line, retryLine, task])),
      ...listSpanish(branches.flatMap(({ example, reply }) => [example, reply])),
    ];

    expect(await listGrammarMatches(texts)).toEqual([]);
  });

  it('accepts only wordings that pass the grammar checker', async () => {
    expect(await listGrammarMatches(sentences.flatMap(course.listWordings), UNCHECKED_PATTERNS)).toEqual([]);
  });
});
