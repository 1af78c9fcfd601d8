import { createWordSet } from '../text/wordLists';

export const WEEKDAYS = createWordSet('lunes martes miércoles jueves viernes sábado domingo sábados domingos');

export const MONTHS = createWordSet(
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
);

/** Nouns that form an adverbial with no preposition (esta noche, los lunes), and so may not be subject or object. */
export const TIME_NOUNS: ReadonlySet<string> = new Set([
  ...WEEKDAYS,
  ...MONTHS,
  ...createWordSet(`
    año día mes semana noche mañana tarde madrugada mediodía hora minuto segundo momento instante rato tiempo vez fin
    verano otoño invierno primavera semestre trimestre siglo década época temporada navidad`),
]);

/** Singular nouns that may pass on the number and gender of their complement (la mayoría de las casas son caras). */
export const PARTITIVE_NOUNS = createWordSet(`
  mayoría minoría mitad parte resto grupo montón par cantidad número multitud serie conjunto tercio cuarto porcentaje
  docena decena centenar millón tipo clase variedad infinidad puñado totalidad especie total poco poquito`);

/** Verbs whose subject is the thing that causes the feeling. */
export const GUSTAR_VERBS = createWordSet('gustar encantar fascinar interesar importar molestar doler apetecer');

/** The verbs that are most often followed by an adjective. */
export const LINKING_VERBS = createWordSet('ser estar sentir quedar parecer');

export const MODAL_VERBS = createWordSet(
  'poder querer deber necesitar preferir soler desear intentar decidir lograr planear',
);

/** After these, "a" can only mark the direct object. */
export const PERSON_OBJECT_VERBS = createWordSet(
  `ver visitar conocer amar querer ayudar llamar extrañar admirar abrazar besar saludar escuchar odiar apoyar respetar
  mirar recordar invitar buscar encontrar esperar cuidar acompañar`,
);

export const LANGUAGES = createWordSet(
  `español inglés irlandés portugués francés alemán italiano polaco chino japonés coreano ruso árabe mandarín vietnamita
  cantonés`,
);

export const COLORS = createWordSet(
  'rojo azul verde amarillo blanco negro gris marrón morado rosado anaranjado castaño rubio moreno dorado café',
);

/** Places that take an article after a and en, unlike casa and clase. */
export const PLACE_NOUNS = createWordSet(`
  playa escuela universidad biblioteca iglesia tienda parque cine gimnasio piscina oficina colegio supermercado museo
  aeropuerto hospital océano ciudad mundo futuro montañas`);

/** After en these form an adverbial that names no place: en realidad, en el fondo. */
export const ADVERBIAL_NOUNS = createWordSet(
  'realidad general parte verdad efecto serio cambio extremo total actualidad fondo ocasiones teoría principio',
);

/** The verbs of GUSTAR_VERBS that have no everyday transitive use. */
export const LIKING_VERBS = createWordSet('gustar encantar');

export const NATIONALITIES = createWordSet(
  'mexicano americano latino hispano europeo brasileño colombiano argentino estadounidense asiático británico escocés',
);

/** Words after which a subjunctive may be right. */
export const SUBJUNCTIVE_LICENSORS = createWordSet(`
  que qué cuando aunque ojalá quizá quizás donde como mientras quien quienes vez cuanto según acaso porque apenas
  posiblemente probablemente seguramente`);

/** Nouns that are seldom meant in the plural. */
export const MASS_NOUNS = createWordSet(
  'gente ropa comida dinero tiempo agua música tarea información amor energía familia',
);

/** These have no impersonal use, unlike the adjective in "es divertido". */
export const PERSONAL_ADJECTIVES = createWordSet(`
  contento enfermo enojado enfadado emocionado preocupado enamorado casado soltero orgulloso nervioso simpático
  antipático tímido guapo cariñoso trabajador perezoso talentoso`);

/** Their grammatical gender says nothing about the person. */
export const EPICENE_NOUNS = createWordSet(
  'persona víctima pareja celebridad criatura personaje individuo genio ángel ídolo héroe bebé miembro modelo',
);

/** Groups and animals, which act and like things as people do. */
export const SENTIENT_NOUNS = createWordSet('familia gente mayoría perro perrito gato gatito mascota animal');

/** Participles that name a quality of a thing, and never the state of a person. */
export const QUALITY_PARTICIPLES = createWordSet(`
  complicado divertido pasado apropiado adecuado variado preferido avanzado privado pesado rizado morado rosado dorado
  frito poblado contaminado limitado desconocido soleado salado detallado ondulado asado`);
