import { expect, it } from 'vitest';
import { isHomophone } from './sounds';

it.each([
  ['tuvo', 'tubo'],
  ['hola', 'ola'],
  ['calló', 'cayó'],
  ['caza', 'casa'],
  ['gira', 'jira'],
  ['a ver', 'haber'],
  ['¿Va a hacer frío?', 'va hacer frio'],
])('gives %s and %s the same sounds', (leftText, rightText) => {
  expect(isHomophone(leftText, rightText)).toBe(true);
});

it.each([
  ['pero', 'perro'],
  ['pena', 'peña'],
  ['guiso', 'giso'],
  ['pingüino', 'pinguino'],
  ['cita', 'quita'],
  ['hecho', 'eco'],
])('distinguishes %s from %s', (leftText, rightText) => {
  expect(isHomophone(leftText, rightText)).toBe(false);
});
