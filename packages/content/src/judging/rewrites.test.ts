import { expect, it } from 'vitest';
import { isAccepted } from '../../test/isAccepted';

it.each([
  ['The trip was a disaster.', 'El viaje fue un desastre.', 'El viaje ha sido un desastre.'],
  ['She went to the bank.', 'Fue al banco.', 'Ha ido al banco.'],
  ['We landed late.', 'Aterrizamos tarde.', 'Hemos aterrizado tarde.'],
  ["If it's cheap, I'll buy it.", 'Si es barato, lo compro.', 'Si es barato, lo compraré.'],
  ['I was reading when she called.', 'Leía cuando llamó.', 'Estaba leyendo cuando llamó.'],
  ['I shower and then I have breakfast.', 'Me ducho y después desayuno.', 'Me ducho y desayuno después.'],
  ['The bank is on the right.', 'El banco está a la derecha.', 'A la derecha está el banco.'],
  ['I bought bread and milk at the market.', 'Compré pan y leche en el mercado.', 'En el mercado compré pan y leche.'],
  ['Is your son hungry?', '¿Tu hijo tiene hambre?', '¿Tiene tu hijo hambre?'],
])('accepts for "%s" (%s) the answer "%s"', (en, es, answer) => {
  expect(isAccepted({ en, es }, answer)).toBe(true);
});

it.each([
  ['The trip was a disaster.', 'El viaje fue un desastre.', 'El viaje ha ido un desastre.'],
  ['She went to the bank.', 'Fue al banco.', 'Ha sido al banco.'],
  ['We need a doctor.', 'Necesitamos un médico.', 'Hemos necesitado un médico.'],
  ["We're making a cake.", 'Estamos haciendo una tarta.', 'Estamos estando haciendo una tarta.'],
  ['Where is the meeting?', '¿Dónde es la reunión?', '¿Dónde está siendo la reunión?'],
  ["I'm still waiting.", 'Sigo esperando.', 'Estoy siguiendo esperando.'],
  ['I doubt that he will come.', 'Dudo que venga.', 'Dudaré que venga.'],
  ['I will make the list.', 'Haré la lista.', 'Haré la listará.'],
  ['It must be ten.', 'Serán las diez.', 'Van a ser las diez.'],
  ["I'd like a juice.", 'Quisiera un zumo.', 'Quisiese un zumo.'],
  ['Take a coat if you go out.', 'Lleva un abrigo si vas a salir.', 'Lleva un abrigo si saldrás.'],
  ['I visited my aunt.', 'Fui a ver a mi tía.', 'He sido a ver a mi tía.'],
  ["I'm wearing a hat.", 'Llevo un sombrero.', 'Estoy llevando un sombrero.'],
  ["I'm sorry for shouting.", 'Siento haber gritado.', 'Estoy sintiendo haber gritado.'],
  ['I found out the next day.', 'Me enteré al día siguiente.', 'Me he enterado al día siguiente.'],
  ["I can't get used to it.", 'No me acostumbro.', 'Antes no me acostumbro.'],
])('rejects for "%s" (%s) the tense of "%s"', (en, es, answer) => {
  expect(isAccepted({ en, es }, answer)).toBe(false);
});

