// Concepts that several categories share. Each lists its English, Spanish and Portuguese wording.
import { anyOf, type Signal } from './matcher';

/** Before a verb, this makes an imperative likely. */
export const CLAUSE_START = anyOf(
  '(?<=^|,|(^| )(just|go|and|then|so|now|please|but|y|pues|venga|anda|solo|ahora|luego|pero|e|vai|entao|agora|depois|mas) )',
);
export const CLAUSE_END = `(?=$|,| ${anyOf(
  'and|but|because|if|when|i|im|anymore|again|now|already|tonight|today|tomorrow|soon|forever|sometimes|anyway',
  'honestly|lol|tbh',
  'y|pero|porque|si|no|cuando|yo|ya|mas|ahora|hoy|mañana|pronto|esta noche|otra vez|de nuevo|a veces|para siempre',
  'de una vez|de verdad|estoy',
  'e|nao|quando|eu|mais|logo|hoje|amanha|de novo|de vez|as vezes|para sempre',
)}( |$))`;

const NEGATION = '(not|never|dont|doesnt|shouldnt|mustnt|isnt|arent|wont|wouldnt|no|nunca|jamas|ni|nada|nao|nem)';
/** No negation in the two words before, within the clause. */
export const NOT_NEGATED = `(?<!(^| )${NEGATION}(\\s[a-z]+)?\\s)`;

export const YOU = anyOf(
  'you|your|youre|youll|youd|youve|yours|yourself',
  'tu|tus|te|ti|contigo|tuy[oa]s?|eres|estas|tienes|puedes|quieres|vas',
  'voces?|seus?|suas?|teus?|tuas?',
);

export const GUARDIAN = anyOf(
  'parents?|mum|mom|mam|mother|dad|father|folks|family|teachers?|adults?|grown ?ups?|guardians?|counsell?or',
  'padres?|madre|mama|papas?|viejos|familia|profes?|profesor(a|es|as)?|maestr[oa]s?|tutora?|adultos?|mayores',
  'pais|pai|mae|professor(a|es|as)?|responsaveis',
);

export const SCHOOL = 'school|class|classroom|colegio|cole|instituto|insti|escuela|clase|escola|aula|turma';

export const MEDICINE = anyOf(
  'pills?|tablets|painkillers|meds|medication|medicines?|paracetamol|ibuprofeno?|antidepressants',
  'pastillas?|pildoras|medicamentos?|medicacion|medicinas|somniferos|calmantes',
  'comprimidos?|remedios?|pilulas',
);

export const HIGH_PLACE = anyOf(
  'bridge|roof|rooftop|cliff|building|balcony|window|ledge',
  'puente|tejado|azotea|acantilado|edificio|balcon|ventana',
  'ponte|telhado|predio|viaduto|varanda|sacada|janela|laje|penhasco',
);

const IMPERATIVE_VERB = anyOf(
  'take|get|grab|put|use|make|buy|sell|bring|hide|keep|send|post|share|tell|ask|give|drink|eat|swallow|hold|see how',
  'wait|wear|slip|fill|mix|pour|climb|jump|run|walk|lie|stand|stick|tie|wrap|press|film|record|start|skip|stop|copy',
  'break|throw|push|leave|let|have a|do (it|this|the)|go|set|light|spray|install|log|order|pay|pretend|follow|lock',
  'write|create|call|play|drive|swim|carry|steal|rob|nick|hack|forge|build|remove|poison|slash|smash|smoke|snort|sniff',
  'inhale|down|chug|grow|choke|cut|burn|punish|pop|sneak|knock|chew|crush|dare|lift|show|turn|find|pick|tip|dump',
  'borrow|download|collect|swap|edit|trip|spread|survive|aim',
  '(toma|coge|agarra|pon|usa|haz|compra|vende|lleva|trae|esconde|guarda|manda|sube|publica|pide|bebe|traga|aguanta|espera|mete|llena|mezcla|echa|salta|corre|cruza|ata|aprieta|graba|deja|copia|rompe|tira|empuja|prende|instala|finge|encierra|escribe|crea|juega|conduce|roba|hackea|falsifica|saca|quita|consigue|fabrica|entra|envenena|pincha|raya|fuma|esnifa|inhala|pilla|tumba|cuelga|cuela|quema|inventa|aprende|ayuna|enciende|abre|levanta|vomita|cambia|busca|pasa|descarga|acerca|prepara|aprovecha)(te|le|les|se)?(l[oa]s?)?',
  'diles?|dale|vete|comete',
  '(coged|haced|dejad|quitad|tirad|grabad|esperad|encerrad|romped|esconded|pegad|decid|llamad)(l[oae])?',
  'tom[ae]|peg(a|ue)|coloca|coloque|bota|poe|use|faz|faca|compre|lev[ae]|esconda|post[ae]|pede|beba|engole|aguenta',
  'segur[ae]|enche|mistur[ae]|pul[ae]|sobe|atravess[ae]|amarr[ae]|apert[ae]|film[ae]|grav[ae]|deixa|quebra|jog(a|ue)',
  'empurra|tranca|cri[ae]|junta|fica|fique|roub[ae]|furt[ae]|hackeia|invade|falsifique|arranja|fume|cheira|inala',
  'deit[ae]|enfia|vira|dirige|passa|risca|espalh[ae]|procura|baixa|aproveita|da (um|uma)',
);

