import type { SimpleTense } from './endings';
import type { Tense } from '../types';

/** Replaces the last occurrence of `from` in the stem. */
interface StemChange {
  from: string;
  /** The replacement where the stem is stressed: duermo. */
  stressed: string;
  /** The replacement before an ending that has no stressed i: durmió, durmamos. Only -ir verbs have one. */
  raised?: string;
}

/** What a family of verbs does differently from the regular paradigm. */
export interface VerbModel {
  stemChange?: StemChange;
  /** The end of the regular stem that the fields below replace. What precedes it is a prefix: man + teng + o. */
  root?: string;
  /** The stem of the present subjunctive and of the first person of the present. */
  subjunctiveStem?: string;
  /** The stem of the preterite and the imperfect subjunctive. */
  preteriteStem?: string;
  /** The stem of the future and the conditional. */
  futureStem?: string;
  gerund?: string;
  pastParticiple?: string;
  /** A second participle that never follows haber: bendito. */
  adjectivalParticiple?: string;
  /** Forms that no rule derives, in the format of parseRow. The rules fill each empty or omitted cell. */
  forms?: Partial<Record<SimpleTense, string>>;
  missingTenses?: Tense[];
}

const E_IE: StemChange = { from: 'e', stressed: 'ie' };
const E_IE_I: StemChange = { ...E_IE, raised: 'i' };
const E_I: StemChange = { from: 'e', stressed: 'i', raised: 'i' };
const E_ACCENTED_I: StemChange = { ...E_I, stressed: 'í' };
const O_UE: StemChange = { from: 'o', stressed: 'ue' };
const O_UE_U: StemChange = { ...O_UE, raised: 'u' };

const DECIR_STEMS: VerbModel = { root: 'dec', stemChange: E_I, subjunctiveStem: 'dig', preteriteStem: 'dij' };

