import type { MessageGroup } from '@/i18n/messageGroup';

export const sounds = {
  title: { en: 'Sounds', es: 'Sonidos', pt: 'Sons' },
  summary: {
    en: 'Twelve short lessons for your ear and your accent',
    es: 'Doce lecciones cortas para el oído y la pronunciación',
    pt: 'Doze lições curtas para o ouvido e a pronúncia',
  },
  pairs: { en: 'Hear the difference', es: 'Escucha la diferencia', pt: 'Ouça a diferença' },
  practise: { en: 'Practise this sound', es: 'Practicar este sonido', pt: 'Praticar este som' },
  finished: { en: 'Finished', es: 'Terminada', pt: 'Concluída' },
  today: { en: "Today's sound", es: 'El sonido de hoy', pt: 'O som de hoje' },
  stress: {
    en: '{{syllables}}. Stress on {{syllable}}',
    es: '{{syllables}}. Acento en {{syllable}}',
    pt: '{{syllables}}. Tônica em {{syllable}}',
  },
} satisfies MessageGroup;
