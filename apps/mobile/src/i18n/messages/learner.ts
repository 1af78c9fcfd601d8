import type { MessageGroup } from '@/i18n/messageGroup';

export const learner = {
  level: { en: 'Level', es: 'Nivel', pt: 'Nível' },
  travel: { en: 'Travel', es: 'Viajes', pt: 'Viagens' },
  travelDetail: {
    en: 'Order, book and find your way',
    es: 'Pedir, reservar y orientarte',
    pt: 'Pedir, reservar e se localizar',
  },
  work: { en: 'Work', es: 'Trabajo', pt: 'Trabalho' },
  workDetail: {
    en: 'Meetings, emails and interviews',
    es: 'Reuniones, correos y entrevistas',
    pt: 'Reuniões, e-mails e entrevistas',
  },
  exam: { en: 'An exam', es: 'Un examen', pt: 'Um exame' },
  examDetail: {
    en: 'School Spanish and the Leaving Cert oral',
    es: 'El español de clase y el oral del Leaving Cert',
    pt: 'O espanhol da escola e a prova oral do Leaving Cert',
  },
  general: { en: 'General interest', es: 'Interés general', pt: 'Interesse geral' },
  generalDetail: { en: 'A bit of everything', es: 'Un poco de todo', pt: 'Um pouco de tudo' },
  levelA1: { en: 'Beginner', es: 'Principiante', pt: 'Iniciante' },
  levelA1Detail: {
    en: 'I know a few words',
    es: 'Sé unas pocas palabras',
    pt: 'Sei algumas palavras',
  },
  levelA2: { en: 'Elementary', es: 'Básico', pt: 'Básico' },
  levelA2Detail: {
    en: 'I can manage simple, everyday situations',
    es: 'Me defiendo en situaciones sencillas',
    pt: 'Eu me viro em situações simples',
  },
  levelB1: { en: 'Intermediate', es: 'Intermedio', pt: 'Intermediário' },
  levelB1Detail: {
    en: 'I can tell a story and give my opinion',
    es: 'Puedo contar una historia y dar mi opinión',
    pt: 'Consigo contar uma história e dar minha opinião',
  },
  levelB2: { en: 'Upper intermediate', es: 'Intermedio alto', pt: 'Intermediário superior' },
  levelB2Detail: {
    en: 'I can discuss most things with ease',
    es: 'Hablo con soltura de casi todo',
    pt: 'Converso com facilidade sobre quase tudo',
  },
  pt: { en: 'For Portuguese speakers', es: 'Para lusohablantes', pt: 'Para quem fala português' },
  spain: { en: 'Spain', es: 'España', pt: 'Espanha' },
  spainDetail: {
    en: 'coche, zumo, móvil, vosotros',
    es: 'coche, zumo, móvil, vosotros',
    pt: 'coche, zumo, móvil, vosotros',
  },
  latinAmerica: { en: 'Latin America', es: 'América Latina', pt: 'América Latina' },
  latinAmericaDetail: {
    en: 'carro, jugo, celular, ustedes',
    es: 'carro, jugo, celular, ustedes',
    pt: 'carro, jugo, celular, ustedes',
  },
  inSpain: { en: 'In Spain', es: 'En España', pt: 'Na Espanha' },
  vulgarInLatinAmerica: {
    en: 'Avoid “{{word}}” in Latin America: in many countries it is vulgar.',
    es: 'Evita «{{word}}» en América Latina: en muchos países es vulgar.',
    pt: 'Evite “{{word}}” na América Latina: em muitos países é palavrão.',
  },
} satisfies MessageGroup;