it.each([
  ['I shower and then I have breakfast.', 'Me ducho y después desayuno.', 'Después me ducho y desayuno.'],
  ['Look before crossing.', 'Mira antes de cruzar.', 'Antes mira de cruzar.'],
  ["I've had a fever since yesterday.", 'Tengo fiebre desde ayer.', 'Ayer tengo fiebre desde.'],
  ['Thank you very much, sir.', 'Muchas gracias, señor.', 'Gracias muchas señor.'],
  ['There was a market here.', 'Aquí había un mercado.', 'Había un aquí mercado.'],
  ['Where do you work now?', '¿Dónde trabajas ahora?', '¿Dónde ahora trabajas?'],
  ["We're going to have dinner at home.", 'Vamos a cenar en casa.', 'Vamos en casa a cenar.'],
  ['The broom is in the kitchen.', 'La escoba está en la cocina.', 'La escoba en la cocina está.'],
  ['The station is there.', 'La estación está allí.', 'Allí la estación está.'],
  ['The juice is for my friend.', 'El zumo es para mi amiga.', 'Para mi amiga el zumo es.'],
  ['My son is hungry.', 'Mi hijo tiene hambre.', 'Tiene mi hijo hambre.'],
  ['She makes the bed.', 'Hace la cama.', 'La cama hace.'],
  ['I like listening to the rain.', 'Me gusta escuchar la lluvia.', 'La lluvia me gusta escuchar.'],
  ["I'm as tall as my father.", 'Soy tan alto como mi padre.', 'Soy mi padre tan alto como.'],
  ['When it rains, I go by bus.', 'Cuando llueve, voy en autobús.', 'Cuando en autobús llueve, voy.'],
  ['He spends as if he were rich.', 'Gasta como si fuera rico.', 'Si fuera rico gasta como.'],
  ['He asked me if I was cold.', 'Me preguntó si tenía frío.', 'Si tenía frío me preguntó.'],
  ['I never thought he would come.', 'Nunca pensé que vendría.', 'No pensé que nunca vendría.'],
  ['Can I sit here?', '¿Puedo sentarme aquí?', '¿Puedo aquí sentarme?'],
  ['I like living here.', 'Me gusta vivir aquí.', 'Me gusta aquí vivir.'],
  ['The class starts at four.', 'La clase empieza a las cuatro.', 'La clase a las cuatro empieza.'],
  ["It isn't always easy.", 'No siempre es fácil.', 'Siempre no es fácil.'],
  ['I used to have long hair.', 'Antes tenía el pelo largo.', 'Tenía el pelo antes largo.'],
  ['If I lived here, I would walk.', 'Si viviera aquí, caminaría.', 'Si viviera, caminaría aquí.'],
  ['I speak a little Spanish.', 'Hablo español un poco.', 'Hablo un poco español.'],
  ['I hardly ever eat meat.', 'Casi nunca como carne.', 'Casi no como nunca carne.'],
  ['Nobody arrived.', 'Nadie llegó.', 'Llegó nadie.'],
  ['Nobody arrived.', 'No llegó nadie.', 'Nadie no llegó.'],
])('rejects for "%s" (%s) the order of "%s"', (en, es, answer) => {
  expect(isAccepted({ en, es }, answer)).toBe(false);
});

it.each([
  ["I'm glad to see you.", 'Me alegro de verte.', 'Yo me alegro de verte.', true],
  ['Nothing occurs to me.', 'No se me ocurre nada.', 'A mí no se me ocurre nada.', true],
  ['I told him the truth.', 'Le dije la verdad.', 'Le dije a él la verdad.', true],
  ['Have you seen my key?', '¿Has visto mi llave?', '¿Ha visto usted mi llave?', true],
  ['I get up at seven.', 'Me levanto a las siete.', 'A mí me levanto a las siete.', false],
  ['What do you like?', '¿Qué te gusta?', '¿Qué a ti te gusta?', false],
  ['Why are you crying?', '¿Por qué lloras?', '¿Por qué tú lloras?', true],
  ['On Monday she works.', 'El lunes trabaja.', 'El lunes ella trabaja.', true],
  ['The eggs? They sell them here.', '¿Los huevos? Los venden aquí.', '¿Los huevos? Ellos los venden aquí.', true],
  ["I'm glad to see you.", 'Me alegro de verte.', 'A mí me alegro de verte.', false],
  ['Where do you live?', '¿Dónde vives?', '¿Dónde tú vives?', false],
  ['I want a tea.', 'Quiero un té.', 'Yo quiero yo un té.', false],
  ['My brother lost his key.', 'Mi hermano perdió su llave.', 'Mi hermano él perdió su llave.', false],
  ["It isn't your fault.", 'No es tu culpa.', 'Usted no es tu culpa.', false],
  ["I'll go even if it rains.", 'Iré aunque llueva.', 'Iré aunque yo llueva.', false],
  ['They let us sleep.', 'Nos dejaron dormir.', 'Dejaron dormirnos.', false],
])('judges for "%s" (%s) the pronoun in "%s" as %s', (en, es, answer, expected) => {
  expect(isAccepted({ en, es }, answer)).toBe(expected);
});

