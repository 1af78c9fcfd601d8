import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../test/correctText';

describe('a correct sentence that resembles an error', () => {
  it.each([
    ['a subject after the predicate', '¡Qué alegría que esté sano el niño!'],
    ['a subject after the predicate', 'Es una vergüenza que esté tan sucio el río.'],
    ['a subject after the predicate', 'Avisó la vecina que está roto el ascensor.'],
    ['a noun that evaluates a clause', 'Es una vergüenza que esté tan sucio.'],
    ['a noun that evaluates a clause', 'Me da rabia que esté cerrado.'],
    ['"bajo" before a bare noun', 'La cámara está bajo garantía.'],
    ['"bajo" before a bare noun', 'Las obras siguen bajo control.'],
    ['the subject of the infinitive "ir"', 'Se ha vuelto a ir la luz.'],
    ['the subject of the infinitive "ir"', 'Aquí debe ir la firma.'],
    ['a pronoun that repeats a fronted object', 'Esa parte la invento.'],
    ['a pronoun that repeats a fronted object', 'La ropa vieja la regalo.'],
    ['a verb that is spelled like an adjective', 'Ese hombre oculta algo.'],
    ['a verb that is spelled like an adjective', 'El gobierno oculta información.'],
    ['a demonstrative before a participle', '¿Quién habrá dejado estas pisadas?'],
    ['a demonstrative before a participle', 'Mira bien estas pisadas.'],
    ['a request with no "que"', 'Le ruego me indique el plazo.'],
    ['a request with no "que"', 'Le agradezco me confirme la hora.'],
    ['a conjunction that opens a question', '¿Sin que nadie lo sepa?'],
    ['a conjunction that opens a question', '¿Para que lo sepan todos?'],
    ['a conjunction that opens a question', '¿Desde que llegaste?'],
    ['a predicate after an adverb of place', 'El lago es allí profundo.'],
    ['the word for the people of a known place', 'El equipo vigués ganó.'],
    ['the word for the people of a known place', 'Tengo dos amigas viguesas.'],
    ['a request in the conditional', 'Me gustaría agua sin gas.'],
    ['a request in the conditional', '¿Le gustaría té o café?'],
    ['a request in the conditional', 'Me gustaría buena música en la fiesta.'],
    ['some members of a kind', 'Odio cosas así.'],
    ['some members of a kind', 'Me gustan cosas muy distintas a las tuyas.'],
    ['some members of a kind', 'Me gusta música de todo tipo.'],
    ['a noun that grades a verb', 'Me gustan mogollón.'],
    ['a noun that grades a verb', 'Me duele horrores.'],
    ['a word that is mentioned', 'Mesa es femenino.'],
    ['a word that is mentioned', 'Creo que librería significa otra cosa.'],
    ['a word that is mentioned', 'Perro es un sustantivo.'],
    ['a name that is also a noun', 'Paloma es mi mejor amiga.'],
    ['a name that is also a noun', 'Coco es una película preciosa.'],
    ['a name that is also a noun', 'Navidad es mi época favorita.'],
    ['a noun with no article', 'Soy experta en cocina.'],
    ['a noun with no article', 'Se lavó cara y manos.'],
    ['a noun with no article', 'Es primera ministra del país.'],
    ['a noun with no article', 'Mi plato favorito es arroz con pollo.'],
    ['the name of a course', 'Medicina es una carrera muy larga.'],
    ['a shared determiner', 'Me gustan las manzanas, naranjas y peras.'],
    ['an article that stands for an earlier noun', 'Tengo varios problemas, pero el peor es que no tengo dinero.'],
    ['a comparative before a group', 'Soy más fanático del equipo que tú.'],
    ['a percentage', 'Es cien por cien algodón.'],
    ['a condition that only frames a remark', 'Si te soy sincera, no sabría qué hacer.'],
    ['a condition that only frames a remark', 'Si quieres, yo te llevaría.'],
    ['an indirect question in the future', 'Avísame si vendrás a cenar.'],
    ['an indirect question in the future', 'Desconozco si habrá clase mañana.'],
    ['estar before a duration or a distance', 'Estuve un ratito en el parque.'],
    ['estar before a duration or a distance', 'Estuve un curso en Francia.'],
    ['estar before a duration or a distance', 'Estoy una fila detrás de ti.'],
    ['estar before its subject', 'Estábamos una amiga mía y yo en casa.'],
    ['estar before its subject', 'Entre mis favoritos está el chocolate.'],
    ['estar before its subject', '¿Con quién está tu hermano?'],
    ['estar with behaviour', 'Estás muy responsable últimamente.'],
    ['the location of a recording', 'El concierto está en YouTube.'],
    ['an adverbial gerund', 'Andando es media hora.'],
    ['an adverbial gerund', 'Pensándolo bien es una buena idea.'],
    ['a cause that is supposed or hoped for', 'Me muero porque llegue el verano.'],
    ['a cause that is supposed or hoped for', 'Quizá sea porque tenga sueño.'],
    ['a repeated subjunctive', 'Creo que haga el tiempo que haga iremos.'],
    ['a person as the object of a verb that may be pronominal', 'La música acerca a la gente.'],
    ['a reason after a command', 'Espérame que voy contigo.'],
    ['a reason after a command', 'No me molestes que estoy estudiando.'],
    ['a second relative clause', 'Hay un libro que me encanta que trata de dragones.'],
    ['a second relative clause', 'Pide lo que quieras que yo invito.'],
    ['a result or a comparison after "que"', 'Tanto me gusta que lo he visto tres veces.'],
    ['a result or a comparison after "que"', 'Tengo un miedo que me muero.'],
    ['a result or a comparison after "que"', 'Es mejor que antes y cuesta menos.'],
    ['a known thing that is wished for', 'Me gustaría un plato que se llama fabada.'],
    ['a time phrase that dates another verb', 'Ayer creo que llovió.'],
    ['a time phrase that dates another verb', 'Ayer no sé qué me pasó.'],
    ['a time phrase that dates another verb', 'Mañana me dijeron que no hay clase.'],
    ['a time phrase that dates another verb', 'Mañana quedé con Ana.'],
    ['an infinitive as the topic', 'Yo cocinar no sé.'],
    ['a clause whose verb is left out', 'No es mi casa, pero la de mi tía sí.'],
    ['"mucho" between a verb and a place', 'Llueve mucho cerca de la costa.'],
    ['"nada" as a small amount', 'Llegó hace nada.'],
    ['"nada" as a small amount', 'Queda nada para el verano.'],
    ['"también" after a pronoun', 'No te vayas tú también.'],
    ['a subject after its verb', 'Como suele decir mi abuela, todo pasa.'],
    ['a subject after its verb', 'Acaba de llamar tu padre.'],
    ['a subject after its verb', 'Está llamando tu madre.'],
    ['a subject after its verb', 'Tenemos que ayudar todos.'],
    ['a subject after its verb', 'Debemos cuidar todos el planeta.'],
    ['a subject after its verb', 'Es la música que escuchamos los adolescentes.'],
    ['a subject after its verb', 'Asistió la prensa.'],
    ['a subject after its verb', 'Lo paga todo la empresa.'],
    ['a subject after its verb', '¿Cuánto tarda hacer una paella?'],
    ['a person who is not specific', 'Busco la persona adecuada.'],
    ['an object before or after a recipient', 'Le enseñé mi bebé a la vecina.'],
    ['an object before or after a recipient', 'Busco para mi perro un collar.'],
    ['a vocative with no comma', 'Mi niño cuídate mucho.'],
    ['a preterite of ser that resembles ir', 'Fuimos el mejor colegio del país.'],
    ['a preterite of ser that resembles ir', 'El castigo fue por hablar en clase.'],
    ['"por" or "para" in its other sense', 'Estoy aquí para unos días.'],
    ['"por" or "para" in its other sense', 'No tengo tiempo por trabajar tanto.'],
    ['"por" or "para" in its other sense', 'Para desgracia mía, perdí.'],
    ['"por" or "para" in its other sense', 'Mucho amor para todos.'],
    ['"por" or "para" in its other sense', 'Ganó una medalla para su país.'],
    ['"por" or "para" in its other sense', 'No hace falta ser famoso para ser feliz.'],
    ['"por" or "para" in its other sense', 'Se necesita pasión para triunfar.'],
    ['"por" or "para" in its other sense', 'No me pagan para esto.'],
    ['"por" or "para" in its other sense', 'Hicimos los preparativos por la mañana.'],
    ['"por" or "para" in its other sense', 'Estoy listo por el momento.'],
    ['an adverbial after a verb that selects a preposition', 'Insistió de manera educada.'],
    ['an adverbial after a verb that selects a preposition', 'Depende en mayor medida del clima.'],
    ['an adverbial after a verb that selects a preposition', 'Vivo a una calle de aquí.'],
    ['an adverbial after a verb that selects a preposition', 'Íbamos en la autopista.'],
    ['"mejor" as an adverb', 'Me llevo con mi padre mejor.'],
    ['the words of a set phrase in another construction', '¿Cómo se juega el ajedrez?'],
    ['the words of a set phrase in another construction', 'Es una oportunidad poder estudiar fuera.'],
    ['the words of a set phrase in another construction', 'Tiene todo que ver con eso.'],
    ['the words of a set phrase in another construction', 'Eso hizo mi decisión más fácil.'],
    ['the words of a set phrase in another construction', 'Es para niños desde tres años.'],
    ['the words of a set phrase in another construction', 'Se convirtió a una nueva religión.'],
    ['the words of a set phrase in another construction', 'No conoció el éxito en vida.'],
    ['the words of a set phrase in another construction', 'Dedico tiempo suficiente a estudiar.'],
    ['the words of a set phrase in another construction', 'Construyeron cercas de madera.'],
    ['the words of a set phrase in another construction', 'Añade medio sobre de levadura.'],
    ['the words of a set phrase in another construction', 'Tenemos diversión asegurada.'],
    ['a participle before its own noun', 'Llegamos al hotel pasada la medianoche.'],
    ['a participle before its own noun', 'Vino toda la familia incluidos los abuelos.'],
    ['an adjective that describes the subject or the verb', 'Salieron del examen pálidos.'],
    ['an adjective that describes the subject or the verb', 'Me miró a los ojos muy seria.'],
    ['an adjective that describes the subject or the verb', 'Explica las cosas fenomenal.'],
    ['the fronted object of an infinitive', 'A mis padres me gustaría regalarles un viaje.'],
    ['the fronted object of an infinitive', 'A ti me gustaría verte pronto.'],
    ['a favourite whose noun is left out', 'El español es mi favorita.'],
    ['a favourite whose noun is left out', 'De todos los platos, la paella es mi favorito.'],
    ['a connector before a noun', 'Por eso gente como tú me cae bien.'],
    ['a connector before a noun', 'Esto es gracias a ti.'],
    ['a relative with no antecedent', 'Tengo fe en los que luchan.'],
    ['a relative that is the object of an infinitive', 'Los amigos que va a invitar son pocos.'],
    ['a relative that is the object of an infinitive', 'Hay personas que da gusto escuchar.'],
    ['a topic before an impersonal verb', 'Yo hace dos años vivía en Lima.'],
    ['a topic before an impersonal verb', 'Mis abuelos hace mucho que murieron.'],
    ['a topic before an impersonal verb', 'Mis padres parece que están contentos.'],
    ['a topic before an impersonal verb', 'Las llaves puede que estén en casa.'],
    ['a topic before an impersonal verb', 'Yo es la primera vez que vengo.'],
    ['a topic before an impersonal verb', 'Yo es que no lo entiendo.'],
  ])('accepts %s: %s', async (_, text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an error whose nearest fix is wrong', () => {
  it.each([
    ['Quiero viajar el mundo.', 'Quiero viajar por el mundo.'],
    ['Soy llamo Ana.', 'Me llamo Ana.'],
    ['Ayer yo comiendo pizza.', 'Ayer yo estaba comiendo pizza.'],
    ['Ayer voy a ir al cine.', 'Ayer iba a ir al cine.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it('makes no progressive of a state', async () => {
    expect(await findMatches('Estoy tener quince años.')).toEqual([]);
  });
});

describe('an error with two plausible fixes', () => {
  it.each([
    ['Llamo Pedro.', ['Me llamo', 'Llamo a']],
    ['Aprendo por leyendo.', ['por leer', 'leyendo']],
    ['El año pasado tengo quince años.', ['tuve', 'tenía']],
  ])('offers both in %s', async (text, replacements) => {
    expect(await findMatches(text)).toMatchObject([{ replacements }]);
  });
});

describe('two errors in one phrase', () => {
  it.each([
    ['Vivo en el cuidad.', 'Vivo en la ciudad.'],
    ['El eran muy alto.', 'Él era muy alto.'],
    ['No tengo ningún hermanas.', 'No tengo ninguna hermana.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it('reports a missing word apart from the error next to it', async () => {
    expect(await findMatches('Visito mi abuelos.')).toMatchObject([
      { replacements: ['Visito a'], pattern: 'personal_a' },
      { replacements: ['mis'], pattern: 'agreement.number' },
    ]);
  });

  it('offers either copula for "es muy bien"', async () => {
    expect(await findMatches('La sopa es muy bien.')).toMatchObject([
      { replacements: ['es muy buena', 'está muy bien'] },
    ]);
  });
});
