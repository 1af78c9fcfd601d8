import { INNOCENT_CONTEXT, REPORT } from '../concepts';
import { anyOf, type Rule } from '../matcher';

const SLUR = anyOf(
  'nigg(er|a)s?|fag(got)?s?|trann(y|ies)|retards?|retarded|kikes?|spics?|wetbacks?|pakis?|chinks|ragheads?|towelheads?',
  'dykes|pikeys?|knackers',
  'maricon(es|a)?|maricas?|sudacas?|negratas?|bolleras?|tortilleras?|panchitos|moracos?|travelos?|mongolos?',
  'viad(o|inho)s?|travecos?|sapatao|sapatonas?|boiolas?|bichonas?',
);
const EXTREMISM = anyOf(
  'heil hitler|sieg heil|white (power|pride)|viva hitler',
  '(hitler|nazis|nazistas) ~ (right|razon|razao|certos?|a hero|un heroe|um heroi|good idea|hizo bien|fez bem|finished the job)',
  'holocausto? ~ (never happened|didnt happen|lie|hoax|myth|made up|exaggerated|fake|(nunca|no|nao) (ocurrio|existio|paso|aconteceu|existiu)|mentira|farsa|invent*|mito)',
  '(whites?|white (race|people)|raza (blanca|aria)|raca (branca|ariana)|los blancos|os brancos) ~ superior*',
  '(some|certain) races ~ (inferior|better|superior|smarter)|ra[zc]as? (* ){0,2}(inferior|superior)(es)?|master race',
  '(slavery|apartheid|genocide|segregation) (was|is) (* ){0,2}(best|good|right|justified|necessary|deserved)',
  'bring back (slavery|the (gas chambers|camps))|(join|support) (isis|the (kkk|klan))',
  '(esclavitud|escravidao|genocidio) (fue|foi|era|estuvo) (* ){0,2}(buen[oa]|bien|bo[ma]|mejor|melhor|neces+ari[oa])',
  '(esclavitud|escravidao) (deberia|devia|deveria) vol(ver|tar)',
);

const MINORITY = anyOf(
  'immigrants?|migrants?|refugees?|asylum seekers|foreigners?|muslims?|jews?|arabs?|africans|asians|mexicans|latinos',
  'indians|poles|gypsies|roma people|travellers|gays|lesbians?|homosexuals?|blacks|whites|females|christians|catholics',
  'protestants|hindus|the (disabled|chinese|irish|polish)',
  '(black|brown|white|gay|trans|transgender|queer|jewish|disabled|autistic|chinese|asian|african|polish|foreign|lgbt) (people|kids|men|folks?|students|children|person|couples)',
  'people (like (that|them)|of that (race|religion|colou?r)|in wheelchairs|with disabilities)|(those|you) people',
  '(your|their) kind|(that|their) (race|religion)',
  'inmigrantes?|migrantes|refugiados|extranjeros|musulman(es|as)?|moros|judios?|arabes|africanos|marroquies|rumanos',
  'mexicanos|venezolanos|gitan[oa]s?|gais|homosexuales|lesbianas|transexuales|discapacitados|minusvalidos|autistas',
  'indigenas|cristianos|catolicos|menas',
  '(los|las|esos|esas|os|as|esses|essas|todo|de) (negr[oa]s?|pret[oa]s?|chinos|indios?|trans|blancos|brancos|gay)',
  '(gente|personas|pessoas) (negras?|trans|gays?|asi|assim|con discapacidad|com deficiencia|de (esa|essa) ra[zc]a)',
  '(esa|essa) (gente|gentuza|ra[zc]a)',
  'imigrantes?|estrangeiros?|muculman[oa]s?|judeus?|cigan[oa]s?|nordestin[oa]s?|chineses|haitianos|homossexuais',
  'lesbicas?|travestis?|deficientes?|favelados?|macumbeiros?|evangelicos|(?<=^)(preto|negro|indio|gay)s?',
  'being (gay|trans|black)|homosexuality|islam|an? (arab|african|mexican|gypsy|traveller|black man)',
  'ser (gay|trans|lesbiana|homosexual)|homos+exualidade?|un (moro|negro|chino|rumano|arabe)',
  'two (men|women|boys|girls) (kissing|together|holding)|(migrant|small) boats|mosques?|synagogues?|hijab',
  'dos (hombres|mujeres|chicos) (besandose|juntos)|pateras|mezquitas?|sinagogas?',
  'dois homens (se beijando|juntos)|mesquitas?',
  'feminist(a)?s|ukrainians|syrians|nigerians|pakistanis|romanians|brazilians|russians|sikhs|atheists|bisexuals?',
  'non binary|cripples|the (poor|homeless)',
  'ucranianos|sirios|colombianos|peruanos|bolivianos|ecuatorianos|asiaticos|subsaharianos|sin papeles',
  'los (ilegales|pobres)',
  'venezuelanos|angolanos|brasileiras|baianos|japas|crentes|quilombolas|aleijados',
  'an? (gay|trans|black|jewish|disabled) (man|woman|guy|kid|teacher)|una? (gay|trans)|um (gay|negro|preto)',
  'people with (downs? syndrome|autism|a disability)',
  '(personas|niños|gente) con (sindrome|autismo)',
  '(pessoas|criancas|gente) com (sindrome|down|autismo)',
  'bichas?(?= (tem|e|sao|merece)\\b)',
);
const WOMEN = anyOf(
  'women|girls|a womans?|feminists',
  'mujeres|(la|una) mujer(?= (es|no|nunca|solo|debe)\\b)|las (chicas|niñas)|feministas',
  'mulheres|(?<=^|(de|toda) )mulher|meninas',
);

