import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildAnswerDrafts, judgeAnswer } from '../exercises/judge';
import { createDictation, createTranslation } from '../exercises/sentenceExercises';
import { getRegionalText } from './regionalText';
import { expandWording } from './wordings';

const createExercise = (sentence, lang = 'en') =>
  createTranslation({ pt: '', ...sentence }, { lang, random: Math.random });
const judgeTranslation = (en, es, answer) => judgeAnswer(createExercise({ en, es }), answer);

describe('a right translation', () => {
  it.each([
    ["I don't have time.", 'No tengo tiempo.', 'yo no tengo tiempo'],
    ['She lives here.', 'Ella vive aquí.', 'Vive acá'],
    ['I like tea.', 'Me gusta el té.', 'A mí me gusta el té.'],
    ["I'm very tired.", 'Estoy muy cansado.', 'Estoy muy cansada.'],
    ['My friend is tall.', 'Mi amigo es alto.', 'Mi amiga es alta.'],
    ["What's your name?", '¿Cómo te llamas?', '¿Cómo se llama usted?'],
    ['Do you like your job?', '¿Te gusta tu trabajo?', '¿Le gusta su trabajo?'],
    ['Do you have a map?', '¿Tienes un mapa?', '¿Tenés un mapa?'],
    ['Sit down here, please.', 'Siéntate aquí, por favor.', 'Por favor, siéntese aquí.'],
    ['I want to buy it.', 'Quiero comprarlo.', 'Lo quiero comprar.'],
    ['I have to get up early.', 'Me tengo que levantar temprano.', 'Tengo que levantarme temprano.'],
    ['The new computer is expensive.', 'El ordenador nuevo es caro.', 'La computadora nueva es cara.'],
    ['It starts at eight.', 'Empieza a las ocho.', 'Comienza a las 8'],
    ['I am 21.', 'Tengo veintiún años.', 'tengo 21 años'],
    ["I'll call tomorrow.", 'Llamaré mañana.', 'Mañana voy a llamar.'],
    ['If I had time, I would go.', 'Si tuviera tiempo, iría.', 'Yo iría si tuviese tiempo.'],
    ['I never eat meat.', 'Nunca como carne.', 'No como carne nunca.'],
    ['I like your plan.', 'Me gusta tu plan.', 'Tu plan me gusta.'],
    ['My friends arrived last night.', 'Mis amigos llegaron anoche.', 'Anoche llegaron mis amigas.'],
    ['Monday is the worst day.', 'El lunes es el peor día.', 'El peor día es el lunes.'],
    ['I go to work by bus.', 'Voy al trabajo en autobús.', 'Voy en bus al trabajo.'],
    ['The flat is very cheap.', 'El piso es muy barato.', 'El piso es baratísimo.'],
    ['I used to have a dog.', 'Tenía un perro.', 'Antes solía tener un perro.'],
    ["I've just eaten.", 'Acabo de comer.', 'Recién comí.'],
    ['I forgot the key.', 'Olvidé la llave.', 'Me olvidé de la llave.'],
    ['The computer? Switch it on.', '¿El ordenador? Enciéndelo.', '¿La computadora? Enciéndala.'],
    ['If you are cold, take a coat.', 'Si tienes frío, lleva un abrigo.', 'Si tiene frío, lleve un abrigo.'],
    ["I'll give it to you.", 'Te lo doy.', 'Se lo daré.'],
    ['Is there a bank here?', '¿Hay un banco aquí?', '¿Hay algún banco aquí?'],
    ["It's a good hotel.", 'Es un buen hotel.', 'Este es un hotel bueno.'],
    ['How much does the bread cost?', '¿Cuánto cuesta el pan?', '¿Cuál es el precio del pan?'],
    ['Where do you live?', '¿Dónde vives?', '¿Tú dónde vives?'],
    ['I gave them the keys.', 'Les di las llaves.', 'Les he dado las llaves.'],
    ["We're a bit tired.", 'Estamos un poco cansados.', 'Estamos un poco cansadas.'],
    ['My flatmate is tall.', 'Mi compañero de piso es alto.', 'Mi compañera de piso es alta.'],
    ['She worries a lot.', 'Se preocupa mucho.', 'Ella se preocupa mucho.'],
    ['Are you going on holiday?', '¿Vas en las vacaciones?', '¿Van en las vacaciones?'],
    ["I'm Irish and I live in Cork.", 'Soy irlandesa y vivo en Cork.', 'Soy irlandés y vivo en Cork.'],
    ['My teacher is very good.', 'Mi profesora es muy buena.', 'Mi profesor es muy bueno.'],
    ['I like living here.', 'Me gusta vivir aquí.', 'Vivir aquí me gusta.'],
    ['I want a window.', 'Quiero una ventana.', 'Quiero una vebtana'],
  ])('of "%s" (%s) can be "%s"', (en, es, answer) => {
    expect(judgeTranslation(en, es, answer).isCorrect).toBe(true);
  });

  it.each([
    ['Essa mochila é minha.', 'Esa mochila es mía.', 'Esta mochila es mía.'],
    ['Aprendemos muito.', 'Aprendemos mucho.', 'Aprendimos mucho.'],
  ])('of the ambiguous Portuguese "%s" (%s) can be "%s"', (pt, es, answer) => {
    expect(judgeAnswer(createExercise({ en: '', pt, es }, 'pt'), answer).isCorrect).toBe(true);
  });
});

