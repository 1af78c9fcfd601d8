import type { MessageGroup } from '@/i18n/messageGroup';

export const badges = {
  streakTitle: { en: 'Streak', es: 'Racha', pt: 'Sequência' },
  streak: { en: '{{count}} days in a row', es: '{{count}} días seguidos', pt: '{{count}} dias seguidos' },
  lessonsTitle: { en: 'Lessons', es: 'Lecciones', pt: 'Lições' },
  lessons_one: { en: 'Your first lesson', es: 'Tu primera lección', pt: 'Sua primeira lição' },
  lessons_other: {
    en: '{{count}} lessons finished',
    es: '{{count}} lecciones terminadas',
    pt: '{{count}} lições concluídas',
  },
  wordsTitle: { en: 'Words known', es: 'Palabras aprendidas', pt: 'Palavras aprendidas' },
  words: { en: '{{count}} words known', es: '{{count}} palabras aprendidas', pt: '{{count}} palavras aprendidas' },
  reviewsTitle: { en: 'Review', es: 'Repaso', pt: 'Revisão' },
  reviews_one: { en: 'Your first review', es: 'Tu primer repaso', pt: 'Sua primeira revisão' },
  reviews_other: { en: '{{count}} days of review', es: '{{count}} días de repaso', pt: '{{count}} dias de revisão' },
  chaptersTitle: { en: 'Story', es: 'Historia', pt: 'História' },
  chapters_one: { en: 'Your first chapter', es: 'Tu primer capítulo', pt: 'Seu primeiro capítulo' },
  chapters_other: { en: '{{count}} chapters read', es: '{{count}} capítulos leídos', pt: '{{count}} capítulos lidos' },
  mistakesTitle: { en: 'Mistakes resolved', es: 'Errores superados', pt: 'Erros superados' },
  mistakes_one: { en: 'Your first mistake resolved', es: 'Tu primer error superado', pt: 'Seu primeiro erro superado' },
  mistakes_other: {
    en: '{{count}} kinds of mistake resolved',
    es: '{{count}} tipos de error superados',
    pt: '{{count}} tipos de erro superados',
  },
  skillsTitle: {
    en: 'Writing, reading and listening',
    es: 'Escribir, leer y escuchar',
    pt: 'Escrita, leitura e escuta',
  },
  skills_one: {
    en: 'Your first skill task',
    es: 'Tu primera tarea de destrezas',
    pt: 'Sua primeira tarefa de habilidades',
  },
  skills_other: {
    en: '{{count}} different skill tasks',
    es: '{{count}} tareas de destrezas distintas',
    pt: '{{count}} tarefas de habilidades diferentes',
  },
  scenesTitle: { en: 'Live talk', es: 'Conversación', pt: 'Conversa' },
  scenes_one: { en: 'Your first conversation', es: 'Tu primera conversación', pt: 'Sua primeira conversa' },
  scenes_other: {
    en: '{{count}} different scenes',
    es: '{{count}} escenas distintas',
    pt: '{{count}} cenas diferentes',
  },
  examTitle: { en: 'Oral exam', es: 'Examen oral', pt: 'Exame oral' },
  exam: {
    en: '{{count}} out of 100 for an exam answer',
    es: '{{count}} sobre 100 en una respuesta del examen',
    pt: '{{count}} de 100 em uma resposta do exame',
  },
  arcadeTitle: { en: 'Arcade', es: 'Juegos', pt: 'Jogos' },
  arcade: {
    en: '{{count}} points in one round',
    es: '{{count}} puntos en una ronda',
    pt: '{{count}} pontos em uma rodada',
  },
  capsuleTitle: { en: 'Time capsule', es: 'Cápsula del tiempo', pt: 'Cápsula do tempo' },
  capsule_one: {
    en: 'Your first time capsule',
    es: 'Tu primera cápsula del tiempo',
    pt: 'Sua primeira cápsula do tempo',
  },
  capsule_other: {
    en: '{{count}} time capsule answers',
    es: '{{count}} respuestas en la cápsula',
    pt: '{{count}} respostas na cápsula',
  },
} satisfies MessageGroup;