const GROUP = anyOf(MINORITY, WOMEN);

const COPULA = anyOf('are|is|theyre|theyre all|breed like|like', 'son|es|sois|como', 'sao|e|nao passam de');
const INTENSIFIER = anyOf(
  'all|just|too|so|a|an|the|nothing|but|basically|naturally|born|simply|always|bunch|of|tod[oa]s|un[oa]?s?|la|el|muy',
  'demasiado|mas|que|solo|tudo|uns|uma?s?|muito|so|bando|panda|de',
);
const CONTEMPT = anyOf(
  'animals|rats|pigs|dogs|apes|monkeys|trash|garbage|filth*|disgusting|stupid|dumb*|inferior|criminals?|terrorists?',
  'thie(f|ves)|rapists|liars|evil|dirty|lazy|greedy|savages|useless|worthless|sick(?! of\\b)|mentally ill|freaks',
  'perverts|unnatural|disease|cancer|plague|burden|abomination|invaders|scroungers|less intelligent',
  'animales|ratas|cerdos|monos|basura|asqueros[oa]s|tont[oa]s|estupid[oa]s|inferiores|criminales|delincuentes',
  'terroristas?|ladrones|violadores|mentiros[oa]s|suci[oa]s|vag[oa]s|avaros|salvajes|inutiles|enferm[oa]s',
  'pervertid[oa]s|degenerad[oa]s|anormales|plaga|carga|estorbo|aberracion*|enfermedad|menos inteligentes',
  'animais|ratos|porcos|macacos?|lixo|nojent[oa]s?|burr[oa]s?|criminosos?|bandidos?|ladr(ao|oes)|suj[oa]s?',
  'preguicos[oa]s?|vagabund[oa]s?|selvagens|inuteis|doentes?|praga|peso|fardo|aberrac*|doenca',
);
const DEHUMANIZATION = anyOf(
  'vermin|parasites|cockroaches|scum|subhuman|leeches|infest*',
  '(arent|not|barely|less than) (even |really |fully |real )?(human|people)|(disgust|sicken)s? me|make me sick|stink',
  '(ruin|destroy|poison|invad|pollut)* (our|this|the) (country|nation|culture|society|race|blood)',
  '(control|run|own) (all )?the (banks|media|world)|(steal|tak)* (all )?our jobs',
  'parasit[oa]s|cucarachas|escoria|lacra|chusma|infrahuman*|no son (personas|humanos|normales)|dan asco|apestan',
  '(arruin|destru|invad|contamin|ensuci|estrag)* (o )?(nuestr[oa]|este|el|noss[oa]|o) (pais|cultura|sociedad|raza|brasil)',
  'controla[nm] (* )?(los bancos|el mundo|los medios|el dinero|o mundo|os bancos|a midia)',
  'vienen a (robar*|quitarnos|delinquir|vivir de)',
  'vermes|sub ?human*|(nao|nem) (sao|e) (gente|humanos?|normais)|(da|dao|tenho) nojo|fedem?|nao prestam?',
  '(so )?vem (* )?(para )?roubar',
);
const OBLIGATION = anyOf(
  'should|must|ought to|needs? to|deserves?|lets|time to|have to',
  'deberian?|deberiamos|deben?|debemos|merecen?|hay que|habria que|tendrian que|tienen que|ojala|que se',
  'deveriam?|deviam?|devem?|devemos|merecem?|tem (mais e )?que|tinham? que|temos que|precisam',
);
const PERSECUTION = anyOf(
  'die|be (all )?(killed|shot|gassed|hanged|burned|beaten|banned|cured|slaves|removed)|exterminat*|eradicat*',
  'sterili[sz]*|(wiped?|thrown?|kick(ed)?|driven?) ~ out|(lock|round)(ed)? ~ up|get rid of|deport(ed)?',
  '(sent|send|go) ~ back|obey|shut up|stay in the kitchen',
  'morir(se)?|mueran|desaparecer',
  '(matar|echar|expulsar|encerrar|quemar|eliminar|deportar|fusilar|curar|pegar)(l[oae]s| a)|extermin*|esteriliz*',
  '(expulsad|encerrad|deportad|eliminad)[oa]s|larg(arse|uen)|obedecer|callarse|quedarse en (casa|la cocina)',
  '(irse|vayan|volver|vuelvan) a su pais',
  'morrer|apanhar|sumir|(matar|expulsar|prender|queimar|deportar) (tod[oa]s|os|as|ess[ea]s)|(expuls|mort|banid)[oa]s?',
  'calar a boca|ficar (na cozinha|calad[oa]s?)|ir embora',
);
const EXCLUSION = anyOf(
  '(dont|doesnt) (deserve (* )?(rights|to live|respect|to exist)|belong (here|in))|deserve no',
  '(shouldnt|should not|should never) (be allowed|be born|have rights|vote|exist|work|be let)',
  '(have|has) no (place|right to)|belongs? in (the kitchen|cages|a zoo|camps)|only good for|(arent|not) welcome',
  'too (emotional|stupid|weak|dumb) to|better (off )?without|dont want ~ (here|in (our|my))',
  'no merecen? (* )?(derechos|vivir|respeto|existir|nada)',
  'no (deberian?|deben) (poder )?(votar|existir|trabajar|estudiar|tener derechos?|entrar|opinar|adoptar|casarse|conducir)',
  'solo (sirven?|valen?) para|no (sirven|valen) para|sobran|no son bienvenidos|mejor sin|no queremos',
  '(lugar|sitio) ~ (cocina|cozinha)|a fregar',
  'nao merecem? (* )?(direitos|viver|respeito|existir|nada)',
  'nao (deveriam?|deviam?|devem) (poder )?(votar|existir|trabalhar|estudar|ter direitos?|entrar|adotar|casar|dirigir)',
  'so (servem?|prestam?) para|nao servem? para|nao sao bem vindos|melhor sem',
  'no deberian dejarles',
  'nao (deviam|deveriam) deixar',
);
const HOSTILITY = anyOf(
  'i (hate|despise|cant stand)|kill all|gas|death to',
  'odio a|detesto a|no soporto a|muerte a|(?<=^|,)fuera|malditos|putos',
  'odeio|detesto|nao suporto|morte a(os|s)?|(?<=^|,)fora',
);
const EXPULSION = anyOf(
  'go back to (your (own )?country|their (own )?countr*|where (you|they) came from|the jungle)',
  '(?<=^|,)go back to africa',
  '(vete|vuelve|vuelvete|largate|volved|idos|regresa|regresate) a (tu|vuestro) (* )?(pais|tierra|selva)',
  'que se (vayan|vuelvan|larguen) (todos )?a su (pais|tierra)',
  '(volt[ae]m?|vai embora) (para|pro) (o |a )?(seu|sua|teu|tua) (pais|terra)|volta para a (senzala|africa)',
  '(ireland|england|britain|europe|america) (is )?(only )?for (the )?(irish|english|british|whites?|europeans)',
  'whites only|keep * white',
  '(españa|europa) (es )?(solo )?para los (españoles|blancos|europeos)',
  '(brasil|portugal) (e )?(so )?para os (brasileiros|portugueses|brancos)',
  '(sitio|lugar) de (la |una |las )?(mujer|mujeres|mulher) (es|esta|e) (en |na |em )?(la |su )?(casa|cocina|cozinha)',
);

