import type { MessageGroup } from '@/i18n/messageGroup';

export const conjugator = {
  title: { en: 'Conjugator', es: 'Conjugador', pt: 'Conjugador' },
  search: { en: 'Verb, form or meaning', es: 'Verbo, forma o significado', pt: 'Verbo, forma ou significado' },
  recent: { en: 'Recent', es: 'Recientes', pt: 'Recentes' },
  unknown: { en: "We don't know that verb", es: 'No conocemos ese verbo', pt: 'Não conhecemos esse verbo' },
  unknownBody: {
    en: 'Check the spelling, or search by its meaning.',
    es: 'Revisa la ortografía o busca por su significado.',
    pt: 'Confira a grafia ou busque pelo significado.',
  },
  suggestions: { en: 'Did you mean', es: 'Quizá buscabas', pt: 'Você quis dizer' },
  regular: {
    en: 'Regular. Any spelling change is highlighted.',
    es: 'Regular. Si hay cambios ortográficos, están resaltados.',
    pt: 'Regular. As mudanças de grafia, se houver, estão destacadas.',
  },
  irregular: {
    en: 'Irregular. The letters that break the pattern are highlighted.',
    es: 'Irregular. Las letras que rompen el modelo están resaltadas.',
    pt: 'Irregular. As letras que fogem do padrão estão destacadas.',
  },
  missingTense: {
    en: "This verb isn't used in that tense.",
    es: 'Este verbo no se usa en ese tiempo.',
    pt: 'Este verbo não é usado nesse tempo.',
  },
  drill: { en: 'Drill this verb', es: 'Practicar este verbo', pt: 'Treinar este verbo' },
} satisfies MessageGroup;
