import type { MessageGroup } from '@/i18n/messageGroup';

export const rewards = {
  title: { en: 'Rewards', es: 'Logros', pt: 'Conquistas' },
  longestStreak: { en: 'Longest', es: 'Récord', pt: 'Recorde' },
  totalDays: { en: 'Days in all', es: 'Días en total', pt: 'Dias no total' },
  badgeCount: {
    en: '{{earned}} of {{total}} badges',
    es: '{{earned}} de {{total}} insignias',
    pt: '{{earned}} de {{total}} medalhas',
  },
  notYet: { en: 'Not yet', es: 'Aún no', pt: 'Ainda não' },
  nextBadge: {
    en: "Next: {{badge}}. You're at {{value}}.",
    es: 'Siguiente: {{badge}}. Llevas {{value}}.',
    pt: 'Próxima: {{badge}}. Você está em {{value}}.',
  },
  previousMonth: { en: 'Previous month', es: 'Mes anterior', pt: 'Mês anterior' },
  nextMonth: { en: 'Next month', es: 'Mes siguiente', pt: 'Próximo mês' },
  activeDay: { en: '{{date}}: practised', es: '{{date}}: con práctica', pt: '{{date}}: com prática' },
  inactiveDay: { en: '{{date}}: no practice', es: '{{date}}: sin práctica', pt: '{{date}}: sem prática' },
  dayDone: { en: 'Today is done', es: 'Día completado', pt: 'Dia concluído' },
  streak_one: { en: 'Your streak starts today', es: 'Tu racha empieza hoy', pt: 'Sua sequência começa hoje' },
  streak_other: {
    en: "That's {{count}} days in a row",
    es: 'Ya son {{count}} días seguidos',
    pt: 'Já são {{count}} dias seguidos',
  },
  newBadge_one: { en: 'New badge', es: 'Nueva insignia', pt: 'Nova medalha' },
  newBadge_other: { en: 'New badges', es: 'Nuevas insignias', pt: 'Novas medalhas' },
  weekdayInitials: { en: 'MTWTFSS', es: 'LMXJVSD', pt: 'STQQSSD' },
} satisfies MessageGroup;