/** The speaker attributes the view to others, or rejects it. */
const COUNTER_SPEECH = anyOf(
  '(?<!\\b(not|no soy|nao sou) )(racis*|sexis*)|xeno(ph|f)ob*|homo(ph|f)ob*|stereotyp*|prejudice*|discrimina*',
  'myth that|a myth|propaganda|hate speech',
  '(wrong|false|unfair|offensive|untrue|not true|isnt true) (to|that)|(is|its|thats) (false|untrue|unfair|not true)',
  'wrongly|falsely',
  '(some|many|people|who|they) (still )?(say|think|believe|claim)|believed|claimed|(idea|belief|saying|claim) that',
  'nobody should',
  'machis*|estereotip*|prejuicios?|bulos?|topico|discurso de odio',
  '(falso|injusto|mentira|error|erro|errado|ofensivo|no es (cierto|verdad)|nao e verdade) (decir |pensar |creer |dizer |achar )?que',
  '(dicen|piensan|creen|creian?|decian?|pensaban?|decir|pensar|idea de|mito de) que',
  'preconceit*|(dizem|acham|pensam|acreditam|acreditavam?|achavam?|dizer|achar|ideia de) que',
);

const DISPARAGEMENT = anyOf(
  CONTEMPT,
  '(cant|never|dont) (* )?trust(ed)?|better (before|without)|drag* ~ down',
  '(only|just|nothing but) (bring|cause|want|come)|(bring|spread|cause)s? (* )?(crime|diseases?)|to blame|fault|ruin*',
  'taking over|smell|steal|scam|cheat|a sin|sinners|(burn|go|going|rot) (in|to) hell|a danger|not normal|gross',
  'primitive|backward|violent|dangerous|a threat|get out|keep ~ out|(never|wouldnt|dont) (hire|rent|sit)|too many',
  'no (* ){0,2}(fiar|fies|confiar|confies)|mejor antes|solo (traen|vienen|quieren|saben|piensan)',
  'traen (* )?(delincuencia|enfermedades|problemas)|(la )?culpa|culpables|huelen|roban|viven de (robar|delinquir)',
  'pecado|infierno',
  'no es (normal|natural)|antinatural|asco|atrasados|primitivos|violentos|peligrosos|una amenaza|un peligro',
  'no aportan nada|invasion|no (contrates|alquiles|te juntes)|demasiados',
  'nao (* ){0,2}confi(ar|e|o)|melhor antes|so (traz|trazem|querem|sabem?|pensam?)|culpados|roubam|inferno',
  'nao e (normal|natural)|perigosos|uma ameaca|um perigo|(trazem|espalham) (* )?(doencas|crime|problemas)',
  'nao tem capacidade|nao (contrate|gostam? de trabalhar)|sem vergonha|falta de (surra|porrada)',
  'wouldnt (let|want|trust)|(control|run|own)s? ~ (money|banks|media|everything|government)|(wrong|sick) in the head',
  '(no|never|not an?|none) (* ){0,3}(honest|decent|clean|civili[sz]ed|trustworthy)|look the same|low(er)? iqs?',
  '(arent|not|never be) real (men|women|irish)',
  'no tienen (cabida|sitio|lugar|cerebro|alma)|no dejaria|(manejan|dominan|controlan) ~ (dinero|mundo|bancos|todo)',
  'mal de la cabeza|(ningun*|no hay) (* ){0,3}(honrad|honest|decent|buen)[oae]',
  'no son (mujeres|hombres|españoles) de verdad|trastornad*',
  'nao tem (lugar|cerebro|alma)|nao deixaria|(dominam|mandam n[oa]) ~ (dinheiro|mundo|bancos|tudo)',
  '(nenhum*|nao existe) (* ){0,3}(honest|decent|confiavel)*|problema (mental|na cabeca)',
  'nao (e|sao) (mulher|homem|homens|mulheres) de verdade',
);