describe('a wrong translation', () => {
  it.each([
    ['I like tea.', 'Me gusta el té.', 'Yo me gusta el té.', { kind: 'extraWord' }],
    ['Lucía is tired.', 'Lucía está cansada.', 'Lucía está cansado.', { pattern: 'agreement.gender' }],
    ['My friend is tall.', 'Mi amigo es alto.', 'Mi amigo es alta.', { pattern: 'agreement.gender' }],
    ['The houses are big.', 'Las casas son grandes.', 'Las casas son grande.', { pattern: 'agreement.number' }],
    ["I'm at home.", 'Estoy en casa.', 'Soy en casa.', { pattern: 'ser_estar' }],
    ['I want a tea.', 'Quiero un té.', 'Quero un té.', { pattern: 'verb.stem_change' }],
    ['I want a tea.', 'Quiero un té.', 'Yo quiere un té.', { diagnosis: { kind: 'otherPerson' } }],
    ['I ate yesterday.', 'Ayer comí pan.', 'Ayer comía pan.', { diagnosis: { kind: 'otherTense' } }],
    ['I see Ana.', 'Veo a Ana.', 'Veo Ana.', { kind: 'missingWord', expected: 'a' }],
    ['I am ten.', 'Tengo diez años.', 'Tengo diez anos.', { kind: 'enye' }],
    ['I speak English.', 'Yo hablo inglés.', 'Yo hablo inglês.', { kind: 'portuguese' }],
    ['I have a red car.', 'Tengo un coche rojo.', 'Tengo un rojo coche.', { kind: 'order' }],
    ["I don't know.", 'No lo sé.', 'No yo lo sé.', { kind: 'order' }],
    ['I have a dog.', 'Tengo un perro.', 'Tengo un pero.', { kind: 'otherWord' }],
  ])('of "%s" (%s) as "%s" is diagnosed as %j', (en, es, answer, expected) => {
    expect(judgeTranslation(en, es, answer)).toMatchObject({ isCorrect: false, faults: [expected] });
  });

  it.each([
    ['I go to school.', 'Voy al colegio.', 'Voy a el colegio.'],
    ['I attach the report for you.', 'Te adjunto el informe.', 'Lo adjunto el informe.'],
    ["I'll give it to you.", 'Te lo doy.', 'Le lo doy.'],
    ['Do you speak English?', '¿Hablas inglés?', '¿Tú habla inglés?'],
    ['Come back soon.', 'Vuelve pronto.', 'Volve pronto.'],
    ['None of them came.', 'Ninguno de ellos vino.', 'Ningún de ellos vino.'],
    ["I'd like a tea.", 'Quisiera un té.', 'Yo me gustaría un té.'],
    ['I love tea.', 'Me encanta el té.', 'Yo me encanta el té.'],
    ['The computer? Switch it on.', '¿El ordenador? Enciéndelo.', '¿La computadora? Enciéndelo.'],
    ['The dog sees the ball.', 'El perro ve la pelota.', 'La pelota ve el perro.'],
    ['Where does your father live?', '¿Dónde vive tu padre?', '¿Dónde tu padre vive?'],
    ['Put the oil here.', 'Coloca el aceite aquí.', 'Pone el aceite aquí.'],
    ['Lucía is pleased.', 'Lucía está contenta.', 'Lucía está contento.'],
    ["It's a good hotel.", 'Es un hotel bueno.', 'Es un bueno hotel.'],
    ["It's one o'clock.", 'Es la una.', 'Esta es la una.'],
    ['How is Paco?', '¿Qué tal Paco?', '¿Cómo estás Paco?'],
    ['I beg you to forgive me.', 'Te ruego que me perdones.', 'Te ruego que me perdonas.'],
    ['If you wanted to, I would go.', 'Si quisieras, iría.', 'Si querrías, iría.'],
    ['The bank is on the right.', 'El banco está a la derecha.', 'El banco esté a la derecha.'],
    ['Do you need a bag?', '¿Necesita una bolsa?', '¿Necesite una bolsa?'],
    ["I've already eaten.", 'Ya he comido.', 'Ya haya comido.'],
    ['They have different customs.', 'Tienen costumbres diferentes.', 'Tienen costumbres distintos.'],
    ['The living room floor is dirty.', 'El suelo del salón está sucio.', 'El suelo de la sala está sucia.'],
    ["Let's eat.", 'Vamos a comer.', 'Comeremos.'],
    ['I live on the second floor.', 'Vivo en el segundo piso.', 'Vivo en el segundo suelo.'],
    ['The room was dark when I went in.', 'La sala estaba oscura cuando entré.', 'La sala estaba oscuro cuando entré.'],
    ["I think it's a good idea.", 'Creo que es una buena idea.', 'Creo que es un buena idea.'],
    ['I will make the list.', 'Haré la lista.', 'Haré el listo.'],
    ['The houses are white.', 'Las casas son blancas.', 'Las casa son blancas.'],
    ['A table for six people.', 'Una mesa para seis personas.', 'Una mesa para seis persona.'],
    ['He is happy.', 'Es feliz.', 'Es contento.'],
    ['I mix the two languages.', 'Mezclo las dos lenguas.', 'Mezclo las dos idiomas.'],
    ['I arrived two years ago.', 'Llegué hace dos años.', 'Llegué dos años hace.'],
    ['I have a car.', 'Tengo un coche.', 'Un coche tengo.'],
    ['Everyone was pleased.', 'Todo el mundo estaba contento.', 'Todos estaba contento.'],
    ['I do my homework.', 'Hago los deberes.', 'Hago las tarea.'],
    ['That rucksack is mine.', 'Esa mochila es mía.', 'Esta mochila es mía.'],
    ["I didn't notice the problem.", 'No noté el problema.', 'No me di cuenta el problema.'],
  ])('of "%s" (%s) is "%s"', (en, es, answer) => {
    expect(judgeTranslation(en, es, answer).isCorrect).toBe(false);
  });

  it('is no mistake when it has a word that the judge cannot explain', () => {
    const exercise = createExercise({ en: 'I live in the centre.', es: 'Vivo en el centro.' });

    expect(buildAnswerDrafts(exercise, judgeAnswer(exercise, 'Habito por el centro.'))).toEqual([]);
  });

  it('counts under its pattern with the nearest accepted answer', () => {
    const exercise = createExercise({ en: "I'm tired.", es: 'Estoy cansado.' });

    expect(buildAnswerDrafts(exercise, judgeAnswer(exercise, 'Yo soy cansada.'))).toEqual([
      { type: 'mistakeMade', pattern: 'ser_estar', text: 'Yo soy cansada.', correctedText: 'Yo estoy cansada.' },
    ]);
  });
});

