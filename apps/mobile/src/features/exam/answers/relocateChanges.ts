import type { AnswerImprovement } from '@coach/contract';
import { applyFixes } from '@coach/domain';

type Changes = AnswerImprovement['changes'];

function shiftChange(change: Changes[number], offset: number): Changes[number] {
  return { ...change, start: change.start + offset, end: change.end + offset };
}

function countEqualCharacters(maxCount: number, isEqual: (index: number) => boolean): number {
  let count = 0;
  while (count < maxCount && isEqual(count)) count++;
  return count;
}

/** The changes that lie before or after the part in which newText differs, with their offsets in newText. */
export function relocateChanges({ text, changes }: AnswerImprovement, newText: string): Changes {
  const maxLength = Math.min(text.length, newText.length);
  const prefixLength = countEqualCharacters(maxLength, (index) => text[index] === newText[index]);
  const suffixLength = countEqualCharacters(
    maxLength - prefixLength,
    (index) => text.at(-1 - index) === newText.at(-1 - index),
  );
  const offset = newText.length - text.length;
  return changes.flatMap((change) => {
    if (change.end <= prefixLength) return change;
    return change.start >= text.length - suffixLength ? shiftChange(change, offset) : [];
  });
}

/** Takes the change at index out of the list, and applies it to the text if isAccepted. */
export function settleChange(
  { text, changes }: AnswerImprovement,
  index: number,
  isAccepted: boolean,
): AnswerImprovement {
  const newText = isAccepted ? applyFixes(text, changes.slice(index, index + 1)) : text;
  const offset = newText.length - text.length;
  return {
    text: newText,
    changes: [...changes.slice(0, index), ...changes.slice(index + 1).map((change) => shiftChange(change, offset))],
  };
}