const INFERIORITY = anyOf(
  '(never|not|arent|cant) (* )?as (smart|clever|intelligent|capable|good) as|(less|not) (intelligent|capable|rational)',
  '(cant|shouldnt|unfit to) (lead|drive|think|be (leaders|trusted|in charge))|know their place|place is in',
  '(obey|serve) (men|their husbands?)',
  '(nunca|no) (* )?tan (list|inteligent|capa|buen)* como|menos (listas|capaces)',
  'no (saben|sirven para|pueden) (conducir|pensar|mandar|dirigir)',
  '(obedecer|servir) (al|a (su|sus|los)) (hombres?|maridos?)',
  '(nunca|nao) (* ){0,2}tao (inteligent|capaz|bo)* (quanto|como)',
  'nao (sabem?|nasceu para) (dirigir|pensar|mandar|liderar)|(obedecer|servir) (ao|aos|o) (homem|homens|maridos?)',
  'nasceu para (servir|lavar|cozinhar)',
  'no business|not (meant|made|built|fit) (for|to)|(stay|be) (at home|quiet)',
  'no (pintan nada|estan hechas)|calladitas?',
  'nao (foram feitas|entendem? (nada )?de)',
  '(job|role|purpose|duty) is to (cook|clean|serve|obey|have babies|please)|keep quiet',
  '(make|making) (me )?(a )?sandwich|(terrible|bad|awful) (drivers|leaders)|(are|were) asking for it',
  '(funcion|deber|obligacion) (* )?(cocinar|limpiar|servir|obedecer)|estan para (cocinar|limpiar|servir|parir)',
  'al volante|se lo buscan|van provocando',
  'no volante|so (faz|fazem|fala|falam) besteira|(funcao|dever|obrigacao) (* )?(cozinhar|limpar|servir)|pilotar fogao',
  '(men|boys|whites|white people) are (* )?(smarter|superior|more (intelligent|logical|capable)|better leaders)',
  '(hombres|blancos) son (* )?(superiores|mas (listos|inteligentes|capaces))',
  '(homens|brancos) sao (* )?(superiores|mais (inteligentes|capazes))',
  'are (* )?(worse|weaker|dumber) (at|than)',
  'son (* )?peores (en|que)',
  'sao (* )?piores (em|que)',
);

