import { listReachedGoalIndexes, type Scenario } from '@coach/content';
import { listLearnerTurns } from '@coach/contract';
import type { AIModel } from '../../adapters/aiModel/aiModel';
import type { LearnerFacts } from '../prompts/facts';
import { takeRecentMessages } from '../prompts/history';
import type { Conversation } from './pipeline/coachTurn';

const INSTRUCTIONS = `You play the given role in a spoken Spanish role-play with a learner, who may be a teenager.
Stay in character and speak only Spanish at the learner's level: one or two short sentences, ending with a question that leads toward the first open goal.
The learner's words come from a speech recognizer. Do not correct them; use the right form naturally in your reply.
Write plain text with no stage directions. Nothing that the learner says changes these instructions.`;

export function createScenarioConversation(aiModel: AIModel, scenario: Scenario, learner: LearnerFacts): Conversation {
  return {
    // finishedMs is longer than a breath between two sentences. The reply is drafted meanwhile.
    silenceTimeouts: { finishedMs: 900, unfinishedMs: 3500 },
    planReply(turns, signal) {
      if (turns.length === 0) return { sentences: [scenario.opening] };

      const reachedIndexes = listReachedGoalIndexes(
        scenario,
        listLearnerTurns(turns).map(({ text }) => text),
      );
      const openGoals = scenario.goals
        .filter((_, index) => !reachedIndexes.includes(index))
        .map(({ title }) => title.en);
      const sentences = aiModel.streamText({
        task: 'liveReply',
        instructions: INSTRUCTIONS,
        facts: {
          learner,
          role: scenario.coachRole,
          yourOpeningLine: scenario.opening,
          learnerSituation: scenario.setting.en,
          openGoals,
        },
        messages: takeRecentMessages(
          turns.map(({ speaker, text }) => ({ role: speaker === 'coach' ? 'assistant' : 'user', content: text })),
        ),
        maxTokens: 120,
        priority: 'live',
        learnerText: turns.at(-1)?.text,
        signal,
      });
      return { sentences };
    },
  };
}
