import type { MessageGroup } from '@/i18n/messageGroup';

export const score = {
  title: { en: 'Your score', es: 'Tu puntuación', pt: 'Sua pontuação' },
  summary: {
    en: 'Its three parts, and how to raise them',
    es: 'Sus tres partes y cómo subirlas',
    pt: 'As três partes e como aumentá-las',
  },
  outOf1000: { en: 'Out of 1000', es: 'Sobre 1000', pt: 'De 1000' },
  introduction: {
    en: "It measures your Spanish now, so it can go down as well as up. A part that you haven't tried counts as 0.",
    es: 'Mide tu español de ahora, así que puede subir y bajar. Una parte que no hayas probado cuenta como 0.',
    pt: 'Ela mede seu espanhol de agora, então pode subir e descer. Uma parte que você ainda não fez conta como 0.',
  },
  weight: {
    en: '{{percent}}% of your score.',
    es: 'El {{percent}} % de tu puntuación.',
    pt: '{{percent}}% da sua pontuação.',
  },
  retention: { en: 'Memory', es: 'Memoria', pt: 'Memória' },
  retentionDetail: {
    en: 'The share of your reviews in the last 30 days in which you remembered the card.',
    es: 'La parte de tus repasos de los últimos 30 días en que recordaste la tarjeta.',
    pt: 'A parte das suas revisões dos últimos 30 dias em que você se lembrou do cartão.',
  },
  retentionAction: { en: 'Review your cards', es: 'Repasar tus tarjetas', pt: 'Revisar seus cartões' },
  skills: { en: 'Skills', es: 'Destrezas', pt: 'Habilidades' },
  skillsDetail: {
    en: "The average of your last 10 writing, reading and listening tasks. A day's best arcade round counts when it helps.",
    es: 'La media de tus últimas 10 tareas de escritura, lectura y escucha. La mejor ronda de juegos de cada día cuenta si la mejora.',
    pt: 'A média das suas últimas 10 tarefas de escrita, leitura e escuta. A melhor rodada de jogos de cada dia conta quando ajuda.',
  },
  skillsAction: { en: 'Do a skill task', es: 'Hacer una tarea', pt: 'Fazer uma tarefa' },
  fluency: { en: 'Fluency', es: 'Fluidez', pt: 'Fluência' },
  fluencyDetail: {
    en: 'The fluency in your latest live talk or oral exam report.',
    es: 'La fluidez de tu último informe de conversación o del examen oral.',
    pt: 'A fluência do seu último relatório de conversa ou da prova oral.',
  },
  fluencyAction: { en: 'Talk with the coach', es: 'Hablar con el tutor', pt: 'Conversar com o tutor' },
} satisfies MessageGroup;