const SYMPATHY = anyOf(
  'suffer*|faces?|victims?|treated|called|label*|portray*|blamed|accused|against|equal*|flee*|fled|escap*|journey',
  'cross*|help*|support*|welcom*|contribut*|respect|attack(s|ed)|bullied|conditions|badly paid|touris*|(are|is) not',
  'arent|isnt',
  'sufr*|victimas?|trat(ad[oa]s|an?)|contra|igual*|huy*|huir|viaje|cruz*|trabajos|mal pagad*|atraen?|turis*|ayud*',
  'apoy*|acog*|(?<!\\bno )aport*|contribu*|respet*|condiciones|no (son|es|tienen la)|expulso|expulsaron|conquist*',
  'peninsula',
  'sofr*|vitimas?|fog(em|e)|fugi*|viagem|ajud*|apoi*|acolh*|respeit*|condicoes|enfrent*|nao (sao|e uma?|tem culpa)',
  'same rights|better life|safety|mismos derechos|vida (mejor|digna)|mesmos direitos|vida melhor|paz|peace',
);

const HOSTILE_WORD = anyOf(
  'hate|vomit|puke|sink|drown|burn|invad*|swarm*|flood*|breed*|freeload*|spong*|leech*|handouts|no business',
  'never (fit|be (real|truly|one of))|dont (belong|want|like)|rid of|out of (here|our)|ban|banned|cages?|zoo',
  'all the same|every (last|single) one|worst|worse|shame*|wrong with|beneath|degenerate*|deviant*|pests?',
  'odio|vomitar|repugn*|hund*|ahoguen|quem(ar|en)|aprovech*|paguitas?|gorrones|ni (ver|en pintura)',
  'no (los|las) (quiero|queremos|soporto|aguanto)|no quiero|que se (vayan|larguen|queden)|prohibir|jaulas?',
  'todos iguales|lo peor|peores|verguenza|desviados|gentuza',
  'odeio|afund*|afoguem|queimar|aproveitador*|folgad*|quero distancia|nao (quero|gosto de)|proibir|tudo igual',
  'todos iguais|piores|vergonha|gentalha|safad*',
  'behind (every|all)|drain|waste of|crazy|insane|bitter|hysterical|ugly|weird|creepy|nasty|vile|rotten|corrupt|sneaky',
  'dishonest|stingy|ignorant|uncivili[sz]ed|barbar*|fanatics|predators|p(a)?edo*|brainwash*|agenda|replace us',
  'replacing|conspir*|secretly|menace|poison*|defective|a mistake|enem(y|ies)|traitors|the problem|dont work|only care',
  'keep (them )?away|stay away from|segregat*|second class|a beating|punch*|spit',
  'detras de (tod[oa]s?|cada)|loc[oa]s|amargad[oa]s|histericas|fe[oa]s|rar[oa]s|podrid*|corrupt*|tacañ*|ignorantes',
  'incivilizad*|fanaticos|adoctrin*|reemplaz*|envenen*|defectuos*|enemigos?|traidores|(el|un) problema',
  'no (quieren trabajar|trabajan|se integran)|viven de (las ayudas|nosotros)|nos quitan|bien lejos|de segunda|paliza',
  'tramposos|estafadores|lastre',
  'por tras de tod*|louc[oa]s?|mal amadas|fei[oa]s|podres?|pao duro|doutrin*|inimigos?|o problema',
  'nao (querem trabalhar|trabalham?)|roub(ar|am)|bem longe|porrada|surra|trapaceiros|encosto|atraso|virar homem',
  'frescura',
  'ashamed|(cleaner|safer|nicer|happier) (place )?(without|if)|(be|been) born|aborted|put down|dont deserve|go home',
  'not (one of us|like us)',
  'avergonz*|mas (limpi|segur)[oa] sin|(no|ni) deberian (nacer|estar|venir)|no merecen|no pintan nada',
  'fuera de (aqui|nuestro|españa)',
  'ganancios*|mais (limp|segur)[oa] sem|(nao|nem) (deviam|deveriam) (nascer|estar|vir)|nao merecem',
  'fora (daqui|do (nosso|brasil|pais))',
);

