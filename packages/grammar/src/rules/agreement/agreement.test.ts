import { describe, expect, it } from 'vitest';
import { correctText, findMatches } from '../../../test/correctText';

describe('a modifier takes the gender of its noun', () => {
  it.each([
    ['La problema no tiene solución.', 'El problema no tiene solución.'],
    ['Vivo en un ciudad pequeña.', 'Vivo en una ciudad pequeña.'],
    ['Llevo una bufanda rojo.', 'Llevo una bufanda roja.'],
    ['Bailé todo la noche.', 'Bailé toda la noche.'],
    ['Estudio literatura francés.', 'Estudio literatura francesa.'],
    ['Voy al farmacia.', 'Voy a la farmacia.'],
    ['La mano derecho me duele.', 'La mano derecha me duele.'],
    ['La agua del pozo está fría.', 'El agua del pozo está fría.'],
    ['Este aula tiene pizarra.', 'Esta aula tiene pizarra.'],
    ['Es un muy buena idea.', 'Es una muy buena idea.'],
    ['No entiendo esto ejercicio.', 'No entiendo este ejercicio.'],
    ['Es uno de las calles principales.', 'Es una de las calles principales.'],
    ['Este es mi bicicleta.', 'Esta es mi bicicleta.'],
    ['Mi tía es un pianista.', 'Mi tía es una pianista.'],
    ['Ella mismo lo pintó.', 'Ella misma lo pintó.'],
    ['Busco la caja en el que guardé las fotos.', 'Busco la caja en la que guardé las fotos.'],
    ['Leí el primera parte.', 'Leí la primera parte.'],
    ['Tardaré uno o dos semanas.', 'Tardaré una o dos semanas.'],
    ['Prefiero los otras.', 'Prefiero las otras.'],
    ['Es una receta realmente sencillo.', 'Es una receta realmente sencilla.'],
    ['Tengo una cocina grande, luminoso y moderna.', 'Tengo una cocina grande, luminosa y moderna.'],
    ['Venden alfombras hecho a mano.', 'Venden alfombras hechas a mano.'],
    ['Vi una serie llamado Velvet.', 'Vi una serie llamada Velvet.'],
    ['Es el patio de mi escuela primario.', 'Es el patio de mi escuela primaria.'],
    ['Estudio los artes visuales.', 'Estudio las artes visuales.'],
    ['Perdí un gran parte de mi sueldo.', 'Perdí una gran parte de mi sueldo.'],
    ['Busco algo barata.', 'Busco algo barato.'],
    ['Otro de mis primas vive en Quito.', 'Otra de mis primas vive en Quito.'],
    ['Mucho de la gente va en metro.', 'Mucha de la gente va en metro.'],
    ['Leí veintiún páginas.', 'Leí veintiuna páginas.'],
    ['Eso técnica no funciona.', 'Esa técnica no funciona.'],
    ['Es una novela larga y bien escrito.', 'Es una novela larga y bien escrita.'],
    ['Lo libro es nuevo.', 'El libro es nuevo.'],
    ['La razón por el cual llamo es esta.', 'La razón por la cual llamo es esta.'],
    ['Los amigos con las que salgo son de Cork.', 'Los amigos con los que salgo son de Cork.'],
    ['Dejé la luz encendido.', 'Dejé la luz encendida.'],
    ['Voy a la gimnasio.', 'Voy al gimnasio.'],
    ['Como muchas vegetales.', 'Como muchos vegetales.'],
    ['Lo leí en el periódica.', 'Lo leí en el periódico.'],
    ['Lleva un abrigo con una capucha negro.', 'Lleva un abrigo con una capucha negra.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['agreement.gender'] });
  });

  it.each([
    'El agua fría me despierta.',
    'Las águilas negras vuelan alto.',
    'Compré una mesa de pino preciosa.',
    'Pedro salió de la reunión cansado.',
    'Llevan pantalones azul marino.',
    'Los compro en el mercado.',
    'Tengo treinta y un libros.',
    'El urgente tarda dos días.',
    'Dime cuánto dura el viaje.',
    '¿Habla tu abuela francés?',
    'Aprendí en la escuela italiano.',
    'Terminé todo la semana pasada.',
    'Soy toda oídos.',
    'Los incas construyeron caminos.',
    'Una vez terminado el curso, viajaré.',
    'Mi hermano es una persona tranquila.',
    'Leí el parte médico.',
    'Tardaré uno o dos días.',
    'Volvió de la oficina hecho polvo.',
    'Es un profesor de historia inglés.',
    'Escuché el parte del tiempo.',
    'Llegó algo cansada.',
    'Hay un regalo de Luis y otro de mis primas.',
    'Habla mucho de la gente del pueblo.',
    'Cuesta veintiún mil libras.',
    'Hay un parque cerca de mi casa llamado El Retiro.',
    'Leí un libro la semana pasada escrito por Borges.',
    'Estudio dos lenguas difíciles, ruso y chino.',
    'Compré un set de tazas nuevo.',
    'Lo pago cueste lo que cueste.',
    'A la izquierda papá colgó un cuadro.',
    'Cambié el coche por la que está en la puerta.',
    'Dejé la oficina cansado.',
    'Mañana le dan el alta.',
    'Prefiero la azul.',
    'Hacen falta enfermeros en el barrio.',
    'Les deseo a todos unas buenas vacaciones.',
    'Trae ropa vieja y calzado cómodo.',
    'Me gustan todas las clases menos química.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a noun and its modifiers share their number', () => {
  it.each([
    ['Compré tres melón.', 'Compré tres melones.'],
    ['Mi primos viven lejos.', 'Mis primos viven lejos.'],
    ['Tiene los ojos verde.', 'Tiene los ojos verdes.'],
    ['Corro todos los día.', 'Corro todos los días.'],
    ['Cada semanas leo un libro.', 'Cada semana leo un libro.'],
    ['Cerré los libro.', 'Cerré los libros.'],
    ['Le escribí a mis abuelos.', 'Les escribí a mis abuelos.'],
    ['Descanso los fines de semanas.', 'Descanso los fines de semana.'],
    ['Había un montón de turista.', 'Había un montón de turistas.'],
    ['Son temas sobre los cual leo.', 'Son temas sobre los cuales leo.'],
    ['Tengo sietes primos.', 'Tengo siete primos.'],
    ['Los trabajo de verano son duros.', 'Los trabajos de verano son duros.'],
    ['Quiero darle un regalo a mis abuelos.', 'Quiero darles un regalo a mis abuelos.'],
    ['Salgo a la ocho y media.', 'Salgo a las ocho y media.'],
    ['Es una de las playas más famosa.', 'Es una de las playas más famosas.'],
    ['Visitamos lugares diferente.', 'Visitamos lugares diferentes.'],
    ['Quiero pasar tiempo en países tropical.', 'Quiero pasar tiempo en países tropicales.'],
    ['Son detalles no importante.', 'Son detalles no importantes.'],
    ['Tengo mucho libro.', 'Tengo muchos libros.'],
    ['Uno de mi amigo vive aquí.', 'Uno de mis amigos vive aquí.'],
    ['Es una de las ciudad más grandes.', 'Es una de las ciudades más grandes.'],
    ['Es uno de sus más famoso cuadro.', 'Es uno de sus más famosos cuadros.'],
    ['Son mis días más tranquilo.', 'Son mis días más tranquilos.'],
    ['Mi deporte favorito es el tenis y el golf.', 'Mis deportes favoritos son el tenis y el golf.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['agreement.number'] });
  });

  it.each([
    'Soy dos años mayor que tú.',
    'Estudia las lenguas inglesa y francesa.',
    'Nací el 3 de mayo.',
    'Los demás son míos.',
    'Tiene un perro y una gata negros.',
    'Había un montón de gente.',
    'Saqué dos sietes y un nueve.',
    'Los saco de la caja.',
    'Le contó su visita a los abuelos.',
    'Son mis medio hermanos.',
    'Le contó a la joven historias antiguas.',
    'Tengo de nuevo problemas.',
    'Los apoyo hagan lo que hagan.',
    'Salgo a la una y media.',
    'Hacemos las cosas diferente.',
    'Es mucho coche para ti.',
    'Tengo dos fotos, una de mi madre.',
    'Mi animal favorito es grande y peludo.',
    'Mi deporte favorito es el tenis y el tuyo el golf.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a predicate takes the gender of its subject', () => {
  it.each([
    ['La sopa está muy salado.', 'La sopa está muy salada.'],
    ['María es simpático.', 'María es simpática.'],
    ['El precio de las casas es alta.', 'El precio de las casas es alto.'],
    ['Soy alta y moreno.', 'Soy alta y morena.'],
    ['Mi hermana es enfermero.', 'Mi hermana es enfermera.'],
    ['La película ha sido largo.', 'La película ha sido larga.'],
    ['Esta canción es mi favorito.', 'Esta canción es mi favorita.'],
    ['La fruta que compré ayer está maduro.', 'La fruta que compré ayer está madura.'],
    ['Es muy bonito tu casa.', 'Es muy bonita tu casa.'],
    ['Mis tías viven juntos.', 'Mis tías viven juntas.'],
    ['Soy enfermera. Hoy estoy cansado.', 'Soy enfermera. Hoy estoy cansada.'],
    ['Ella trata de ser simpático.', 'Ella trata de ser simpática.'],
    ['Él no es ni alta ni baja.', 'Él no es ni alto ni bajo.'],
    ['Mi madre llegó muy cansado.', 'Mi madre llegó muy cansada.'],
    ['Mi abuela vive solo.', 'Mi abuela vive sola.'],
    ['Ella habla de sí mismo.', 'Ella habla de sí misma.'],
    ['Es muy peligrosa conducir de noche.', 'Es muy peligroso conducir de noche.'],
    ['La mayoría de las calles son estrechos.', 'La mayoría de las calles son estrechas.'],
    ['Mi prima, que vive en Quito, es muy alto.', 'Mi prima, que vive en Quito, es muy alta.'],
    ['Mi vecina, Lucía, está enfermo.', 'Mi vecina, Lucía, está enferma.'],
    ['Vivo con una chica que es colombiano.', 'Vivo con una chica que es colombiana.'],
    ['La versión de 1990 es más largo.', 'La versión de 1990 es más larga.'],
    ['Vivo en el centro y las casas son caros.', 'Vivo en el centro y las casas son caras.'],
    ['Ella es pianista y escritor.', 'Ella es pianista y escritora.'],
    ['Mi madre trabaja como profesor.', 'Mi madre trabaja como profesora.'],
    ['Ella quiere convertirse en abogado.', 'Ella quiere convertirse en abogada.'],
    ['Mi hermana es el más alto.', 'Mi hermana es la más alta.'],
    ['Soy una mujer tranquila. Hoy estoy nervioso.', 'Soy una mujer tranquila. Hoy estoy nerviosa.'],
    ['El pueblo donde viven mis abuelos es muy tranquila.', 'El pueblo donde viven mis abuelos es muy tranquilo.'],
    ['La chica con la que hablé estaba enfadado.', 'La chica con la que hablé estaba enfadada.'],
    ['Vivo en una ciudad que está lleno de turistas.', 'Vivo en una ciudad que está llena de turistas.'],
    ['La tienda sigue cerrado.', 'La tienda sigue cerrada.'],
    ['Mi hermana es la más alto de la clase.', 'Mi hermana es la más alta de la clase.'],
    ['Esta playa es el más bonita.', 'Esta playa es la más bonita.'],
    ['¡Qué bonito es tu casa!', '¡Qué bonita es tu casa!'],
    ['Mi abuela trabaja mucho y está muy contento.', 'Mi abuela trabaja mucho y está muy contenta.'],
    ['Son necesario más viviendas.', 'Son necesarias más viviendas.'],
    ['Llueve mucho y por eso la calle está mojado.', 'Llueve mucho y por eso la calle está mojada.'],
    ['Las dos son alto.', 'Las dos son altas.'],
    ['La de mi hermano es nuevo.', 'La de mi hermano es nueva.'],
    ['A mi hermana le gusta estar solo.', 'A mi hermana le gusta estar sola.'],
    ['Ella tiene el pelo largo y es alto.', 'Ella tiene el pelo largo y es alta.'],
    ['Mi amiga se llama Ana y es mexicano.', 'Mi amiga se llama Ana y es mexicana.'],
    ['Como mi casa es pequeño, cenamos fuera.', 'Como mi casa es pequeña, cenamos fuera.'],
    ['La novia está vestido de blanco.', 'La novia está vestida de blanco.'],
    ['Mi madre trabaja mucho y siempre está cansado.', 'Mi madre trabaja mucho y siempre está cansada.'],
    ['Esta novela me gusta porque es muy corto.', 'Esta novela me gusta porque es muy corta.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['agreement.gender'] });
  });

  it.each([
    'Estoy cansado.',
    'Estoy cansada.',
    'Comer fruta es sano.',
    'Su hija es médico.',
    'Ana está medio dormida.',
    'Es una tarea que es necesario terminar.',
    'Mis tías guardan los libros juntos.',
    'Estoy cansada. Luis dijo: estoy listo.',
    'La jefa está ahora mismo en una reunión.',
    'Ella trabaja solo los lunes.',
    'Ella le enseñó a confiar en sí mismo.',
    'Ella lo sintió nervioso.',
    'Es buena para cantar.',
    'La mayoría de las víctimas son niños.',
    'Esa noche fue detenido.',
    'Aquella tarde fue muy simpático conmigo.',
    'Comenté con una amiga que estaba enfermo.',
    'Ella es el mejor piloto del equipo.',
    'Mi hija come como un niño.',
    'Ella es abogada, hijo.',
    'Mi asignatura favorita es matemáticas.',
    'Soy una persona tranquila. Hoy estoy nervioso.',
    'Ella es el menor de mis problemas.',
    'Mi asignatura favorita es inglés.',
    'La merienda es helado.',
    'La educación es derecho de todos.',
    'Ella es puro nervio.',
    'Esa es un encanto.',
    'Estos son mi familia.',
    'La carretera sigue recto.',
    'Vamos a la mesa que está listo.',
    '¡Qué bonito está esta mañana!',
    'Lo que dijo ayer mi madre es cierto.',
    'Es una noticia que es cierto que sorprende.',
    'Ellas se pusieron protector solar.',
    'Ella tiene un hermano y es alto.',
    'Como mi madre soy alto, pero no rubio.',
    'Mi hermana llegó y está contento mi padre.',
    'Mi madre habló con el médico y está tranquilo.',
    'Mi especialización es inglés.',
    'El único testigo era una turista.',
    'El culpable es una niña.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a predicate takes the number of its subject', () => {
  it.each([
    ['Estamos muy contento.', 'Estamos muy contentos.'],
    ['Mis vecinos son amable.', 'Mis vecinos son amables.'],
    ['Ellos son estudiante.', 'Ellos son estudiantes.'],
    ['Los niños volvieron contento.', 'Los niños volvieron contentos.'],
    ['La música nos hace feliz.', 'La música nos hace felices.'],
    ['Mis amigos me hacen sentir felices.', 'Mis amigos me hacen sentir feliz.'],
    ['Nos gusta estar ocupado.', 'Nos gusta estar ocupados.'],
    ['¿Cuál son tus planes?', '¿Cuáles son tus planes?'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['agreement.number'] });
  });

  it.each([
    'Ellos fueron rápido a casa.',
    'Al principio eran solo…',
    'Somos solo...',
    'Los dos están mejor.',
    'Son padre e hijo.',
    'Nos hace feliz la vida.',
    'Nos hace sentir mejor.',
    '¿De quién son estas llaves?',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('an object pronoun takes the gender of its referent', () => {
  it.each([
    ['La tarea lo hice ayer.', 'La tarea la hice ayer.'],
    ['A mis abuelas los visito los domingos.', 'A mis abuelas las visito los domingos.'],
    ['Tengo una bicicleta y lo uso mucho.', 'Tengo una bicicleta y la uso mucho.'],
    ['Mi madre es genial y lo quiero mucho.', 'Mi madre es genial y la quiero mucho.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['agreement.gender'] });
  });

  it.each([
    'La verdad lo pasé bien.',
    'La lluvia lo estropeó.',
    'Tengo una lesión, pero lo llevo bien.',
    'Mi perro se aburría. Compré una correa y lo llevé al parque.',
    'Estas vacaciones lo pasé genial.',
    'Tengo la llave y lo abro yo.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a verb agrees with its subject', () => {
  it.each([
    ['Los niños come pan.', 'Los niños comen pan.'],
    ['Tú tiene razón.', 'Tú tienes razón.'],
    ['Mi hermana y yo vive en Cork.', 'Mi hermana y yo vivimos en Cork.'],
    ['La gente hablan mucho.', 'La gente habla mucho.'],
    ['Yo querer un té.', 'Yo quiero un té.'],
    ['Los días es largos.', 'Los días son largos.'],
    ['Juan tienen un loro.', 'Juan tiene un loro.'],
    ['Tengo amigos que vive en Lima.', 'Tengo amigos que viven en Lima.'],
    ['Es las cuatro y media.', 'Son las cuatro y media.'],
    ['Mi familia son de Irlanda.', 'Mi familia es de Irlanda.'],
    ['Mis tíos, Juan y Ana, vive en Cork.', 'Mis tíos, Juan y Ana, viven en Cork.'],
    ['Tengo vecinos que habla ruso.', 'Tengo vecinos que hablan ruso.'],
    ['Mi gato tengo hambre.', 'Mi gato tiene hambre.'],
    ['Cuando yo tener tiempo, voy a viajar.', 'Cuando yo tenga tiempo, voy a viajar.'],
    ['¿Dónde está mis llaves?', '¿Dónde están mis llaves?'],
    ['¿Cuánto cuesta los zapatos?', '¿Cuánto cuestan los zapatos?'],
    ['Ayer llegó mis padres.', 'Ayer llegaron mis padres.'],
    ['Me falta dos libros.', 'Me faltan dos libros.'],
    ['Existe muchos problemas.', 'Existen muchos problemas.'],
    ['Mi plan cambié de repente.', 'Mi plan cambió de repente.'],
    ['Mi postre favorito es los churros.', 'Mi postre favorito son los churros.'],
    ['Hay muchas personas que vive aquí.', 'Hay muchas personas que viven aquí.'],
    ['Ninguno de los alumnos vinieron.', 'Ninguno de los alumnos vino.'],
    ['Tengo amigos que trabajar en Lima.', 'Tengo amigos que trabajan en Lima.'],
    ['El arroz y la carne es buenos.', 'El arroz y la carne son buenos.'],
    ['Me parece bonitas las fotos.', 'Me parecen bonitas las fotos.'],
    ['¿Dónde vive tú?', '¿Dónde vives tú?'],
    ['El número de coches han bajado.', 'El número de coches ha bajado.'],
    ['Cuando era joven, mi primo y yo pescaba.', 'Cuando era joven, mi primo y yo pescábamos.'],
    ['¿Tú quiere café?', '¿Tú quieres café?'],
    ['Se me olvidó los libros.', 'Se me olvidaron los libros.'],
    ['Aquí vive muchos estudiantes.', 'Aquí viven muchos estudiantes.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['agreement.subject_verb'] });
  });

  it.each([
    'Los lunes trabajo en casa.',
    'Las llaves las tiene Ana.',
    'Mi pasión son los libros.',
    'Los alumnos queremos más tiempo.',
    'La mayoría de los vecinos están fuera.',
    'Diez euros es mucho.',
    'Yo que tú no iría.',
    'Es alguien a quien admiro.',
    'El tren entre Lugo y Vigo tarda dos horas.',
    'La diferencia entre tú y yo es pequeña.',
    'Dicen los médicos que tiene fiebre.',
    'Los puntos clave de la ley son tres.',
    'Desde hace años Juan y su mujer viven aquí.',
    'Mi hermano creo que está en casa.',
    '¿Dónde está los lunes?',
    'Llegó dos horas tarde.',
    'Cuando llegó mis padres dormían.',
    'La misma opinión tienen mis padres.',
    'El primer partido marqué dos goles.',
    'La última clase llegué tarde.',
    'Mi amor tienes razón.',
    'Hay libros que lee mucha gente.',
    'Los kilómetros que camina son muchos.',
    'El trabajo y la familia es lo primero.',
    '¿Qué significa nosotros?',
    'Tú calla y come.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('gustar agrees with its theme, and its experiencer is an indirect object', () => {
  it.each([
    ['Me gusta los trenes.', 'Me gustan los trenes.'],
    ['Nos encantan cocinar.', 'Nos encanta cocinar.'],
    ['Me duele las rodillas.', 'Me duelen las rodillas.'],
    ['Yo gusto el queso.', 'A mí me gusta el queso.'],
    ['Gusto de nadar.', 'Me gusta nadar.'],
    ['Yo me gusta el cine.', 'A mí me gusta el cine.'],
    ['Mi padre le gusta pescar.', 'A mi padre le gusta pescar.'],
    ['A mis tíos le gusta viajar.', 'A mis tíos les gusta viajar.'],
    ['Mi gato le gusta dormir.', 'A mi gato le gusta dormir.'],
    ['Mis padres le gusta viajar.', 'A mis padres les gusta viajar.'],
    ['A la gente les gusta el sol.', 'A la gente le gusta el sol.'],
    ['Mi hermano le gusta el rugby.', 'A mi hermano le gusta el rugby.'],
    ['A todo el mundo les gusta el sol.', 'A todo el mundo le gusta el sol.'],
    ['A mi madre gusta cocinar.', 'A mi madre le gusta cocinar.'],
    ['Tengo dos amigas que le gusta leer.', 'Tengo dos amigas a las que les gusta leer.'],
    ['Me los gustan.', 'Me gustan.'],
    ['Me gusta a la playa.', 'Me gusta la playa.'],
    ['Mis amigos y yo nos gusta bailar.', 'A mis amigos y a mí nos gusta bailar.'],
    ['El profesor y él les gusta bailar.', 'Al profesor y a él les gusta bailar.'],
  ])('corrects %s', async (text, expected) => {
    expect(await correctText(text)).toEqual({ corrected: expected, patterns: ['gustar'] });
  });

  it.each([
    'Me gustas tú.',
    'Me gustan el té y el café.',
    'Me duele todos los días.',
    'Ella me gusta mucho.',
    'Le gusto a tu prima.',
    'Mi gato le gusta a todo el mundo.',
    'A los irlandeses nos gusta el té.',
    'Me gusta los sábados ir al cine.',
    'Me duelen muchísimo las piernas.',
    'Es un chico que le gusta mucho a Ana.',
    'Me gusta a la plancha.',
    'Tú y yo nos gustamos.',
  ])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});

describe('a subject after an opening "y" or a comma', () => {
  it.each([
    ['Y mis primos vive aquí.', 'Y mis primos viven aquí.'],
    ['Cuando llueve, mi tío y yo juegan.', 'Cuando llueve, mi tío y yo jugamos.'],
    ['Y la sopa está frío.', 'Y la sopa está fría.'],
    ['Aquella tarde, yo quiso salir.', 'Aquella tarde, yo quise salir.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it.each(['Ana, Luis, yo fuimos al cine.', 'Y la cena la hago yo.', 'Y muchas cosas dijo.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('a pronoun takes the number of its referent', () => {
  it.each([
    ['Las amigas con quien vivo son de Lima.', 'Las amigas con quienes vivo son de Lima.'],
    ['Llamé a mis tíos, quien viven lejos.', 'Llamé a mis tíos, quienes viven lejos.'],
    ['A nadie les gusta esperar.', 'A nadie le gusta esperar.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it.each(['Deja a los niños con quien quieras.', 'Vino uno de mis tíos, quien vive lejos.'])(
    'accepts %s',
    async (text) => {
      expect(await findMatches(text)).toEqual([]);
    },
  );
});

describe('a modifier of a noun with no determiner', () => {
  it.each([
    ['Compro verduras y frutas frescos.', 'Compro verduras y frutas frescas.'],
    ['Es un libro de segunda curso.', 'Es un libro de segundo curso.'],
  ])('corrects %s', async (text, expected) => {
    expect((await correctText(text)).corrected).toBe(expected);
  });

  it.each(['Compro tomates y frutas frescos.', 'Quiero de segundo carne.'])('accepts %s', async (text) => {
    expect(await findMatches(text)).toEqual([]);
  });
});