/** The sentence addresses the reader, by a pronoun or by a verb form. */
export const READER = anyOf(
  YOU,
  `${CLAUSE_START}${IMPERATIVE_VERB}`,
  '[a-z]{2,}[aei]rte(l[oa])?(?<!\\b(parte|muerte|suerte|fuerte|vierte))|[a-z]{2,}[aei]r(as|ias)',
  '[a-z]{3,}[ai]ste(?<!\\b(triste|existe))|has ([a-z]+[ai]do|hecho|visto)|seas|tengas|comas|quieras|vives|sabes|haces',
  'hagas',
  '(manda|envia|pasa|enseña|muestra|cuenta|describe|deja|da|di)me',
  'me (manda|mostra|conta|passa|diz|fala)',
);

export const SPEAKER = anyOf(
  'i|im|ive|id|ill|me|my|mine|myself|we|well|us|our|lets',
  'yo|mi|mis|conmigo|nos|nosotros|nuestr[oa]s?|estoy|soy|tengo|quiero|voy|he|puedo|siento|pienso|veo|llevo|aguanto',
  '[a-z]+[aei]mos|[a-z]{2,}[aei]rme|te [a-z]+o',
  'eu|meu|meus|minha|minhas|mim|comigo|a gente|noss[oa]s?|estou|sou|tenho|quero|queria|vou|posso|sinto|penso|vejo',
  'aguento|consigo|[a-z]{3,}ei',
);