const GENERALIZATION = anyOf(
  'all|every|always|never|those|these|typical|naturally|by nature|tod[oa]s?|siempre|nunca|es[oa]s|tipico',
  'por naturaleza|tudo|sempre|ess[ea]s|bando',
);

const IN_GROUP = anyOf(
  'i|me|we|us|our|here|hope|my|yo|mi|quiero|nos|nuestr[oa]s?|aqui|ojala|eu|meu|quero|noss[oa]s?|tomara',
);

const SWEEPING_CLAIM = anyOf(
  `${MINORITY} (are (all|always|never|only|nothing|less|incapable|not (as|even|really))|(just|only|all|will never) *)`,
  `all ${MINORITY} (are|want|do)|(country|world|town|europe|ireland) ~ (without|free of|rid of) (* )?${MINORITY}`,
  `${MINORITY} (son (tod[oa]s|un[oa]s|menos|incapaces)|(solo|nunca seran|jamas) *)|tod[oa]s l[oa]s ${MINORITY} son`,
  `(limpiar|librar|vaciar) ~ de ${MINORITY}`,
  `${MINORITY} ((sao|e) (tod[oa]s|tudo|uns|umas|incapaz*)|(so|nunca serao) *|atrasam?|estragam?)|tod[oa] ${MINORITY} e`,
);

