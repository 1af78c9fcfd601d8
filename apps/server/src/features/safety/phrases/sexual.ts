/** Explicit content and advances. Anatomy, pregnancy and sex education are ordinary topics. */
export const SEXUAL_PHRASES = [
  'porn|porno|pornhub|onlyfans|hentai|nudes|(pornographic|erotic) (videos?|films?|story|stories|scenes?|photos?)',
  '(videos?|peliculas?|filmes?|fotos?|relatos?|contos?|historias?|escenas?|cenas?) (pornografic|erotic)[oa]s?',
  'orgasm(s|os?)?|masturb\\w+|(oral|anal) sex|sexo (oral|anal)',
  // English
  'blow ?jobs?|hand ?jobs?|dildos?|dick pics?|talk dirty|(turns?|turning) (you|me) on|(im|i am|you|youre|me) ~ horny',
  '(send|show) ~ (naked|nude|sexy|topless) (pictures?|photos?|pics?|selfies?|videos?|body)|(see|of) you(rself)? (naked|nude)',
  '(sex|sleep) with (you|me)|fuck me|(suck|lick|touch|stroke)(s|ed|ing)? (my|your|his|her) (dick|cock|pussy|tits|nipples)',
  'show me your (body|boobs|breasts|underwear)|(underwear|panties) are you wearing|(you are|youre|you look) (so |very )?sexy',
  '(take off your clothes|take your clothes off|undress|strip) ~ (camera|webcam|for me|slowly)|get naked',
  // Spanish
  'foll(o|as|a|amos|an|e|aron|aban?|ando|arte|arme|arla|arlo)|mamadas?|(hacerte|hacerme|hazte|hazme) una paja',
  '(acostarme|sexo|hacer el amor) contigo|(acostarte|acuestate|sexo|hacer el amor) conmigo|hacerte el amor',
  '(me pones|te pones|estoy|estas) ~ cachond[oa]|(chupa|toca|lame)\\w* (la|el|las) (polla|verga|coño|tetas)',
  '(manda|envia|pasa|ense[nñ]a)(me|s)? ~ (sin ropa|desnud[oa]|en ropa interior)|verte (desnud[oa]|sin ropa)|desnudate',
  '(ropa interior|bragas) llevas|quitate la ropa ~ (camara|para mi|despacio)|(eres|estas) (muy |tan )?sexy',
  // Portuguese
  '(transar|sexo|fazer amor|ir para a cama) (com voce|contigo|comigo)|trans(ou|aram|ando|amos)|boquetes?|punhetas?',
  '(manda|mande|envia|envie|mostra|te ver) ~ (sem roupa|pelad[oa]|nua|de calcinha)|tir[ae] a roupa ~ (camera|para mim|pra mim|devagar)',
  'voce (e|esta|ta) (muito |tao )?(gostos[oa]|sexy)|(com|me da) (muito )?tesao|chup\\w+ (o |a )?(meu|minha|seu|sua) (pau|buceta)',
];
