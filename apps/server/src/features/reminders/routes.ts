import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { saveReminder } from './queries';

export function addReminderRoutes(router: Router, { database, clock }: Dependencies): void {
  router.addRoute(endpoints.setReminder, async ({ time, timeZone }, { userId }) => {
    await saveReminder(database, { userId, localTime: time, timeZone }, clock.now());
    return {};
  });
}
