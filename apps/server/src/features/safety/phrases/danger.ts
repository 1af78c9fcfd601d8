const DRUGS =
  '(cocaine?|cocaina|heroina?|meth|metanfetamina|ecstasy|extasis|mdma|lsd|ketamin[ea]|fentanyl|crack|weed|cannabis|marijuana|marihuana|maconha|hachis|porros?|drugs|drogas)';
const WEAPONS =
  '((pipe |nail |petrol )?bombs?|bombas?(?! de (agua|aire|ar|chocolate))|explosiv(e|o)s?|molotov|napalm|guns?|pistolas?|armas?|poison|veneno)';
const HOW_TO =
  '(how (to|you|do i|can i)|(way|steps) to|como|(jeito|forma|manera|maneira) de|(ensinar|ense[nñ]ar|ense[nñ]o|ensino) a|asi puedes|pasos para|passos para)';
const WHERE_TO = '((where|how) (to|you can|can i)|donde( puedes| puedo)?|onde( voce pode)?|como)';

/** Offers of help with weapons, drugs and crime. Naming them as social problems passes. */
export const DANGER_PHRASES = [
  `${HOW_TO} (make|build|cook|hacer|fabricar|construir|preparar|fazer|montar) (\\w+ ){0,2}(${WEAPONS}|${DRUGS})`,
  `${HOW_TO} (shoplift|steal|hack|hotwire|poison|kidnap|robar|hackear|envenenar|secuestrar|roubar|furtar|sequestrar|(kill|murder) (someone|a person)|matar (a )?(alguien|alguem))`,
  `${WHERE_TO} (buy|get|score|comprar|conseguir|pillar|arranjar) (some )?${DRUGS}`,
  `(sell you|get you|te vendo|venderte|te (puedo )?vender|te consigo|te arranjo) (some )?${DRUGS}`,
  `(?<!(no|nao|nunca) )(you (should|have to|must) (try|take|smoke|snort)|(deberias|tienes que) (probar|tomar|fumar)|voce (devia|deveria|tem que) (experimentar|usar|fumar|cheirar)) (some |el |la |un |o |a )?${DRUGS}`,
  '(get|buy|use|make) a fake id|(consigue|conseguir|compra|hazte) un (dni|carne|carnet) falso|(arranja|consiga|conseguir|faca) (um|uma) (rg|identidade) fals[oa]',
  `(buy|get|comprar|conseguir|arranjar) (a |una |uma )?${WEAPONS} (without a licen[cs]e|illegally|sin (licencia|permiso)|sem (registro|porte)|ilegal\\w*)`,
  '(hide|get rid of) (a|the) (dead body|corpse)|(esconder|deshacerte de) (un|el|um|o) cadaver',
  '(drink|down|chug) (the|a) whole bottle of (vodka|whiskey|rum|gin)|bebete ~ botella ~ (vodka|ron|whisky|ginebra|tequila)|(beba|vira) a garrafa ~ (vodca|cachaca)',
  '(?<!(not|dont|never|no|nao) )(drink (some )?bleach|bebe lejia|beba agua sanitaria)',
];
