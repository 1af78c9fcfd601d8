import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { countSchema, emptySchema } from '../fields';
import type { SocketEndpoint } from '../sockets';
import { classItemKeySchema, titleSchema } from './fields';
import { classAnswerSchema, classQuestionsSchema, questionIndexSchema, questionPromptSchema } from './quizzes';

/** In Spanish in every interface language. */
export const TEAM_NAMES = ['Los Linces', 'Los Cóndores', 'Los Jaguares', 'Los Delfines'];

const phaseSchema = v.picklist(['lobby', 'question', 'reveal', 'finished']);
const standingSchema = v.object({ name: v.string(), points: countSchema, rank: countSchema });

const gameViewSchema = v.object({
  title: v.string(),
  phase: phaseSchema,
  questionIndex: countSchema,
  questionCount: countSchema,
  questionSeconds: countSchema,
  /** null in the lobby and after the game. */
  question: v.nullable(questionPromptSchema),
  /** null until the reveal. */
  answerIndex: v.nullable(countSchema),
  /** Empty in a solo game. A team's points are the mean of its players'. */
  teams: v.array(standingSchema),
  /** Every player for the teacher, and the leaders for a player. */
  standings: v.array(standingSchema),
  /** Only for the teacher. optionCounts is empty until the reveal. */
  host: v.optional(v.object({ answerCount: countSchema, optionCounts: v.array(countSchema) })),
  player: v.optional(
    v.object({ ...standingSchema.entries, teamName: v.nullable(v.string()), optionIndex: v.nullable(countSchema) }),
  ),
});

export type GamePhase = v.InferOutput<typeof phaseSchema>;
export type Standing = v.InferOutput<typeof standingSchema>;
export type GameView = v.InferOutput<typeof gameViewSchema>;

export const gameEndpoints = {
  /** Ends the class's previous game. */
  createGame: {
    method: 'POST',
    path: '/classes/games',
    input: v.object({
      ...classItemKeySchema.entries,
      title: titleSchema,
      questions: classQuestionsSchema,
      questionSeconds: v.pipe(countSchema, v.minValue(5), v.maxValue(120)),
      /** 0 is a solo game. */
      teamCount: v.pipe(countSchema, v.notValue(1), v.maxValue(TEAM_NAMES.length)),
    }),
    output: emptySchema,
  },
  /** phase and questionIndex identify the current step, so the request is idempotent. */
  advanceGame: {
    method: 'POST',
    path: '/classes/game/advance',
    input: v.object({ ...classItemKeySchema.entries, phase: phaseSchema, questionIndex: questionIndexSchema }),
    output: emptySchema,
  },
  endGame: { method: 'POST', path: '/classes/game/end', input: classItemKeySchema, output: emptySchema },
  /** The first answer to a question counts. */
  answerGameQuestion: { method: 'POST', path: '/classes/game/answers', input: classAnswerSchema, output: emptySchema },
} satisfies Endpoints;

/** A student who connects becomes a player. Each message is the whole state, so a reconnect needs no replay. */
export const gameSocket = {
  path: '/classes/game/socket',
  input: classItemKeySchema,
  clientMessage: v.never(),
  serverMessage: v.object({ view: gameViewSchema, remainingMs: countSchema }),
} satisfies SocketEndpoint;
