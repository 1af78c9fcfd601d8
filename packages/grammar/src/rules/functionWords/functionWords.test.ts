import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../../test/correctText';

describe('only a direct object that is a specific person takes "a"', () => {
  it.each([
    ['Llamo mi madre cada día.', 'Llamo a mi madre cada día.'],
    ['Quiero ayudar otros alumnos.', 'Quiero ayudar a otros alumnos.'],
    ['Conocí el director.', 'Conocí al director.'],
    ['Veo Laura en clase.', 'Veo a Laura en clase.'],
    ['Escucho a música.', 'Escucho música.'],
    ['Conozco todos los vecinos.', 'Conozco a todos los vecinos.'],
    ['Visité a los museos.', 'Visité los museos.'],
    ['Visito mi tía y mis primos.', 'Visito a mi tía y a mis primos.'],
    ['Adoro mi gato.', 'Adoro a mi gato.'],
    ['Le dije mi madre la verdad.', 'Le dije a mi madre la verdad.'],
    ['Di un regalo mi abuelo.', 'Di un regalo a mi abuelo.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['personal_a'] });
  });

  it.each([
    'Ayer llamó mi madre.',
    'Tengo dos hermanos.',
    'Visité Granada.',
    'Escucho a la orquesta.',
    'Vinieron a ayudar otros.',
    'Fui a ver a la playa el atardecer.',
    'Ayudamos mi hermana y yo en casa.',
    'Elegimos el presidente.',
    'Le dijo mi madre la verdad.',
    'Mi prima está esperando su primer hijo.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('"a" and "de" contract with the article "el"', () => {
  it.each([
    ['Vamos a el teatro.', 'Vamos al teatro.'],
    ['Salgo de el trabajo.', 'Salgo del trabajo.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['contraction'] });
  });

  it.each(['Viene de El Salvador.', 'El abrigo es de él.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a word selects the preposition of its complement', () => {
  it.each([
    ['Voy comprar pan.', 'Voy a comprar pan.'],
    ['Depende en ti.', 'Depende de ti.'],
    ['Sueño de vivir allí.', 'Sueño con vivir allí.'],
    ['Necesito a dormir.', 'Necesito dormir.'],
    ['Vamos de tren.', 'Vamos en tren.'],
    ['Llegué en casa tarde.', 'Llegué a casa tarde.'],
    ['Salgo mi casa a las ocho.', 'Salgo de mi casa a las ocho.'],
    ['Es importante a mí.', 'Es importante para mí.'],
    ['Me di cuenta que llovía.', 'Me di cuenta de que llovía.'],
    ['Vivo cerca la estación.', 'Vivo cerca de la estación.'],
    ['Estoy harto a esperar.', 'Estoy harto de esperar.'],
    ['Me gustaría de viajar.', 'Me gustaría viajar.'],
    ['Voy al trabajo de bicicleta.', 'Voy al trabajo en bicicleta.'],
    ['Está casada a un dentista.', 'Está casada con un dentista.'],
    ['Estoy interesado de la historia.', 'Estoy interesado en la historia.'],
    ['Tengo pasión para el cine.', 'Tengo pasión por el cine.'],
    ['Pienso mucho de ti.', 'Pienso mucho en ti.'],
    ['Se casó a una médica.', 'Se casó con una médica.'],
    ['Vivo a Dublín.', 'Vivo en Dublín.'],
    ['Tengo que a estudiar.', 'Tengo que estudiar.'],
    ['Tiene los ojos de verde.', 'Tiene los ojos verdes.'],
    ['Vivimos cerca a mi tía.', 'Vivimos cerca de mi tía.'],
    ['Lo explicó en una manera clara.', 'Lo explicó de una manera clara.'],
    ['Salgo a las tres en la tarde.', 'Salgo a las tres de la tarde.'],
    ['Quiero ir una playa tranquila.', 'Quiero ir a una playa tranquila.'],
    ['Acabo a cenar.', 'Acabo de cenar.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['preposition'] });
  });

  it.each([
    'Mi error fue esperar.',
    'Se decidió a hablar.',
    'Debe de ser tarde.',
    '¿Qué piensas de mi plan?',
    'Me ayudó saber la verdad.',
    'Estoy cansado a pesar de la siesta.',
    '¿Qué te gusta de viajar?',
    'Voy a la estación de tren.',
    'Está casada a la fuerza.',
    'Se casó a los treinta.',
    'Nos casamos a finales de junio.',
    '¿Qué tal va en la escuela?',
    'Depende en última instancia de ti.',
    'Dependemos en exceso de los coches.',
    'Tengo cerca a mi familia.',
    'Fuimos a comer a un restaurante.',
    'Tengo tiempo a partir de las cinco.',
    'Tengo el pelo de punta.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a cause or a duration takes "por", and a purpose "para"', () => {
  it.each([
    ['Gracias para la cena.', 'Gracias por la cena.'],
    ['Viví allí para tres años.', 'Viví allí por tres años.'],
    ['Estoy feliz para tu éxito.', 'Estoy feliz por tu éxito.'],
    ['Ahorro por comprar una moto.', 'Ahorro para comprar una moto.'],
    ['Caminamos para horas.', 'Caminamos por horas.'],
    ['No tengo tiempo por descansar.', 'No tengo tiempo para descansar.'],
    ['Voy al mercado por comprar pan.', 'Voy al mercado para comprar pan.'],
    ['Preparo una tarta por mi abuela.', 'Preparo una tarta para mi abuela.'],
    ['Es peligroso por ellos.', 'Es peligroso para ellos.'],
    ['Nado dos veces para semana.', 'Nado dos veces por semana.'],
    ['Lo vendí para diez euros.', 'Lo vendí por diez euros.'],
    ['Estoy triste para mi amigo.', 'Estoy triste por mi amigo.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['por_para'] });
  });

  it.each([
    'Reservé la sala para dos horas.',
    'Lo multaron por correr.',
    'Lo hago por ti.',
    'Hay comida para días.',
    'Lo uso por ser gratis.',
    'Muchas gracias para todos.',
    'Fui a la cárcel por robar.',
    'Hay lugares por descubrir.',
    'Estudio medicina por complacer a mi padre.',
    'Es difícil por los niños.',
    'Está muy triste para salir.',
    'Agradezco la ayuda para mi proyecto.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('"muy" grades adjectives, and "mucho" nouns and verbs', () => {
  it.each([
    ['El hotel es mucho caro.', 'El hotel es muy caro.'],
    ['Tengo muy sed.', 'Tengo mucha sed.'],
    ['Me gusta muy.', 'Me gusta mucho.'],
    ['Está demasiada cansada.', 'Está demasiado cansada.'],
    ['Me gusta mucha nadar.', 'Me gusta mucho nadar.'],
    ['Está un poca triste.', 'Está un poco triste.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['muy_mucho'] });
  });

  it.each(['Es mucho mejor así.', 'Tiene muy buena memoria.', 'Tengo unas pocas monedas.', 'Siento mucho frío.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('a short form occurs only before a noun', () => {
  it.each([
    ['Es un bueno libro.', 'Es un buen libro.'],
    ['Vivo en el tercero piso.', 'Vivo en el tercer piso.'],
    ['Es una grande actriz.', 'Es una gran actriz.'],

    ['El vino es buen.', 'El vino es bueno.'],
    ['Cuesta ciento euros.', 'Cuesta cien euros.'],
    ['Ningún de mis amigos vino.', 'Ninguno de mis amigos vino.'],
    ['Es un de mis canciones.', 'Es una de mis canciones.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['apocope'] });
  });

  it.each(['Primero desayuno.', 'Bueno, amigo, adiós.', 'Cada uno paga lo suyo.', 'Es uno de mis libros.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('the degree of a comparison selects its link', () => {
  it.each([
    ['Este es más mejor.', 'Este es mejor.'],
    ['Eres tan alto que yo.', 'Eres tan alto como yo.'],
    ['Tengo más que veinte primos.', 'Tengo más de veinte primos.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['comparison'] });
  });

  it.each(['Es tan alto que toca el techo.', 'No tengo más que dos euros.', 'Tengo más que dos de mis amigos.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('a conjunction depends on the next sound and on what it joins', () => {
  it.each([
    ['Estudio arte y historia.', 'Estudio arte e historia.'],
    ['Elige uno o otro.', 'Elige uno u otro.'],
    ['Quiero pan e queso.', 'Quiero pan y queso.'],
    ['No es un lobo pero un perro.', 'No es un lobo sino un perro.'],
    ['Creo tienes razón.', 'Creo que tienes razón.'],
    ['Creo es tarde.', 'Creo que es tarde.'],
    ['Tengo estudiar mucho.', 'Tengo que estudiar mucho.'],
    ['No es rojo pero azul.', 'No es rojo sino azul.'],
    ['El libro leí es bueno.', 'El libro que leí es bueno.'],
    ['Me di cuenta de mi madre lloraba.', 'Me di cuenta de que mi madre lloraba.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['conjunction'] });
  });

  it.each([
    'Quiero agua y hielo.',
    '¿Y Inés?',
    'No es rico, pero vive bien.',
    'El plan que creo es mejor.',
    '¿Qué sentido tiene esperar?',
    'Tengo poder para decidir.',
    'Hasta mi madre lo sabe.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a pronoun precedes a conjugated verb and attaches to an infinitive', () => {
  it.each([
    ['Voy a lo leer.', 'Voy a leerlo.'],
    ['Yo llamo me Rita.', 'Yo me llamo Rita.'],
    ['Me se cayó el vaso.', 'Se me cayó el vaso.'],
    ['Mi madre ayúdame siempre.', 'Mi madre me ayuda siempre.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['pronoun.position'] });
  });

  it.each(['Lo voy a leer.', 'Si puedo te llamo.', 'Mamá, ayúdame.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('the function of a pronoun selects its form', () => {
  it.each([
    ['Le lo presté.', 'Se lo presté.'],
    ['Ven con mí.', 'Ven conmigo.'],
    ['Es para yo.', 'Es para mí.'],
    ['Mi encanta leer.', 'Me encanta leer.'],
    ['Corres más que mí.', 'Corres más que yo.'],
    ['Tengo un vecino quien toca el violín.', 'Tengo un vecino que toca el violín.'],
    ['Perdí el tren, cual fue una pena.', 'Perdí el tren, lo cual fue una pena.'],
    ['Ayer vi a ella.', 'Ayer la vi a ella.'],
    ['Nuestros vivimos aquí.', 'Nosotros vivimos aquí.'],
    ['Vi él en la calle.', 'Lo vi en la calle.'],
    ['Quiero visitar ella.', 'Quiero visitarla.'],
    ['Mi tía ayuda mi con los deberes.', 'Mi tía me ayuda con los deberes.'],
    ['Para me es fácil.', 'Para mí es fácil.'],
    ['Ella padre es alto.', 'Su padre es alto.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['pronoun.choice'] });
  });

  it.each([
    'A Luis le vi ayer.',
    'Trátame de tú.',
    'Fue mi madre quien llamó.',
    'Ayer la vi a ella.',
    'Con los nuestros vivimos mejor.',
    'Quiero demostrar mi valía.',
    'Ayer llamó ella.',
    'Ella profesora no es.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a negated verb has exactly one negative word before it', () => {
  it.each([
    ['Entiendo nada.', 'No entiendo nada.'],
    ['Nunca no fumo.', 'Nunca fumo.'],
    ['Yo también no conduzco.', 'Yo tampoco conduzco.'],
    ['Estoy no listo.', 'No estoy listo.'],
    ['Me no importa.', 'No me importa.'],
    ['No me gusta también.', 'No me gusta tampoco.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['negation'] });
  });

  it.each([
    'Salió sin decir nada.',
    'Mi hija nada muy bien.',
    'Es no fumador.',
    'Están no muy lejos de aquí.',
    'Me enseñó a nunca rendirme.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a classifying adjective follows its noun, and a pronoun adjoins its verb', () => {
  it.each([
    ['Es mi favorita película.', 'Es mi película favorita.'],
    ['Luis es mi amigo mejor.', 'Luis es mi mejor amigo.'],
    ['Me mucho gusta leer.', 'Me gusta mucho leer.'],
    ['Mi inglés examen es hoy.', 'Mi examen de inglés es hoy.'],
    ['Me gusta la italiana comida.', 'Me gusta la comida italiana.'],
    ['Tengo largo pelo.', 'Tengo pelo largo.'],
    ['Compré una eléctrica guitarra.', 'Compré una guitarra eléctrica.'],
    ['No tengo dinero mucho.', 'No tengo mucho dinero.'],
    ['Es el amigo que voy con.', 'Es el amigo con el que voy.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['word_order'] });
  });

  it.each(['Cayó la blanca nieve.', 'Mi hermano mejor se calla.', 'El médico jefe llegó.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('a set phrase has its own article, preposition and copula', () => {
  it.each([
    ['Trato a estudiar.', 'Trato de estudiar.', 'preposition'],
    ['No tengo nada dinero.', 'No tengo nada de dinero.', 'preposition'],
    ['Soy acuerdo contigo.', 'Estoy de acuerdo contigo.', 'ser_estar'],
    ['Los linces son en peligro.', 'Los linces están en peligro.', 'ser_estar'],
    ['Estoy parte de un coro.', 'Soy parte de un coro.', 'ser_estar'],
    ['Mi tía ha hecho mucho para mí.', 'Mi tía ha hecho mucho por mí.', 'por_para'],
    ['Vivo en el centro de ciudad.', 'Vivo en el centro de la ciudad.', 'article'],
    ['Tengo dos otros primos.', 'Tengo otros dos primos.', 'word_order'],
    ['Vivo cerca de playa.', 'Vivo cerca de la playa.', 'article'],
    ['Yo odio tomates.', 'Yo odio los tomates.', 'article'],
    ['Trabajo durante verano.', 'Trabajo durante el verano.', 'article'],
    ['Es famosa para sus playas.', 'Es famosa por sus playas.', 'por_para'],
    ['Somos de vacaciones.', 'Estamos de vacaciones.', 'ser_estar'],
    ['En futuro quiero viajar.', 'En el futuro quiero viajar.', 'article'],
    ['Estoy agradecida para tu ayuda.', 'Estoy agradecida por tu ayuda.', 'por_para'],
    ['Dormí durante de la película.', 'Dormí durante la película.', 'preposition'],
  ])('corrects %s', async (text, corrected, pattern) => {
    expect(await correctText(text)).toEqual({ corrected, patterns: [pattern] });
  });
});

describe('the position of an adjective that describes people', () => {
  it.each([
    ['Tiene verdes ojos.', 'Tiene ojos verdes.'],
    ['Salgo con mis amigas mejores.', 'Salgo con mis mejores amigas.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it.each(['Me miró con sus verdes ojos.', 'Deseo a mis amigos mejores tiempos.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a cause with no verb takes "por"', () => {
  it.each([['No salimos porque la lluvia.', 'No salimos por la lluvia.']])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['por_para'] });
  });

  it.each(['No salimos porque la lluvia seguía.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('"tan" grades adjectives, and "tanto" nouns', () => {
  it.each([
    ['Es tanto caro que no lo compro.', 'Es tan caro que no lo compro.'],
    ['No tengo tan suerte.', 'No tengo tanta suerte.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['comparison'] });
  });

  it.each(['Es tanto útil como bonito.', 'Está un tanto cansado.', 'Tiene tan buen humor.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});
