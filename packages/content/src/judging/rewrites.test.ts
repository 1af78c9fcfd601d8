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
  ['I hardly ever eat meat.', 'Casi nunca como carne.', 'Casi no como nunca carne.'],
])('rejects for "%s" (%s) the order of "%s"', (en, es, answer) => {
  expect(isAccepted({ en, es }, answer)).toBe(false);
});