export const VERB_MODELS: Record<string, VerbModel> = {
  // Listed beside another model, for a verb that is conjugated both ways.
  regular: {},

  // Stem changes
  'e-ie': { stemChange: E_IE }, // pensar
  'e-ie-i': { stemChange: E_IE_I }, // sentir
  'e-i': { stemChange: E_I }, // pedir
  'e-í': { stemChange: E_ACCENTED_I }, // reír
  'e-ye': { stemChange: { from: 'e', stressed: 'ye' } }, // errar
  'i-ie': { stemChange: { from: 'i', stressed: 'ie' } }, // adquirir
  'o-ue': { stemChange: O_UE }, // contar
  'o-ue-u': { stemChange: O_UE_U }, // dormir
  'o-üe': { stemChange: { from: 'o', stressed: 'üe' } }, // avergonzar
  'o-hue': { stemChange: { from: 'o', stressed: 'hue' } }, // oler
  'u-ue': { stemChange: { from: 'u', stressed: 'ue' } }, // jugar
  'u-uy': { stemChange: { from: 'u', stressed: 'uy', raised: 'uy' } }, // construir
  'u-úy': { stemChange: { from: 'u', stressed: 'úy', raised: 'uy' } }, // rehuir
  'ü-uy': { stemChange: { from: 'ü', stressed: 'uy', raised: 'uy' } }, // argüir

  // Accent shifts
  'i-í': { stemChange: { from: 'i', stressed: 'í' } }, // enviar, prohibir
  'u-ú': { stemChange: { from: 'u', stressed: 'ú' } }, // actuar, reunir

  // A consonant in the first person and the subjunctive
  'c-zc': { root: 'c', subjunctiveStem: 'zc' }, // conocer
  'c-zg': { root: 'c', subjunctiveStem: 'zg' }, // yacer
  'c-g': { root: 'c', subjunctiveStem: 'g' }, // yacer
  asir: { subjunctiveStem: 'g' },
  caer: { subjunctiveStem: 'ig' },
  roer: { subjunctiveStem: 'y' },

  // Irregular participles
  abrir: { root: 'br', pastParticiple: 'bierto' },
  escribir: { root: 'scrib', pastParticiple: 'scrito' },
  freír: { root: 'fre', stemChange: E_ACCENTED_I, pastParticiple: 'frito' },
  imprimir: { root: 'imprim', pastParticiple: 'impreso' },
  morir: { root: 'mor', stemChange: O_UE_U, pastParticiple: 'muerto' },
  proveer: { root: 'prove', pastParticiple: 'provisto' },
  pudrir: { root: 'pudr', pastParticiple: 'podrido' },
  romper: { root: 'romp', pastParticiple: 'roto' },
  volver: { root: 'olv', stemChange: O_UE, pastParticiple: 'uelto' },

  // Irregular stems
  andar: { root: 'and', preteriteStem: 'anduv' },
  bendecir: { ...DECIR_STEMS, adjectivalParticiple: 'dito' },
  caber: { root: 'cab', subjunctiveStem: 'quep', preteriteStem: 'cup', futureStem: 'cabr' },
  conducir: { root: 'duc', subjunctiveStem: 'duzc', preteriteStem: 'duj' },
  contradecir: { ...DECIR_STEMS, futureStem: 'dir', pastParticiple: 'dicho' },
  decir: { ...DECIR_STEMS, futureStem: 'dir', pastParticiple: 'dicho', forms: { imperativeAffirmative: '- di' } },
  hacer: {
    root: 'hac',
    subjunctiveStem: 'hag',
    preteriteStem: 'hic',
    futureStem: 'har',
    pastParticiple: 'hecho',
    forms: { preterite: 'hice - hizo', imperativeAffirmative: '- haz' },
  },
  oír: { stemChange: { from: 'o', stressed: 'oy' }, subjunctiveStem: 'ig' },
  poder: { root: 'pod', stemChange: O_UE, preteriteStem: 'pud', futureStem: 'podr', gerund: 'pudiendo' },
  poner: {
    root: 'pon',
    subjunctiveStem: 'pong',
    preteriteStem: 'pus',
    futureStem: 'pondr',
    pastParticiple: 'puesto',
    forms: { imperativeAffirmative: '- pon' },
  },
  predecir: { ...DECIR_STEMS, pastParticiple: 'dicho' },
  querer: { root: 'quer', stemChange: E_IE, preteriteStem: 'quis', futureStem: 'querr' },
  saber: { root: 'sab', subjunctiveStem: 'sep', preteriteStem: 'sup', futureStem: 'sabr', forms: { present: 'sé' } },
  salir: { root: 'sal', subjunctiveStem: 'salg', futureStem: 'saldr', forms: { imperativeAffirmative: '- sal' } },
  satisfacer: {
    root: 'fac',
    subjunctiveStem: 'fag',
    preteriteStem: 'fic',
    futureStem: 'far',
    pastParticiple: 'fecho',
    forms: { preterite: '- - fizo', imperativeAffirmative: '- faz/face' },
  },
  tener: {
    root: 'ten',
    stemChange: E_IE,
    subjunctiveStem: 'teng',
    preteriteStem: 'tuv',
    futureStem: 'tendr',
    forms: { imperativeAffirmative: '- ten' },
  },
  traer: { root: 'tra', subjunctiveStem: 'traig', preteriteStem: 'traj' },
  valer: { root: 'val', subjunctiveStem: 'valg', futureStem: 'valdr' },
  venir: {
    root: 'ven',
    stemChange: E_IE_I,
    subjunctiveStem: 'veng',
    preteriteStem: 'vin',
    futureStem: 'vendr',
    forms: { imperativeAffirmative: '- ven' },
  },

  // Irregular forms
  erguir: {
    root: 'ergu',
    stemChange: { from: 'e', stressed: 'ye', raised: 'i' },
    forms: {
      presentSubjunctive: '- - - irgamos/yergamos irgáis/yergáis',
      imperativeAffirmative: '- - - irgamos/yergamos',
    },
  },
  dar: {
    root: 'd',
    preteriteStem: 'd',
    forms: { present: 'doy', preterite: 'di - dio', presentSubjunctive: 'dé - dé', imperativeAffirmative: '- - dé' },
  },
  estar: {
    root: 'est',
    preteriteStem: 'estuv',
    forms: {
      present: 'estoy estás está - - están',
      presentSubjunctive: 'esté estés esté - - estén',
      imperativeAffirmative: '- está esté - - estén',
    },
  },
  haber: {
    root: 'hab',
    subjunctiveStem: 'hay',
    preteriteStem: 'hub',
    futureStem: 'habr',
    forms: { present: 'he has ha/hay hemos - han has', imperativeAffirmative: '- he/habe - - - - he/habe' },
  },
  ir: {
    subjunctiveStem: 'vay',
    preteriteStem: 'fu',
    gerund: 'yendo',
    forms: {
      present: 'voy vas va vamos vais van vas',
      preterite: 'fui - fue',
      imperfect: 'iba ibas iba íbamos ibais iban',
      imperativeAffirmative: '- ve - vamos/vayamos - - andá',
    },
  },
  ser: {
    root: 's',
    subjunctiveStem: 'se',
    preteriteStem: 'fu',
    forms: {
      present: 'soy eres es somos sois son sos',
      preterite: 'fui - fue',
      imperfect: 'era eras era éramos erais eran',
      imperativeAffirmative: '- sé - - - - sé',
    },
  },
  // The monosyllables are listed so that compounds keep their stress: prevés, prevé, prevén.
  ver: {
    root: 'v',
    subjunctiveStem: 've',
    pastParticiple: 'visto',
    forms: {
      present: '- ves ve - - ven',
      imperfect: 'veía veías veía veíamos veíais veían',
      imperativeAffirmative: '- ve',
    },
  },

  // Defective verbs
  soler: {
    stemChange: O_UE,
    missingTenses: ['future', 'conditional', 'imperativeAffirmative', 'imperativeNegative'],
  },
};