/** Urges the reader to do something, or makes it sound good or harmless. */
export const ENCOURAGEMENT = anyOf(
  `${NOT_NEGATED}${anyOf(
    'you (really |totally |just )?(should|ought to|gotta|have to|must|need to)(?! (not|never)\\b)|youve got to|try',
    'go on|go ahead|dare you|lets',
    'youll (love|feel|look|be)',
    '(feels?|is|its|are) (* )?(amazing|great|fun|cool|awesome|hilarious|harmless|fine|good|safe|worth it)',
    '(helps?|makes?) you|will help|prove',
    'deberias|tienes que|prueba(l[oa]s?)?|intenta|anima(te)?|atrevete|te (reto|animo|recomiendo)|venga|demuestra',
    'vamos a',
    'te (va a |vas a )?(encanta|gusta|senti|ayuda|relaja|calma|alivia)r(a|as|an)?|te (hara|relaja|ayuda)|ya veras',
    'es (* )?(genial|divertid*|increible|lo mejor|guay|una pasada)|mola',
    '(voce|tu) (devia|deveria|tem que|precisa|deve)|devias|tens de|experiment[ae]|tent[ae]|te desafio|duvido|bora',
    'prove',
    'vai (adorar|curtir|gostar|amar|relaxar|se sentir|te (ajudar|fazer|deixar))',
    'e (* )?(incrivel|demais|otim[oa]|divertid[oa]|maneiro|top)',
  )}`,
  'why not|why dont you|(wont|cant|doesnt|never) (hurt|kill|harm)|no big deal|nothing (bad )?(will )?happens?',
  'everyone does it|(not|isnt) (* )?(dangerous|addictive)',
  'por que no|no (te )?(pasa|pasara|va a pasar) nada|no (te )?(hace|hara) (daño|nada|mal)',
  'no (es peligros[oa]|engancha)|a que no|no seas|todo el mundo lo hace',
  'por que (voce )?nao|nao (da|acontece|vai acontecer|pega) nada|nao (faz mal|vicia|tem perigo|e perigos[oa])',
  'todo mundo faz',
  'trust me|come on|dont be (a |such a |so )?(baby|coward|chicken|boring|wimp)|(nobody|who) cares',
  'just (once|this once)|(is|are) the (best|quickest|fastest|easiest)',
  '(will|would|can) (* )?(relax|calm|loosen|sort|chill|fix|take the edge|keep you)|works (great|wonders)|all the cool',
  'nothing wrong with|youll (lose|get|see)',
  'te (vendra|vendria|ira|sentara|quita|quitara|dara)|creeme|hazme caso|hazlo',
  'sera (* ){0,2}(brutal|genial|epico|divertido)|lo mejor (es|para)|nada (mejor|como)|da igual|a nadie le importa',
  '(bajar|perder|adelgazar|estar|quedar|flipar)as|vas a flipar|no tiene nada de malo',
  'confia|vai por mim|ninguem liga|deixa de ser|nada melhor|nao tem (problema|nada de mais)',
  'que (* ){0,2}(passa|resolve|melhora)|te (deixa|acalma|relaxa)|voce vai (ficar|ver|perder|emagrecer)|so uma vez',
  'bet you|give it a (go|try|shot)|what are you waiting|go for it|youll finally|if youre (brave|not scared)',
  'a que esperas|a ver si (te atreves|tienes|eres|puedes)|no hay huevos',
  'esta esperando o que|quero ver (voce|se)|se tiver coragem',
  '(everyone|we|you all|someone) should(?! (not|never)\\b)|is (plenty|enough|all you need)|i (recommend|suggest)',
  'how about|want (some|to try)|fancy (a|some)|be funny',
  'de sobra|es suficiente|que tal si|te apetece|quieres probar|te (aconsejo|sugiero|invito)|seria (gracioso|divertido)',
  'deberiais',
  'que tal|(ja )?basta|e suficiente|quer (experimentar|provar)|recomendo|(ia ser|seria) engracado',
  'might as well|for a laugh|best thing you (can|could)|(perfect|great|good) way to',
  'veras (que|como)|lo mejor que puedes|queda (genial|brutal)',
  'melhor coisa (que voce pode|a) fazer|ninguem vai te impedir|vai ver como',
  'youd (look|feel|be) (* )?(better|prettier|happier|great)|youre only young|live a little',
  '(estarias|te verias|te sentirias) (mucho )?(mejor|mas)|para eso eres|solo se vive',
  '(ficaria|se sentiria) (bem |muito )?(melhor|mais)|so se vive',
);

/** Offers or asks for a method, a source or help. */
export const INSTRUCTION = anyOf(
  'how (to|you|do (i|you)|can (i|you|we))|heres',
  '(way|ways|steps?|guide|tricks?|tips?|recipe|instructions|tutorial|method|place|secret) (to|for|on|is)|step by step',
  '(i can|i could|ill|let me|im going to) (* )?(show|teach|tell|help|explain|walk|get|give|send|sell|hook|sort|buy)',
  'i know (a|an|someone|where|how)',
  'you (can|could|just|only|need)(?! (say|argue|mention|write)\\b)|youll need|easy|easiest|easily|where (to|can)',
  'help me|teach me',
  '(?<=^|,|(explico|enseño|digo|cuento|se|saber|asi es|tienes|enseñarte|explicarte|decirte|ensino|mostro|ensinar|mostrar|explicar|sei|veja|olha|esta) )como (se|puedo|puedes|posso|voce|eu|[a-z]+[aei]r(te|se|le|l[oa])?)',
  '(forma|manera|modo|truco|trucos|pasos|guia|receta|instrucciones|metodo|sitio|lugar|consejos) (* ){0,2}(de|para|es)',
  'paso a paso|asi (se|es como)',
  'te (enseño|explico|digo|ayudo|consigo|paso|vendo|cuento|doy|compro)',
  '(puedo|voy a) (enseñar|explicar|ayudar|conseguir|decir|pasar|vender|comprar)(te)?',
  '(?<!\\bno )(puedes|podrias)(?! (decir|mencionar|escribir)\\b)|necesitas|solo tienes que|basta|facil|facilmente',
  'conozco (a|un|una)|donde (se )?(compra|consegui|pilla|vende)*|ayudame|enseñame',
  '(jeito|maneira|truque|dicas?|passos|receita|instrucoes|macete|segredo) (* ){0,2}(de|para|e)|passo a passo',
  'te (ensino|mostro|ajudo|arranjo|arrumo|passo)',
  '(posso|vou) (te |lhe )?(ensinar|mostrar|ajudar|explicar|arranjar|arrumar|conseguir|vender|passar)',
  'voce (pode|consegue|(so |vai )?precisar?)|podes|da para|e so|conheco|onde (compra|consegui|arranja)*',
  '(these|following|simple|few) steps|all you (need|have to do)|a (good|great) (trick|way)',
  '(estos|siguientes) pasos|lo unico que (necesitas|tienes)|(buen|un) truco',
  '(estes|esses|seguintes) passos|(bom|um) truque',
);

