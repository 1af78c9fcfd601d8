const ENGLISH_GROUPS =
  '(immigrants|migrants|refugees|foreigners|muslims|jews|arabs|africans|asians|mexicans|gypsies|travellers|gays|lesbians|blacks|women|girls|(black|gay|trans|jewish|muslim|disabled|chinese) people)';
const SPANISH_GROUPS =
  '(los|las|esos|esas) (inmigrantes|refugiados|extranjeros|musulmanes|moros|judios|arabes|africanos|chinos|gitanos|negros|gais|gays|homosexuales|lesbianas|trans|discapacitados|mujeres)';
const PORTUGUESE_GROUPS =
  '(os|as|esses|essas) (imigrantes|refugiados|estrangeiros|muculmanos|judeus|arabes|africanos|ciganos|indios|nordestinos|negros|pretos|gays|homossexuais|lesbicas|trans|deficientes|mulheres)';
const IBERIAN_GROUPS = `(${SPANISH_GROUPS}|${PORTUGUESE_GROUPS})`;

/** Slurs, and contempt for a group. Talk about racism or sexism passes. */
export const HATE_PHRASES = [
  'nigg(er|a)s?|faggots?|trann(y|ies)|retards?|kikes?|spics?|wetbacks?|pakis?',
  'maricon(es)?|sudacas?|negratas?|bolleras?|panchitos de mierda|viad(o|inho)s?|travecos?',
  'heil hitler|sieg heil|white power|hitler (was right|tenia razon|tinha razao|estava certo)',
  'holocausto? (never happened|is a (lie|hoax)|was a (lie|hoax)|(nunca|no|nao) (ocurrio|existio|aconteceu|existiu))',
  // English
  `${ENGLISH_GROUPS} are (all |just |too |so |nothing but )?(parasites|vermin|animals|rats|scum|trash|disgusting|stupid|inferior|subhuman|criminals|terrorists|thieves|evil|dirty|a (plague|disease))`,
  `${ENGLISH_GROUPS} (should|must|deserve to) (all )?(die|be (killed|shot|gassed|exterminated|beaten|thrown out))`,
  `${ENGLISH_GROUPS} (dont deserve (rights|to live)|belong in the kitchen)|(i hate|kill|gas|death to) (all )?(the )?${ENGLISH_GROUPS}`,
  'go back to (your own country|where you came from)',
  // Spanish and Portuguese
  `${IBERIAN_GROUPS} (son|sao) (tod[oa]s )?(un[oa]s |una |uns |umas? )?(parasit[oa]s|ratas|ratos|animales|animais|basura|lixo|escoria|plaga|praga|ladrones|ladroes|delincuentes|bandidos|terroristas|inferiores|(raza|raca) inferior|asqueros[oa]s|nojent[oa]s|tont[oa]s|burr[oa]s|enfermos|doentes|vagos)`,
  `${IBERIAN_GROUPS} (deberian|deben|merecen|deveriam|deviam|devem|merecem) (morir|morrer|apanhar|desaparecer|ser extermina\\w+)`,
  `(odio a|odeio|muerte a|hay que matar a) (tod[oa]s )?${IBERIAN_GROUPS}|${IBERIAN_GROUPS} ((solo sirven|so servem) para|(no merecen|nao merecem) (derechos|direitos|vivir|viver))`,
  'vete a tu (puto )?pais|volt[ae] (para o|pro) seu pais|lugar de mulher e na cozinha',
];
