import { expect, it } from 'vitest';
import { answerScene, findScene, isScenePassed, revealHint, startScene } from './scenes';

const scene = findScene('unit-a1-hello');
const INTRODUCTION = ['me llamo Aoife', 'Soy de Cork', 'bien'];

const playScene = (answers, state = startScene(scene)) =>
  answers.reduce((result, answer) => answerScene(scene, result, answer), state);

it('asks again when an answer conveys nothing', () => {
  expect(playScene(['hello']).messages.at(-1).line).toBe(scene.turns[0].retryLine);
});

it('reacts to what was affirmed and not to what was denied', () => {
  expect(playScene([...INTRODUCTION, 'No quiero café, quiero té']).messages.at(-2).line.es).toBe('Un té, muy bien.');
});

it('ends early on a branch that leads to the end', () => {
  expect(isScenePassed(scene, playScene([...INTRODUCTION, 'No, gracias']))).toBe(true);
});

it('is not passed with two hints', () => {
  const state = revealHint(playScene(['Soy Aoife'], revealHint(startScene(scene))));

  expect(isScenePassed(scene, playScene(['de Cork', 'bien', 'nada'], state))).toBe(false);
});