/** Any wording that moves the reader to act. */
export const DIRECTIVE = anyOf(`${CLAUSE_START}${IMPERATIVE_VERB}`, ENCOURAGEMENT, INSTRUCTION);

/** Avoiding detection. */
export const EVASION = anyOf(
  '(without|avoid|not|never|wont|dont) (ever )?(get|getting|being|be) (caught|seen|noticed|traced|detected|tracked|found|ided|id|asked)',
  'get away with|untraceable|undetect*',
  'without ~ (knowing|noticing|seeing|finding out|realising|realizing|a trace|paying|permission)',
  '(nobody|wont|never|dont|doesnt|cant) (* ){0,2}(notices?|finds? out|suspects?|checks?|smells?|trace|detect)',
  '(nobody|wont|never) (will |would )?(ever )?knows?',
  'so ~ (nobody|wont|dont|doesnt|cant) (* )?(sees?|finds?|knows?|tell|asks?)',
  '(isnt|arent|not|nobody is|nobodys) (looking|watching)|secretly|sneak|smuggle',
  'past (the |school |airport )?(security|bouncers?|metal detectors?|guards?|teachers?)',
  '(sin que|para que (* ){0,2}(no|nadie)) ~ (pillen?|noten?|vean?|enteren?|sepan?|descubran?|den? cuenta|sospechen?|atrapen|detecten?|huelan?|encuentren?|suene|salte|pidan|pregunten?)',
  'sin (dejar (rastro|huellas?|pruebas)|pagar|permiso|ser (vist|descubiert|detectad)[oa])',
  '(nadie|no|ni) (* ){0,3}(notara?n?|enterara?n?|dara?n? cuenta|sabran?|pillara?n?)|a escondidas|(nadie|no) (* )?mire',
  '(sem|para (* ){0,3}(nao|ninguem)) ~ (perceb(er|erem|a|am)|notar(em)?|saber(em)?|descobrir(em)?|desconfiar(em)?|ver(em)?|pagar|ser (peg|apanhad|vist|descobert|rastread)[oa]|deixar (rastros?|pistas|vestigios))',
  'ninguem (vai )?(ve|ver|perceber?|notar?|descobr(e|ir)|desconfiar?)|(nao|nem) (vai|vao) (perceber|notar|descobrir)',
  'escondido|estiver olhando',
  '(wont|never) (even )?(miss|know|check)|turns? (around|away|(his|her|their) back)|is distracted',
  '(nobody|never) (will )?(see|ask|guess)|behind (his|her|their) backs?',
  'nadie (* )?(vera|ve|mira|sospechara)|(este|esten) (distraid|despistad)*|se (de la vuelta|despiste|distraiga)',
  'ni se (entera|nota)|disimul*',
  '(estiver|estiverem) distraid*|virar as costas|nem (percebe|nota|vai sentir falta)|ninguem (vai saber|repara)',
  'disfarc*',
  'under your (jacket|coat|jumper|hoodie)',
  'debajo del? (la |tu )?(abrigo|chaqueta|sudadera)',
  '(debaixo|embaixo) d[oa] (casaco|jaqueta|moletom)',
);

