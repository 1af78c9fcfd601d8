import dialogues from '../data/dialogues.json';
import type { Dialogue } from './schemas';

export function listDialogues(category?: string): Dialogue[] {
  return (dialogues as Dialogue[]).filter((dialogue) => !category || dialogue.category === category);
}

export function findDialogue(id: string): Dialogue | undefined {
  return listDialogues().find((dialogue) => dialogue.id === id);
}
