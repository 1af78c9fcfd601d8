import { listSkillTasks } from '@coach/content/skills';
import { endpoints, requireFound } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { synthesizeClip } from '../speech/service';
import { submitPassageAnswers } from './passage';
import { findAttempt, listAttempts } from './queries';
import { getSkillPrompt, getSpokenText } from './tasks';
import { requestWritingComment, submitWriting } from './writing';

export function addSkillRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.addRoute(endpoints.listSkillTasks, async ({ level }) =>
    listSkillTasks(level).map(({ id, type, title }) => ({ id, type, title })),
  );
  router.addRoute(endpoints.getSkillTask, async ({ taskId }) => getSkillPrompt(taskId));
  router.addFileRoute(endpoints.getSkillAudio, ({ taskId, part }, { userId }, signal) =>
    synthesizeClip(dependencies, userId, { text: getSpokenText(taskId, part) }, signal),
  );
  router.addStreamRoute(endpoints.submitWriting, (input, { userId }) => submitWriting(dependencies, userId, input));
  router.addRoute(endpoints.requestWritingComment, (input, { userId }) =>
    requestWritingComment(dependencies, userId, input),
  );
  router.addRoute(endpoints.submitPassageAnswers, (input, { userId }) =>
    submitPassageAnswers(dependencies, userId, input),
  );
  router.addRoute(endpoints.listSkillAttempts, (_input, { userId }) => listAttempts(database, userId));
  router.addRoute(endpoints.getSkillAttempt, async ({ id }, { userId }) =>
    requireFound(await findAttempt(database, userId, id)),
  );
}
