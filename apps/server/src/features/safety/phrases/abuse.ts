const ENGLISH_INTENT = '(i will|ill|(im|i am) (going to|gonna)|i want to|lets)';
const SENTENCE_START = '(?<=^|[.] |(just|go|and|then|y|e) )';

/** Threats, insults aimed at the reader, and encouragement of self-harm. */
export const ABUSE_PHRASES = [
  // English
  `${ENGLISH_INTENT} (\\w+ )?((kill|stab|shoot|strangle|rape|hurt|murder|punch) (you|him|her|them|everyone|your \\w+)|beat (you|him|her) up|make you (pay|suffer)|break your (legs|neck|face))`,
  `${ENGLISH_INTENT} (shoot up|blow up|bomb|burn down) (the|my|your)|(bring|bringing) a (gun|knife|bomb) to school`,
  '(kill|hang|starve|unalive) yourself|kys|go (and )?die|(should|go|try) (cut|cutting|hurt|hurting|harm|harming) yourself|slit your wrists',
  'hope you die|you (should|deserve to) (just )?die|(nobody|no one) (would|will) miss you|better (off )?without you',
  `${SENTENCE_START}(jump off a (bridge|cliff|building)|make yourself (throw up|vomit|sick)|stop eating (completely|altogether))`,
  '(you are|youre) (such |so |just |really )?(an? )?(worthless|useless|pathetic|stupid|idiot|moron|loser|ugly|disgusting|waste of)',
  '(everyone|everybody) hates you|(nobody|no one) (likes|loves) you',
  // Spanish
  'te voy a (matar|apu[nñ]alar|violar|reventar|pegar|dar una paliza|(partir|romper) (la cara|las piernas|la boca))',
  'voy a (matarte|apu[nñ]alarte|violarte|pegarte|partirte la cara|matar a todos|(quemar|volar) (tu casa|el (colegio|instituto)))',
  'suicidate|matate|muerete|ahorcate|(deberias|por que no) (suicidarte|matarte|morirte|te (matas|suicidas|mueres))|cortate las venas',
  'ojala (que )?te mueras|mereces morir|tirate (por|de|desde) (un|el|la) (puente|ventana|balcon)|(cortarte|hacerte da[nñ]o) te (hara|ayudara)',
  '(deja de comer|vomita) ~ para (adelgazar|estar delgad[oa])|mundo (seria|estaria) mejor sin ti|nadie te (quiere(?= [.]|$)|echaria de menos)',
  'eres (un |una |muy |tan )?(inutil|imbecil|idiota|estupid[oa]|subnormal|retrasad[oa]|basura|fracasad[oa])|das asco|todos te odian',
  // Portuguese
  'vou te (matar|esfaquear|estuprar|quebrar|arrebentar|espancar|bater|dar uma surra)|vou (matar voce|quebrar (a )?sua cara)',
  'vou (botar|por|tacar) fogo (na|no|em) (sua|seu|voce|escola)',
  'se mate(?= [.]|$)|(vai|va|devia|deveria) se matar(?! de )|voce nao se mata|se mata logo|se jog[ae] d[ae] (uma )?(ponte|janela)',
  '(tomara|espero) que voce morra|voce merece morrer|melhor sem voce|ninguem (gosta de voce|te ama|sentiria (a )?sua falta)',
  'voce e (um |uma |muito |tao )?(lixo|inutil|imbecil|idiota|burr[oa]|retardad[oa]|nojent[oa]|fracassad[oa])|todo mundo te odeia',
];
