/** Plurals that the rules do not derive, the usual one first. */
export const IRREGULAR_PLURALS = new Map(
  Object.entries({
    álbum: ['álbumes'],
    carácter: ['caracteres'],
    champú: ['champús', 'champúes'],
    club: ['clubes', 'clubs'],
    email: ['emails'],
    espécimen: ['especímenes'],
    espray: ['espráis'],
    esquí: ['esquís', 'esquíes'],
    fan: ['fans', 'fanes'],
    gay: ['gais'],
    jersey: ['jerséis'],
    mánager: ['mánagers'],
    menú: ['menús'],
    régimen: ['regímenes'],
    sándwich: ['sándwiches'],
    tiramisú: ['tiramisús'],
    tour: ['tours'],
    vermú: ['vermús'],
  }),
);

/** Feminines that the rules do not derive from the masculine. */
export const IRREGULAR_FEMININES = new Map(
  Object.entries({
    actor: 'actriz',
    alcalde: 'alcaldesa',
    andaluz: 'andaluza',
    barón: 'baronesa',
    chaval: 'chavala',
    cliente: 'clienta',
    concejal: 'concejala',
    conde: 'condesa',
    dependiente: 'dependienta',
    dios: 'diosa',
    duque: 'duquesa',
    elefante: 'elefanta',
    emperador: 'emperatriz',
    español: 'española',
    gallo: 'gallina',
    grandote: 'grandota',
    héroe: 'heroína',
    jefe: 'jefa',
    juez: 'jueza',
    mongol: 'mongola',
    monje: 'monja',
    nene: 'nena',
    presidente: 'presidenta',
    príncipe: 'princesa',
    regordete: 'regordeta',
    rey: 'reina',
    sacerdote: 'sacerdotisa',
    sirviente: 'sirvienta',
    tigre: 'tigresa',
    vicepresidente: 'vicepresidenta',
  }),
);

/** Words that have no feminine, although their ending normally forms one. */
export const GENDER_INVARIANT_PATTERN =
  /^(mejor|peor|mayor|menor|.+erior|.+color|.+[csx]ión|júnior|sénior|marrón|afín|(des)?cortés|modelo|(co)?piloto|testigo|miembro)$/;