it.each([
  ['I have your keys.', 'Tengo tus llaves.', 'Tengo vuestras llaves.', true],
  ['Make an omelette.', 'Haz una tortilla.', 'Hagan una tortilla.', true],
  ["I'm going to call you.", 'Te voy a llamar.', 'Lo voy a llamar.', true],
  ['I have your keys.', 'Tengo tus llaves.', 'Tengo vuestros llaves.', false],
  ['I want to ask you for advice.', 'Quiero pedirte un consejo.', 'Quiero pedirlo un consejo.', false],
  ['Would you like to visit Lima?', '¿Te gustaría visitar Lima?', '¿Lo gustaría visitar Lima?', false],
  ["I'd like water, please.", 'Quisiera agua, por favor.', 'Quisiera ague, por favor.', false],
  ['Have you gone mad?', '¿Te has vuelto loco?', '¿Se han vuelto loco?', false],
])('judges for "%s" (%s) the form of address in "%s" as %s', (en, es, answer, expected) => {
  expect(isAccepted({ en, es }, answer)).toBe(expected);
});

it.each([
  ['That girl works here.', 'Esa chica trabaja aquí.', 'Ese niño trabaja aquí.', false],
  ['My sister is an engineer.', 'Mi hermana trabaja como ingeniera.', 'Mi hermana trabaja como ingeniero.', false],
  ["I'm a waiter.", 'Trabajo de camarero.', 'Trabajo de camarera.', true],
  ['I live with my friend Bia.', 'Vivo con mi amiga Bia.', 'Vivo con mi amigo Bia.', false],
  ['I live with Sam, my friend.', 'Vivo con Sam, mi amigo.', 'Vivo con Sam, mi amiga.', false],
  ['I called my flatmate Bia.', 'Llamé a mi compañera de piso Bia.', 'Llamé a mi compañero de piso Bia.', false],
  ['I called my colleague Bia.', 'Llamé a mi colega Bia.', 'Llamé a mi compañero Bia.', false],
  ['I called my colleague Bia.', 'Llamé a mi colega Bia.', 'Llamé a mi compañera Bia.', true],
  ['She is my colleague.', 'Ella es mi colega.', 'Ella es mi compañero.', false],
  ["I called Bia's friend.", 'Llamé a la amiga de Bia.', 'Llamé al amigo de Bia.', true],
  ['I was cold.', 'Sentía frío.', 'Sentía fría.', false],
  ['She asked me if I was cold.', 'Me preguntó si sentía frío.', 'Me preguntó si sentía fría.', false],
  ['My friend feels cold.', 'Mi amigo siente frío.', 'Mi amiga siente fría.', false],
  ['My friend feels cold.', 'Mi amigo siente frío.', 'Mi amiga siente frío.', true],
  ["I've felt tired.", 'Me he sentido cansado.', 'Me he sentido cansada.', true],
  ["I don't want to feel tired.", 'No quiero sentirme cansado.', 'No quiero sentirme cansada.', true],
])('judges for "%s" (%s) the gender in "%s" as %s', (en, es, answer, expected) => {
  expect(isAccepted({ en, es }, answer)).toBe(expected);
});

it.each([
  ["It isn't always easy.", 'No siempre es fácil.', 'No es siempre fácil.', true],
  ['What does this word mean?', '¿Qué significa esta palabra?', '¿Esta palabra qué significa?', true],
  ["It's a surprise.", 'Es una sorpresa.', 'Se trata de una sorpresa.', true],
  ["It isn't so urgent.", 'No es tan urgente.', 'Esto no es tan urgente.', true],
  ['Some day I will live here.', 'Algún día viviré aquí.', 'Viviré aquí algún día.', true],
  ['Where did you buy that bag?', '¿Dónde compraste esa bolsa?', '¿Esa bolsa dónde compraste?', false],
  ["It's important to sleep.", 'Es importante dormir.', 'Esto es importante dormir.', false],
  ["It's very late.", 'Es muy tarde.', 'Esto es muy tarde.', false],
])('judges for "%s" (%s) the paraphrase "%s" as %s', (en, es, answer, expected) => {
  expect(isAccepted({ en, es }, answer)).toBe(expected);
});

it('rewrites a wording that many nearer ones would hide', () => {
  const sentence = {
    en: 'I suggest that you book a table.',
    es: 'Te sugiero que pidas una mesa.',
    alternatives: ['Sugiero que (pidas|reserves|solicites|busques|consigas|encargues|apartes|elijas) una mesa.'],
  };

  expect(isAccepted(sentence, 'Le sugiero que pida una mesa.')).toBe(true);
});
