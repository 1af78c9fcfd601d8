import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { answerChatMessage, getChatPage } from './service';

export function addChatRoutes(router: Router, dependencies: Dependencies): void {
  router.addStreamRoute(endpoints.sendChatMessage, (input, { userId }) =>
    answerChatMessage(dependencies, userId, input),
  );
  router.addRoute(endpoints.listChatExchanges, ({ beforeId }, { userId }) =>
    getChatPage(dependencies, userId, beforeId),
  );
}
