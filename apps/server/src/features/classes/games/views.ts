import type { GameView, Standing } from '@coach/contract';
import { omitAnswer } from '../quizzes/questions';
import { getTeamName } from './rules';
import type { GameSnapshot } from './snapshots';

const LEADER_COUNT = 5;

function toStanding({ name, points, rank }: Standing): Standing {
  return { name, points, rank };
}

function buildSharedView({ game, teams }: GameSnapshot): Omit<GameView, 'standings'> {
  const { title, phase, questionIndex, questionSeconds, questions } = game;
  const question = phase === 'question' || phase === 'reveal' ? questions[questionIndex] : undefined;
  return {
    title,
    phase,
    questionIndex,
    questionSeconds,
    questionCount: questions.length,
    question: question ? omitAnswer(question) : null,
    answerIndex: question && phase === 'reveal' ? question.answerIndex : null,
    teams,
  };
}

/** The host's view is projected, so it too omits answerIndex until the reveal phase. */
export function buildHostView(snapshot: GameSnapshot): GameView {
  const view = buildSharedView(snapshot);
  const answers = snapshot.players.flatMap(({ optionIndex }) => optionIndex ?? []);
  const revealedOptions = view.phase === 'reveal' ? (view.question?.options ?? []) : [];
  const optionCounts = revealedOptions.map((_, index) => answers.filter((answer) => answer === index).length);
  return { ...view, standings: snapshot.players.map(toStanding), host: { answerCount: answers.length, optionCounts } };
}

export function buildPlayerView(snapshot: GameSnapshot, userId: string): GameView {
  const { game, players } = snapshot;
  const player = players.find((candidate) => candidate.userId === userId);
  const leaders = players.slice(0, LEADER_COUNT).filter(({ points }) => points > 0);
  return {
    ...buildSharedView(snapshot),
    standings: leaders.map(toStanding),
    player: player && {
      ...toStanding(player),
      teamName: getTeamName(player, game.teamCount),
      optionIndex: player.optionIndex,
    },
  };
}