it('keeps the gender that a Portuguese prompt shows', () => {
  const exercise = createExercise({ en: 'My friend is tall.', es: 'Mi amigo es alto.' }, 'pt');

  expect(judgeAnswer(exercise, 'Mi amiga es alta.').isCorrect).toBe(false);
});

it('keeps the form of address that the prompt names', () => {
  const exercise = createExercise({ en: 'Do you have a map?', es: '¿Tienes un mapa?', address: 'tú' });

  expect(judgeAnswer(exercise, '¿Tiene un mapa?').isCorrect).toBe(false);
});

it.each([
  ['Son 2 euros', true],
  ['Ellos son dos euros', false],
])('judges the dictation "%s" as %s', (answer, expected) => {
  expect(judgeAnswer(createDictation({ es: 'Son dos euros.' }, { lang: 'en' }), answer).isCorrect).toBe(expected);
});

it('gives fixes that lie inside any answer', () => {
  const exercise = createExercise({ en: 'I want a tea.', es: 'Quiero un té.' });
  const words = fc.oneof(fc.constantFrom('quiero', 'un', 'té', '12', '¿'), fc.string({ unit: 'grapheme' }));

  fc.assert(
    fc.property(fc.array(words), (answerWords) => {
      const { answer, fixes = [] } = judgeAnswer(exercise, answerWords.join(' '));

      expect(fixes.filter(({ start, end }) => start < 0 || end < start || end > answer.length)).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('expands nested and optional choices', () => {
  expect(expandWording('(Quiero|Me (pone|da)) un té( solo|)')).toEqual(
    expect.arrayContaining(['Quiero un té', 'Me pone un té solo', 'Me da un té']),
  );
});

it.each([
  ['El ordenador nuevo está en el coche.', 'La computadora nueva está en el carro.'],
  ['¿El ordenador? Enciéndelo.', '¿La computadora? Enciéndela.'],
  ['Tengo una copia de seguridad y se la envío.', 'Tengo un respaldo y se lo envío.'],
  ['Cojo el autobús y te echo de menos.', 'Tomo el autobús y te extraño.'],
])('writes "%s" for Latin America as "%s"', (text, expected) => {
  expect(getRegionalText(text, 'latinAmerica')).toBe(expected);
});
