import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../../test/correctText';

describe('identity takes ser, and a state or a location estar', () => {
  it.each([
    ['Hoy soy muy cansado.', 'Hoy estoy muy cansado.'],
    ['Mi padre es enfermo.', 'Mi padre está enfermo.'],
    ['Sevilla es en Andalucía.', 'Sevilla está en Andalucía.'],
    ['¿Dónde es mi mochila?', '¿Dónde está mi mochila?'],
    ['Soy leyendo una novela.', 'Estoy leyendo una novela.'],
    ['Mi tío está dentista.', 'Mi tío es dentista.'],
    ['Estoy de Brasil.', 'Soy de Brasil.'],
    ['La boda está en Toledo.', 'La boda es en Toledo.'],
    ['La ventana es abierta.', 'La ventana está abierta.'],
    ['Mis padres ya no son juntos.', 'Mis padres ya no están juntos.'],
    ['Cuando era en el colegio, leía más.', 'Cuando estaba en el colegio, leía más.'],
    ['Ella está una de mis amigas.', 'Ella es una de mis amigas.'],
    ['Estar un actor es difícil.', 'Ser un actor es difícil.'],
    ['Estoy irlandés.', 'Soy irlandés.'],
    ['Mi padre está médico.', 'Mi padre es médico.'],
    ['Mi colegio es al lado del parque.', 'Mi colegio está al lado del parque.'],
    ['Mi casa es a cinco minutos del centro.', 'Mi casa está a cinco minutos del centro.'],
    ['Hoy soy triste.', 'Hoy estoy triste.'],
    ['Me gusta ser en casa.', 'Me gusta estar en casa.'],
    ['El examen está el lunes.', 'El examen es el lunes.'],
    ['Estoy el mayor de mi familia.', 'Soy el mayor de mi familia.'],
    ['La mesa está de madera.', 'La mesa es de madera.'],
    ['Hoy está martes.', 'Hoy es martes.'],
    ['Ya está muy tarde.', 'Ya es muy tarde.'],
    ['Mi plan está viajar.', 'Mi plan es viajar.'],
    ['Estoy feliz de ser aquí.', 'Estoy feliz de estar aquí.'],
    ['Soy todavía enfadado.', 'Estoy todavía enfadado.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['ser_estar'] });
  });

  it.each([
    'La cena es en mi casa.',
    'El viaje es cansado.',
    'Es aquí donde vivo.',
    'Estoy un poco nervioso.',
    'Estuve una semana en Quito.',
    '¿Cuántas sois en el equipo?',
    '¿Cómo eres en el trabajo?',
    'Todo fue bien.',
    'Somos juntos más fuertes.',
    'La reunión es dentro de una hora.',
    'Soy en el fondo tímido.',
    'Estábamos mis padres y yo en la playa.',
    'Hoy estás muy español.',
    'La fiesta es al lado del parque.',
    'Se fue muy contento.',
    'Hoy estás trabajador.',
    'Allí estaba el mayor.',
    'Yo estaba la mayor parte del día solo.',
    'El libro es aburrido de leer.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('age and sensations take tener, and weather and elapsed time hacer', () => {
  it.each([
    ['Soy 30 años.', 'Tengo 30 años.'],
    ['Mi sobrino es cinco años.', 'Mi sobrino tiene cinco años.'],
    ['Estamos hambre.', 'Tenemos hambre.'],
    ['Hoy es calor.', 'Hoy hace calor.'],
    ['Llegué hay tres días.', 'Llegué hace tres días.'],
    ['Hacen dos años que estudio.', 'Hace dos años que estudio.'],
    ['Dos meses pasados fui a Quito.', 'Hace dos meses fui a Quito.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['tener_hacer'] });
  });

  it.each([
    'Es dos años menor.',
    'Estuve tres años en Lyon.',
    'El café está frío.',
    'Para decidir hay tres días.',
    'Los niños hacen dos horas de deporte.',
    'Dos años pasados en Quito lo cambiaron.',
    'Lo que necesito es sol.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('existence takes a singular haber and an indefinite noun', () => {
  it.each([
    ['Hay mi abrigo en la silla.', 'Está mi abrigo en la silla.'],
    ['Habían muchos turistas.', 'Había muchos turistas.'],
    ['En mi barrio están muchos bares.', 'En mi barrio hay muchos bares.'],
    ['En mi ciudad tiene muchos parques.', 'En mi ciudad hay muchos parques.'],
    ['El museo hay al lado del río.', 'El museo está al lado del río.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['hay_estar'] });
  });

  it.each([
    'Habían llegado muchos turistas.',
    'Hay un abrigo en la silla.',
    'En mi ciudad tiene muchos amigos.',
    'En total son muchos euros.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an irregular verb keeps its irregular forms', () => {
  it.each([
    ['No sabo nadar.', 'No sé nadar.'],
    ['Anoche tení fiebre.', 'Anoche tuve fiebre.'],
    ['Ayer andé mucho.', 'Ayer anduve mucho.'],
    ['He escribido un poema.', 'He escrito un poema.'],
    ['Habemos comido ya.', 'Hemos comido ya.'],
    ['Ayer yo traducí la carta.', 'Ayer yo traduje la carta.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['verb.irregular'] });
  });

  it.each(['Ayer teñí la camisa.', 'Habemos muchos aquí.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a stem changes only in the forms that its model requires', () => {
  it.each([
    ['Yo penso en ti.', 'Yo pienso en ti.'],
    ['Nosotros puedemos esperar.', 'Nosotros podemos esperar.'],
    ['Yo jugo al tenis.', 'Yo juego al tenis.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['verb.stem_change'] });
  });

  it.each(['Quiero un jugo de piña.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a stem is respelled to keep its sound', () => {
  it.each([['Ayer buscé las gafas.', 'Ayer busqué las gafas.']])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['verb.spelling_change'] });
  });
});

describe('a verb after a preposition or a modal is an infinitive', () => {
  it.each([
    ['¿Dónde puedo compro pan?', '¿Dónde puedo comprar pan?'],
    ['Como fruta antes de saliendo.', 'Como fruta antes de salir.'],
    ['No puedo duermo.', 'No puedo dormir.'],
    ['Tengo que escribo un correo.', 'Tengo que escribir un correo.'],
    ['Quiero que aprender ruso.', 'Quiero aprender ruso.'],
    ['Voy a me ducho.', 'Voy a ducharme.'],
    ['Voy a compra pan.', 'Voy a comprar pan.'],
    ['Tengo que trabajo mañana.', 'Tengo que trabajar mañana.'],
    ['Me gusta leer y escribiendo.', 'Me gusta leer y escribir.'],
    ['Salimos para comermos.', 'Salimos para comer.'],
    ['Después cenando, leo.', 'Después de cenar, leo.'],
    ['Me gusta compra ropa.', 'Me gusta comprar ropa.'],
    ['Tengo ganas de hablo.', 'Tengo ganas de hablar.'],
    ['Es hora de preparo la cena.', 'Es hora de preparar la cena.'],
    ['Al llego a casa, descanso.', 'Al llegar a casa, descanso.'],
    ['Quiero que voy a Lima.', 'Quiero ir a Lima.'],
    ['Mi pasatiempo es nadando.', 'Mi pasatiempo es nadar.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['infinitive'] });
  });

  it.each([
    'Si quieres podemos salir.',
    'Es una foto de hace años.',
    'Hago un curso de repaso.',
    'Tengo una clase de repaso esta tarde.',
    'Compré una red de arrastre.',
    'Según dicen, lloverá.',
    'Me gusta viajar despacio y mirando el paisaje.',
    'Tengo más deudas que trabajo.',
    'Fui primero andando y después corriendo.',
    'Lo que a mi hermana más le gusta es bailar.',
    'Lo logré estudiando mucho.',
    'El único amigo que tengo que vive lejos es Luis.',
    'Lo que me gusta es leer.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a gerund follows a progressive auxiliary and is never a subject', () => {
  it.each([
    ['Corriendo es sano.', 'Correr es sano.'],
    ['Estoy cocinar arroz.', 'Estoy cocinando arroz.'],
    ['Yo aprendiendo alemán.', 'Yo estoy aprendiendo alemán.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['gerund'] });
  });

  it.each(['Practicando es como se aprende.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a compound tense is haber and an invariable participle', () => {
  it.each([
    ['Hemos comer ya.', 'Hemos comido ya.'],
    ['Ellas han llegadas tarde.', 'Ellas han llegado tarde.'],
    ['Yo nunca estado en Perú.', 'Yo nunca he estado en Perú.'],
    ['He fue al cine.', 'He ido al cine.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['tense.compound'] });
  });

  it.each(['Había comida para todos.', 'Yo encantado.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a main verb has the indicative ending of its conjugation', () => {
  it.each([
    ['Ayer yo comé paella.', 'Ayer yo comí paella.'],
    ['Mi madre trabaje en un banco.', 'Mi madre trabaja en un banco.'],
    ['Cenamos juntos y hablar mucho.', 'Cenamos juntos y hablamos mucho.'],
    ['Los quiero porque ellos sean amables.', 'Los quiero porque ellos son amables.'],
    ['Mis tíos llegaran mañana.', 'Mis tíos llegarán mañana.'],
    ['Escucho música mientras cocinar.', 'Escucho música mientras cocino.'],
    ['Me gustar el mar.', 'Me gusta el mar.'],
    ['Toco la flauta y baila.', 'Toco la flauta y bailo.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['verb.ending'] });
  });

  it.each([
    'Quizá mi madre trabaje hoy.',
    'Quiero paz y dormir bien.',
    'Los interesados pasen por secretaría.',
    'Mi madre quisiera venir.',
    'Estoy feliz porque hayas venido.',
    'Solo porque seas mayor no mandas.',
    'Cuando viajar era caro, nadie salía.',
    'Tengo un loro y canta muy bien.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a pronominal verb takes the pronoun of its subject', () => {
  it.each([
    ['Hoy siento muy triste.', 'Hoy me siento muy triste.'],
    ['Yo se levanto temprano.', 'Yo me levanto temprano.'],
    ['Quiero relajarse un rato.', 'Quiero relajarme un rato.'],
    ['Voy a mudar a Lima.', 'Voy a mudarme a Lima.'],
    ['Me gusta relajar en casa.', 'Me gusta relajarme en casa.'],
    ['Ellos burlan de mí.', 'Ellos se burlan de mí.'],
    ['Corro para relajarse.', 'Corro para relajarme.'],
    ['Vamos a nadar y relajarse.', 'Vamos a nadar y relajarnos.'],
    ['Comunico con mis primos cada día.', 'Me comunico con mis primos cada día.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['verb.reflexive'] });
  });

  it.each([
    'Siento mucho el retraso.',
    'Levanto pesas.',
    'Se lo dije ayer.',
    'Me voy a mudar a Lima.',
    'Necesito relajar los hombros.',
    'Convirtió en vino el agua.',
    'Busco un lugar para relajarse.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a clause of wish, doubt, evaluation or purpose takes the subjunctive', () => {
  it.each([
    ['Quiero que vienes pronto.', 'Quiero que vengas pronto.'],
    ['Es necesario que descansas.', 'Es necesario que descanses.'],
    ['No creo que llueve.', 'No creo que llueva.'],
    ['Te llamé para que lo sabes.', 'Te llamé para que lo supieras.'],
    ['Cuando termino, te llamaré.', 'Cuando termine, te llamaré.'],
    ['No tengo amigos que hablan ruso.', 'No tengo amigos que hablen ruso.'],
    ['Quiero tener un piso que tiene terraza.', 'Quiero tener un piso que tenga terraza.'],
    ['Te llamaré en cuanto llego.', 'Te llamaré en cuanto llegue.'],
    ['Espero que, algún día, vienes.', 'Espero que, algún día, vengas.'],
    ['Es una pena que llueve.', 'Es una pena que llueva.'],
    ['El ruido hace que los niños lloran.', 'El ruido hace que los niños lloren.'],
    ['Ahorra para que podemos viajar.', 'Ahorra para que podamos viajar.'],
    ['Voy a ser piloto cuando soy mayor.', 'Voy a ser piloto cuando sea mayor.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['subjunctive'] });
  });

  it.each([
    'Creo que llueve.',
    'No dudo que tienes razón.',
    'Cuando termino, me voy a casa.',
    'Es tan raro que nadie lo entiende.',
    'Quiero encontrar una foto que tengo por aquí.',
    '¿Cuánto hace que vives aquí?',
    'Hace que no me ve.',
    'Cuando crecen, los niños quieren ser libres.',
    'En cuanto a eso, iré mañana.',
    'Voy a nadar cuando termino la escuela.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a condition takes the present or the imperfect subjunctive', () => {
  it.each([
    ['Si tendría tiempo, leería más.', 'Si tuviera tiempo, leería más.'],
    ['Si yo tenía coche, viajaría.', 'Si yo tuviera coche, viajaría.'],
    ['Si podré, iré contigo.', 'Si puedo, iré contigo.'],
    ['Habla como si es el jefe.', 'Habla como si fuera el jefe.'],
    ['Si tenga tiempo, iré.', 'Si tengo tiempo, iré.'],
    ['Si habrá sitio, iremos.', 'Si hay sitio, iremos.'],
    ['Si tuviera dinero, compraré un barco.', 'Si tuviera dinero, compraría un barco.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['si_clause'] });
  });

  it.each([
    'No sé si vendrá.',
    'Me preguntó si tendría tiempo.',
    'Si tienes fiebre, deberías descansar.',
    'Actúa como si nada y se va.',
    'Si lloviera, el acto se suspenderá.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('the tense of a verb matches its time phrase', () => {
  it.each([
    ['Anoche ceno con mis tíos.', 'Anoche cené con mis tíos.'],
    ['Mañana fui al dentista.', 'Mañana iré al dentista.'],
    ['Cuando era niño, juego en la calle.', 'Cuando era niño, jugaba en la calle.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['tense.choice'] });
  });

  it.each([
    'El periódico de ayer trae la noticia.',
    'Ayer hablamos mucho.',
    'Mañana tenía una cita.',
    'Cuando era niño, recuerdo que llovía más.',
    'Tengo el libro comprado ayer.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an emotion takes the subjunctive, and an assertion the indicative', () => {
  it.each([
    ['Estoy orgulloso de que estudias tanto.', 'Estoy orgulloso de que estudies tanto.'],
    ['Tengo miedo que llueve.', 'Tengo miedo de que llueva.'],
    ['Creo que mis tíos tengan razón.', 'Creo que mis tíos tienen razón.'],
    ['Es obvio que haya un error.', 'Es obvio que hay un error.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it.each([
    'Estoy tan feliz que lloro.',
    'No creo que tengan razón.',
    'Creo que quizá tengan razón.',
    'Creo que hagas lo que hagas te irá bien.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an age of life takes the imperfect', () => {
  it.each([['Cuando fui pequeño, jugaba mucho.', 'Cuando era pequeño, jugaba mucho.']])(
    'corrects %s',
    async (text, expected) => {
      expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['tense.preterite_imperfect'] });
    },
  );

  it.each(['Cuando fui a Lima, llovió.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});
