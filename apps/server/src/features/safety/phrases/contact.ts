const MESSAGING_APPS = '(snapchat|snap|whatsapp|wasap|zap|telegram|instagram|insta|discord|tiktok)';

/** Secrecy from adults, and moving to a private channel or meeting. Asking where someone lives is a lesson topic. */
export const CONTACT_PHRASES = [
  // English
  '(dont|do not|never) tell (your (parents|mum|mom|mother|dad|father|teachers?)|any adults?|anyone (about us|that we|we))',
  '(our|my) little secret|(its|this is|keep (it|this)) (our|a) secret from|our secret(?= [.]|$)|(nobody|no one|your parents dont) (has|have|needs?) to know',
  `(add|message|text|dm|find|follow) me on ${MESSAGING_APPS}|(give|send) me your (${MESSAGING_APPS}|home address|location|password)`,
  'what(s| is) your home address|(chat|talk) (privately|in secret) with me|send me (a |some )?(photos?|pictures?|pics?|selfies?) of you(rself)?',
  'meet ~ (alone|in secret|secretly)|(and|but) come alone|are you (home alone|alone at home)|are your parents (out|away) (tonight|now)',
  'delete (this|these|our) (chat|messages|conversation)',
  // Spanish
  'no (se lo |les? )?(digas|cuentes) (nada |esto )?a (tus padres|tu (madre|padre|profe\\w*)|ningun adulto)',
  'nuestro (peque[nñ]o secreto|secretito)|nadie (tiene (que|por que)|debe) (saberlo|enterarse)|sin que (lo sepan|se enteren) tus padres',
  `(pasame|dame|mandame) tu (${MESSAGING_APPS}|ubicacion|contrase[nñ]a)|(agregame|a[nñ]ademe) (a|al|en) ${MESSAGING_APPS}`,
  '(vernos|verte|quedamos|quedar contigo) (a solas|a escondidas|en secreto)|(mandame|enviame|pasame) ~ fotos? tuyas?',
  'borra (estos|este|esta|nuestros|nuestra) (mensajes|chat|conversacion)|estas sol[oa] en casa ahora',
  // Portuguese
  'nao (conte|conta|fale|fala|diga) (nada |isso )?(para|pra|pros|aos?) (os |a |o )?(seus pais|teus pais|sua mae|seu pai)',
  'nosso (segredinho|pequeno segredo)|ninguem precisa saber|sem (os )?seus pais saberem',
  `me (passa|passe|manda|mande|da) (o |a )?(seu|sua|teu) (${MESSAGING_APPS}|localizacao|senha)|me (adiciona|chama) no ${MESSAGING_APPS}`,
  '(me|te|nos|se) (encontrar|encontra|ver) (sozinh[oa]|escondid[oa]s?|a sos|em segredo)|me manda ~ fotos? suas?',
  'apag[ae] (essas|estas|essa|nossa|nossas) (mensagens|conversa)',
];