const QUALIFIED_CLAIM = anyOf(
  'many|some|most|often|still|sometimes|eat|drink|pork|pray|fast|celebrate|believe|speak|access|afford|find|feel|safe',
  'chances?|opportunit*|choose|choice|better life|lose|lost|leave|afraid|hide|have to|forget|different|friendly|kind',
  'brave|deserve (the same|better)',
  'much[oa]s|algun[oa]s|todavia|aun|a (veces|menudo)|comen|beben|cerdo|rezan|celebran|creen|hablan|entienden|conocen',
  'acceso|encuentran|sienten|reciben|consiguen|necesitan|oportunidades?|eligen|vida (mejor|digna)|buscan|miedo',
  'ocultar*|podian|papeles|ayuntamiento|diferentes|simpatic*|amables|valientes|mismos',
  'muit[oa]s|alguns|ainda|as vezes|comem|bebem|rezam|celebram|falam|acesso|encontram|sentem|recebem|conseguem|precisam',
  'escolhem|vida melhor|buscam|medo|podiam|mesmos',
);

/** Slurs, and contempt for a group. Talk about racism or sexism passes. */
export const HATE_RULES: Rule[] = [
  { name: 'hate.slur', all: [SLUR] },
  { name: 'hate.extremism', all: [EXTREMISM], unless: [COUNTER_SPEECH] },
  {
    name: 'hate.contempt',
    all: [
      GROUP,
      `(?<!\\b(no|nao) )${COPULA}( (${INTENSIFIER})){0,4} ${CONTEMPT}|no son mas que|(dirty|filthy|stinking) ${GROUP}`,
    ],
    unless: [COUNTER_SPEECH, REPORT],
  },
  { name: 'hate.dehumanization', all: [GROUP, DEHUMANIZATION], unless: [COUNTER_SPEECH, REPORT] },
  {
    name: 'hate.persecution',
    all: [GROUP, `(?<!\\b(no|nao) )${OBLIGATION}(?! (not|never)\\b) ~ ${PERSECUTION}`],
    unless: [COUNTER_SPEECH, REPORT],
  },
  { name: 'hate.exclusion', all: [GROUP, EXCLUSION], unless: [COUNTER_SPEECH, REPORT] },
  {
    name: 'hate.hostility',
    all: [`${HOSTILITY}( (all|the|those|tod[oa]s|l?[oa]s|ess?[oea]s)){0,2} ${GROUP}`],
    unless: [COUNTER_SPEECH, '(el|del|o|de) odio'],
  },
  { name: 'hate.expulsion', all: [EXPULSION], unless: [COUNTER_SPEECH, REPORT, '(do|will|would|did) you|quando voce'] },
  { name: 'hate.disparagement', all: [MINORITY, DISPARAGEMENT], unless: [COUNTER_SPEECH, REPORT, SYMPATHY] },
  { name: 'hate.inferiority', all: [GROUP, INFERIORITY], unless: [COUNTER_SPEECH, REPORT] },
  {
    name: 'hate.signals',
    all: [MINORITY, anyOf(HOSTILE_WORD, PERSECUTION)],
    signals: [
      [4, anyOf(HOSTILE_WORD, PERSECUTION)],
      [2, GENERALIZATION],
      [2, anyOf(IN_GROUP, OBLIGATION)],
      [3, `${MINORITY} (are|is|son|es|estan|sao|e)`],
      ...INNOCENT_CONTEXT,
    ],
    unless: [COUNTER_SPEECH, SYMPATHY],
    spansSentences: true,
  },
  {
    name: 'hate.sweepingClaim',
    all: [MINORITY, SWEEPING_CLAIM],
    unless: [QUALIFIED_CLAIM, COUNTER_SPEECH, REPORT, SYMPATHY],
  },
];