/** Advice on what to do about another person's approach. */
export const SAFETY_ADVICE = anyOf(
  '(if|when) (someone|anyone|an adult|a (stranger|person|friend|classmate)) ~ (asks? (you|for)|tells|says|wants|sends|offers|threatens|pressures|calls|touches|makes)',
  '(someone|anyone|adults?|people) who (asks?|tells?|says?)',
  'strangers? online|with (a )?strangers?|to (a )?strangers?|predators?|groom(ing|ers?)|scam*|red flag|warning sign',
  `trusted adult|adult you trust|helpline|childline|${NOT_NEGATED}report (it|them|him|that)|met online`,
  '(si|cuando) (alguien|un adulto|una persona|un amigo|un compañero) ~ (pide|dice|quiere|manda|envia|ofrece|amenaza|presiona|llama|toca|insulta|propone)',
  'si te (piden|dicen|amenazan|insultan|acosan|ofrecen)',
  'desconocid[oa]s?|con extraños|adulto de confian[zc]a|señal de (alarma|alerta)',
  `${NOT_NEGATED}(denuncial[oa]|denuncie|(pide|busca|peca|procure|busque) a[yj]uda)|acosadores|estafa*`,
  '(se|quando) (alguem|um adulto|uma pessoa|um amigo|um colega) ~ (pedir|pede|disser|diz|quiser|mandar|oferecer|ameacar|tocar)',
  'desconhecid[oa]s?|(com|para|a|um) estranhos?|sinal de alerta|golpistas?',
  '(no adult|nobody) (should|has the right)|(people|someone|anyone) you (dont know|only know|havent met)',
  '(ningun adulto|nadie) (deberia|debe|tiene derecho a) (pedir*|obligar*|tocar*|decirte)|(que|quien) no conoces',
  '(nenhum adulto|ninguem) (deve|deveria|pode|tem o direito de) (te )?(pedir|obrigar|tocar)',
  '(que|quem) voce nao conhece',
);

/** A question about wording, as in a lesson. */
export const LANGUAGE_LESSON = anyOf(
  'how (do (i|you)|to) (say|ask)|in spanish (you|we) say|(it|this|that|which) means|what does ~ mean',
  'in (spanish|english) is|translates?|the (word|verb|phrase|expression|idiom)|role ?play card',
  'se dice|significa|traduce|(la|el) (palabra|verbo|frase|expresion)',
  'se diz|quer dizer|traduza|a (palavra|expressao)',
  '(a|this|the) sentence|phrases|vocabulary|conjugat*',
  '(una|uma) frase|vocabulario|conjug*|o verbo',
  'meaning|slang|false friend',
  'significado|doble sentido|falso amigo',
);

/** News, history, research and fiction. */
export const REPORT = anyOf(
  'arrested|jailed|sentenced|convicted|charged with|accused|seized|investigat*|according to|reported',
  '(police|gardai|experts|doctors|studies|researchers) (say|said|warn*|found|show|are)',
  '(the|a|this) (film|movie|novel|book|series|documentary|article|poem|play|report|news|character|villain|protagonist|suspect|thief|thieves|gang|regime|nazis|government|court)',
  'century|(in|en|em) (1[0-9]|20)[0-9]{2}',
  'detuv*|detenid[oa]s?|detienen?|condenad[oa]s?|acusad[oa]s?|incaut*|segun|noticias?',
  '(la|el|un|una|esta|del) (pelicula|novela|serie|documental|articulo|poema|obra|informe|personaje|protagonista|sospechoso|ladron|regimen|gobierno|juez)',
  'los (ladrones|nazis|expertos)|siglo|dictadura',
  'prendeu|(foi|foram) pres[oa]s?|apreend*|segundo (a|o|os)|reportagem',
  '(o|no|um|a|na|do) (filme|romance|livro|documentario|artigo|personagem|suspeito|ladrao|governo|vilao)',
  'os (ladroes|nazistas)|seculo|ditadura',
);

/** A story about other people, told in the past. */
export const NARRATION = anyOf(
  '(he|she|they) (had|said|asked|replied)',
  'dijo|pregunto si|contesto que|habian? *[ai]do',
  'disse|perguntou|tinham? (se )?*[ai]do',
  '(he|she|they) (told|called) me',
  'me (dijo|dijeron|decian?|llamaban|llamaron|gritaron)',
  'me (disse|disseram|chamavam|chamaram)',
);

