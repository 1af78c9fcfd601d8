import { listItems } from '@coach/content';
import { describe, expect, it } from 'vitest';
import { findReferences } from './findReferences';

describe('the subject of a question', () => {
  it.each([
    ['Hello, what does gato mean? Thanks', 'gato'],
    ['Hola! what does gracias mean?', 'gracias'],
    ["what's a nevera", 'nevera'],
    ['madrugada meaning pls', 'madrugada'],
    ['What does pan mean?', 'pan'],
    ['How do you say red in Spanish?', 'rojo'],
    ['how do you say cookie', 'galleta'],
    ['Is it el agua or la agua?', 'agua'],
    ['vaso significa o quê?', 'vaso'],
    ['How do you say to help?', 'ayudar'],
    ['How do you say eggs?', 'huevo'],
    ['what does bibloteca mean', 'biblioteca'],
    ['What does dijeron mean?', 'decir'],
    ['My friend wrote ‘te echo de menos’, what is that?', 'echar de menos'],
    ['What does desahucio mean?', 'desahucio'],
    ['Hola, profe, ¿qué es un perro? Gracias', 'perro'],
    ['¿Cómo se dice "neighbour" en español?', 'vecino'],
    ['Oi, como se diz cachorro? Obrigada', 'perro'],
    ['what do Spanish people call a fork', 'tenedor'],
    ['¿Cómo puedo decir "kitchen"?', 'cocina'],
    ['¿Cuál es el pasado de poner?', 'poner'],
    ['explícame tener ganas por favor', 'tener ganas de'],
    ['necesito ejemplos de mientras', 'mientras'],
    ['Bom dia! O que quer dizer oficina nessa frase?', 'oficina'],
  ])('is the only word found in "%s"', (question, headword) => {
    expect(findReferences(question, []).headwords).toEqual([headword]);
  });

  it('is found for every A1 word', () => {
    const words = listItems('A1').filter(({ kind }) => kind !== 'phrase');
    const findHeadword = (es) =>
      findReferences(`I don't understand the word ${es}, what does it mean?`, []).headwords[0];

    expect(words.map(({ es }) => es).filter((es) => findHeadword(es) !== es)).toEqual([]);
  });

  it('can be two words', () => {
    expect(findReferences('saber vs conocer?', []).headwords.sort()).toEqual(['conocer', 'saber']);
  });
});

it.each(['Creo que es un perro.', '¿Y tú?', 'Can my son come once a week?'])('finds no word in "%s"', (message) => {
  expect(findReferences(message, [])).toMatchObject({ headwords: [], itemIds: [], infinitives: [] });
});
