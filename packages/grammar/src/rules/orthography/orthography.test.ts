import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../../test/correctText';

describe('a word has the diacritics of its meaning in context', () => {
  it.each([
    ['Escucho una cancion.', 'Escucho una canción.'],
    ['Me gusta la musica.', 'Me gusta la música.'],
    ['El tiene prisa.', 'Él tiene prisa.'],
    ['Mi abuelo esta en casa.', 'Mi abuelo está en casa.'],
    ['Tu sabes mucho.', 'Tú sabes mucho.'],
    ['Es para mi.', 'Es para mí.'],
    ['Todavía no se nadar.', 'Todavía no sé nadar.'],
    ['Quiero mas pan.', 'Quiero más pan.'],
    ['¿Donde trabajas?', '¿Dónde trabajas?'],
    ['No sé que decir.', 'No sé qué decir.'],
    ['Ayer me quede en casa.', 'Ayer me quedé en casa.'],
    ['Luis se enojo conmigo.', 'Luis se enojó conmigo.'],
    ['Hice un exámen.', 'Hice un examen.'],
    ['Es alto cómo su padre.', 'Es alto como su padre.'],
    ['Soy de Peru.', 'Soy de Perú.'],
    ['Está mañana desayuné tarde.', 'Esta mañana desayuné tarde.'],
    ['Fui al cine y compre palomitas.', 'Fui al cine y compré palomitas.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['accent'] });
  });

  it.each([
    'El vino es tinto.',
    'Esta es mi casa.',
    'Prefiero esta.',
    'El que busca encuentra.',
    'Quiso ir, mas no pudo.',
    '¡Que tengas suerte!',
    '¿Que no vienes?',
    'No sé quién la practica.',
    'El diario la publica hoy.',
    'No me hable así.',
    'Es una mujer seria.',
    'Está noche y día en la oficina.',
    'Investiga el cáncer de mama.',
    '¿Cuando llegues me llamas?',
    'El también actor vive en Roma.',
    'El hasta ahora presidente dimitió.',
    'Sus papas rellenas son famosas.',
    'Esta en particular me gusta.',
    '¡Que mejores pronto!',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an unknown word is corrected to the nearest known one', () => {
  it.each([
    ['Mi professor es de Cuba.', 'Mi profesor es de Cuba.'],
    ['Es un plan differente.', 'Es un plan diferente.'],
    ['Nesesito ayuda.', 'Necesito ayuda.'],
    ['Busco information.', 'Busco información.'],
    ['Tengo veinte anos.', 'Tengo veinte años.'],
    ['Leo aveces.', 'Leo a veces.'],
    ['Me a gustado.', 'Me ha gustado.'],
    ['No salí por que llovía.', 'No salí porque llovía.'],
    ['Ven con migo.', 'Ven conmigo.'],
    ['Vi a mi ex novio.', 'Vi a mi exnovio.'],
    ['Nieva en inverno.', 'Nieva en invierno.'],
    ['Estoy mu cansado.', 'Estoy muy cansado.'],
    ['Es mi secundo viaje.', 'Es mi segundo viaje.'],
    ['Vivo en una cuidad.', 'Vivo en una ciudad.'],
    ['Bebo dos tazos de té.', 'Bebo dos tazas de té.'],
    ['Vi a una mujere.', 'Vi a una mujer.'],
    ['Ayer tube un examen.', 'Ayer tuve un examen.'],
    ['Fui a casa y y cené.', 'Fui a casa y cené.'],
    ['Tengo queterminar la tarea.', 'Tengo que terminar la tarea.'],
    ['Estoy muycansado.', 'Estoy muy cansado.'],
    ['Leo caundo puedo.', 'Leo cuando puedo.'],
    ['Toco la guitara.', 'Toco la guitarra.'],
    ['Quiero relejarme.', 'Quiero relajarme.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['spelling'] });
  });

  it.each([
    'El pibe chatea con su abuelita.',
    'Obtuvo un puntaje altísimo.',
    'Uso el wifi del hostal.',
    'Respondió cariñosamente.',
    'Habló el ex jefe de Estado.',
    'Secundo la propuesta.',
    'Cuidad el jardín.',
    'Mi cumple es mañana.',
    'Mi cazadora es negra.',
    'Compré queroseno para la estufa.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('only names and the start of a sentence are capitalized', () => {
  it.each([
    ['Hablo Francés en casa.', 'Hablo francés en casa.'],
    ['Llego el Jueves.', 'Llego el jueves.'],
    ['Nací en españa.', 'Nací en España.'],
    ['hoy hace sol.', 'Hoy hace sol.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['capitalization'] });
  });

  it.each(['Vivo en Argentina.', 'Trabaja en la Unión Europea.', 'hoy hace sol'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('marks open questions, and commas separate clauses', () => {
  it.each([
    ['Tienes hermanos?', '¿Tienes hermanos?'],
    ['Hola, cómo estás?', 'Hola, ¿cómo estás?'],
    ['Qué suerte!', '¡Qué suerte!'],
    ['¿Dónde vives.', '¿Dónde vives?'],
    ['Sin embargo no vino.', 'Sin embargo, no vino.'],
    ['Compré pan, queso, y vino.', 'Compré pan, queso y vino.'],
    ['Quería ir a la playa contigo pero llovía.', 'Quería ir a la playa contigo, pero llovía.'],
    ['Perdí el tren por eso llegué tarde.', 'Perdí el tren, por eso llegué tarde.'],
    ['Perdí el tren así que llegué tarde.', 'Perdí el tren, así que llegué tarde.'],
    ['Así que, volvimos a casa.', 'Así que volvimos a casa.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['punctuation'] });
  });

  it.each([
    '¿Vienes?',
    'Es pequeño pero cómodo.',
    'Vino Ana, mi prima, y su novio.',
    'El que sufre por eso lo sabe.',
    'Demostró el juez así que era inocente.',
    'Dijo que, sin embargo, vendría.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});
