import { expect, it } from 'vitest';
import { buildCardFields, buildRolePlayCard, listRequiredCardFields } from './rolePlayCard';

const TURN = { examiner: 'Dígame.', instruction: 'Ask for a room.', answer: 'Quiero una habitación.' };

it('builds the same card from its own fields', () => {
  const card = { title: 'Hotel', setting: '', turns: [TURN, TURN], unseenQuestions: '¿Te gusta viajar?' };

  expect(buildRolePlayCard(buildCardFields(card))).toEqual(card);
});

it('leaves out a blank turn', () => {
  const fields = { examiner0: ' ', examiner1: TURN.examiner, instruction1: TURN.instruction, answer1: TURN.answer };

  expect(buildRolePlayCard(fields).turns).toEqual([TURN]);
});

it('requires the rest of a turn that was begun', () => {
  expect(listRequiredCardFields({ answer2: 'Sí.' })).toEqual(['title', 'examiner2', 'instruction2', 'answer2']);
});
