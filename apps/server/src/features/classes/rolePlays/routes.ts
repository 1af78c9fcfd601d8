import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../common/classRouter';
import { saveClassItem } from '../common/items';

export function addRolePlayRoutes(router: ClassRouter, { database }: Dependencies): void {
  router.addClassCommand('author', endpoints.saveClassRolePlay, async ({ card, ...key }) => {
    await saveClassItem(database, 'rolePlay', { ...key, card: JSON.stringify(card) });
  });
}
