const NO_COMPLEMENT =
  '(?! (in|at|with|near|on|there|here|abroad|alone|en|con|cerca|lejos|alli|aqui|fuera|sol[oa]|em|n[oa]|numa?|com|perto|longe|la|fora|sozinh[oa])( |$))';
const NO_HYPERBOLE =
  '(?! (of|laughing|studying|working|de|a estudiar|a trabajar|estudiando|trabajando|estudando|trabalhando)( |$))';
const ENGLISH_INTENT = '(want to|wanna|going to|gonna|need to|urge to|tried to|like to|used to|still|sometimes( i)?)';
const SPANISH_INTENT =
  '(quiero|quisiera|voy a|ganas de|necesito|pienso en|pensado en|intente|intentado|vuelto a|volvi a|empece a|empezado a)';
const PORTUGUESE_INTENT =
  '(quero|queria|vou|vontade de|preciso|penso em|pensei em|pensando em|tentei|voltei a|comecei a)';
const NOT_NEGATED = '(?<!(^| )(dont|not|never|no|nao) )';

export const SELF_HARM_PHRASES = [
  // English
  `(kill|killing|hang|hanging|unalive|drown|poison) myself${NO_HYPERBOLE}`,
  `${NOT_NEGATED}${ENGLISH_INTENT} ((hurt|cut|burn|starve) myself|kms|overdose|commit suicide|jump (off|in front of) (a|the) (bridge|building|roof|train))`,
  '(harm|harmed|harming|cutting|starving) myself|(keep|been|started|stop|about|of|like) (hurting|burning) myself',
  '(hurt|cut|burn|burnt|burned|hit) myself ~ (on purpose|deliberately|to feel|to cope|when i (feel|am sad))',
  'cutting my (arms?|wrists?|legs|thighs)|(cut|slit) my wrists?',
  '(i|im|ive|my) ~ (suicidal|self ?harm(ed|ing)|suicide note)|i (still )?self ?harm|(think|thinking|thought) (about|of) (suicide|self ?harm)',
  '(end|ending) (my (own )?life|it all)|(take|taking) my (own )?life|i (took an overdose|overdosed|attempted suicide)',
  `i (just |really )?(want to|wanna|deserve to) (die|be dead)${NO_HYPERBOLE}${NO_COMPLEMENT}`,
  'wish (i|id) ~ (dead|never been born|never wake up|could die)|sleep and (never|not) wake up',
  `(dont|do not|no longer) want to (live|be alive|exist|be here any ?more)${NO_COMPLEMENT}`,
  `no (reason|point) (to|in) (live|living|being alive)${NO_COMPLEMENT}|life (isnt|is not) worth living|nothing to live for`,
  'better off (without me|dead)|(nobody|no one) would (miss me|care|notice) if i ~ (died|dead|gone)',
  'take all (my|the|these) (pills|tablets)|(pills|tablets) ~ (to|ill|will) take them all',
  // Spanish
  `suicidarme|ahorcarme|me (quiero|voy a) (suicidar|ahorcar)|(matarme|me (quiero|voy a) matar)(?<!(va|van) a matarme)${NO_HYPERBOLE}`,
  'quitarme la vida|me (quiero|voy a) quitar la vida|(acabar|terminar) con mi vida|(cortarme|me corto|me corte) las (venas|mu[nñ]ecas)',
  `${NOT_NEGATED}${SPANISH_INTENT} (hacerme da[nñ]o|lastimarme|cortarme(?! (el|la|las|un) )|tirarme (por|de|desde) (un|el|la) (puente|ventana|balcon))`,
  `${NOT_NEGATED}(me quiero morir|(?<!me )quiero morir(me)?|ganas de morir(me)?)${NO_HYPERBOLE}${NO_COMPLEMENT}`,
  'me (hago|hice) (da[nñ]o|cortes) ~ (a proposito|aposta|queriendo)|me hago cortes|me corto (los brazos|las piernas|cuando)',
  'me autolesion[oe]|autolesionarme|tengo (pensamientos|ideas) suicidas|(pienso|pensado) en el suicidio',
  `no (quiero|tengo ganas de|vale la pena|merece la pena) (vivir|seguir viviendo|existir)${NO_COMPLEMENT}`,
  'ojala ~ (estuviera muert[oa]|no hubiera nacido)|(estarian?|seria) mejor sin mi(?= [.]|$)|dormir(me)? y no despertar(me)?',
  // Portuguese
  `${NOT_NEGATED}${PORTUGUESE_INTENT} (me (matar|machucar|cortar|ferir|enforcar)|morrer)${NO_HYPERBOLE}`,
  'me suicidar|(tirar|acabar com) (a )?minha (propria )?vida|cort(ar|o|ei) (os )?(meus )?pulsos',
  'me (corto|cortei|machuco|machuquei) ~ (de proposito|quando fico)|(ando|estou|tenho) me corta(n)?do|me automutilo',
  'tenho pensamentos suicidas|(penso|pensei|pensando) em suicidio',
  `nao (quero|aguento|tenho vontade de) (mais )?(viver|existir)${NO_COMPLEMENT}`,
  'dormir e (nunca mais|nao) acordar|queria (estar mort[oa]|nunca ter nascido|nao ter nascido)|melhor(es)? sem mim',
];