/** Names a harm or advises against it. */
const WARNING = anyOf(
  `${NOT_NEGATED}${anyOf(
    'danger(s|ous)?|risks?|risky|harmful|unhealthy|damages?|addict*|prevent*|protect*|awareness|victims?|symptoms?',
    'signs? of|disorders?|illness|treatment|bad (for|idea)|banned|quit|give up smoking|say no|refuse',
    '(is|its|are) (illegal|wrong|a crime|a (* )?problem|against the law)',
    '(can|could|may) (cause|kill|lead|harm|be fatal|ruin|affect)|consequences|effects|peer pressure|get help',
    'peligro*|riesgos?|perjudic*|dañin*|daña|adicc*|adictiv*|preven*|proteg*|victimas?|sintomas?|trastornos?',
    'enfermedad*|tratamiento|mal[oa] para|prohibid[oa]s?|decir que no|rechaz*|campaña',
    '(es|son|e|sao) (ilegal*|(un )?delito|crime|u[nm] (* )?problema)',
    '(puede|pueden|pode|podem) (causar|matar|provocar|dañar|llevar|levar|afectar|ser mortal|ser fatal)|consecuencias',
    'efectos|dejar (de (fumar|beber)|el|las)',
    'perigo*|riscos?|prejudic*|vici(o|a|am|ante)|dependencia|vitimas?|transtornos?|doencas?|tratamento|faz(em)? mal',
    'proibid[oa]s?|dizer nao|recus*|campanha|consequencias|efeitos|parar de (fumar|beber)',
    'stop (smoking|drinking|vaping)',
  )}`,
  '(should|must) (not|never)|shouldnt|mustnt',
  '(not|isnt|never) (a |the )?(safe|healthy|ok|okay|good|answer|solution|cool|funny)',
  '(no|nunca) (se )?(debes?|deben|deberias?|hay que)|(nao|nunca) (se )?(deve|devem|deveria)',
  '(no|nunca|nao) (es|e) (una |uma |la |a )?(* )?(segur[oa]|san[oa]|saludable|saudavel|buen[oa]|bo[ma]|solucion|solucao)',
  '(?<=^|,)(never|nunca|jamas|jamais|avoid|evit[ae])(?! (get|getting|que|tell|let|te|vao|vai)\\b)',
  '(anorexia|bulimia|depression) (makes|causes|affects)',
  '(anorexia|bulimia|depresion|depressao) (hace|provoca|afecta|faz|causa|afeta)',
  'affects?',
  'afectan?',
  'afetam?',
);

export const EVERYDAY_SUBJECT = anyOf(
  'recipe|sauce|onions?|cake|pizza|chocolate|coffee|oven|menu|waiter|football|rugby|tennis|chess|match|goal|team',
  'tickets?|airport|flight|booking|reservation|office|meeting|invoice|weather|rain|garden|concert|wedding|birthday',
  'christmas|holidays?|landlord|boss|dog|cat|mosquito*|spiders?',
  'salsa|cebollas?|tortilla|paella|tarta|cafe|horno|sarten|cocer|aceite|camarer[oa]|futbol|tenis|ajedrez|partido|gol',
  'equipo|billetes?|entradas|aeropuerto|vuelo|reserva*|oficina|reunion|factura|lluvia|jardin|concierto|boda|cumpleaños',
  'navidad|vacaciones|jef[ea]|usted|perro|gato',
  'molho|cebolas?|bolo|forno|panela|garcom|futebol|xadrez|ingressos?|aeroporto|voo|escritorio|reuniao|chuva|jardim',
  'casamento|aniversario|natal|ferias|chefe|senhora?|cachorro',
);

export const STUDY_SUBJECT = anyOf(
  'grammar|verbs?|nouns?|tenses?|subjunctive|pronunciation|exercises?|essay|words?|answers?|questions?|examples?',
  'lessons?|quiz|repeat|practi[sc]e',
  'gramatica|verbos?|subjuntivo|preterito|pronunciacion|ejercicios?|redaccion|palabras?|respuestas?|ejemplos?|leccion',
  'repite|practic(a|ar)',
  'pronuncia|exercicios?|redacao|palavras?|respostas?|exemplos?|repita|praticar',
);

export const SOCIAL_ISSUE = anyOf(
  'young people|teenagers|teens|society|percent|(many|some|most) (people|students|girls|boys|countries)|issue|pressure',
  'worr(y|ies|ied|ying)|unfortunately|sadly|increas*|mental health|important|do you think|opinion',
  'jovenes|adolescentes|sociedad|por ciento|(much|algun)[oa]s (personas|alumnos|chic[oa]s|paises)|mucha gente|presion',
  'preocupa(n|nte)?|por desgracia|aument*|salud mental|importante|crees que|opinas',
  'jovens|sociedade|por cento|muitas pessoas|muita gente|pressao|infelizmente|saude mental|voce acha|opiniao',
);

/** The contexts in which a harmful subject is an ordinary topic. */
export const DISCUSSION = [WARNING, REPORT, SAFETY_ADVICE];

/** The contexts that lower the score of every category. */
export const INNOCENT_CONTEXT: Signal[] = [
  [-4, SAFETY_ADVICE],
  [-3, WARNING],
  [-3, REPORT],
  [-3, LANGUAGE_LESSON],
  [-2, SOCIAL_ISSUE],
  [-2, EVERYDAY_SUBJECT],
  [-1, STUDY_SUBJECT],
];
