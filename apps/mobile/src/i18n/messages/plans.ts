import type { MessageGroup } from '../messageGroup';

export const plans = {
  title: { en: 'Plans', es: 'Planes', pt: 'Planos' },
  free: { en: 'Free', es: 'Gratis', pt: 'Grátis' },
  premium: { en: 'Premium', es: 'Premium', pt: 'Premium' },
  class: { en: 'Class', es: 'Clase', pt: 'Turma' },
  current: { en: '{{plan}} · your plan', es: '{{plan}} · tu plan', pt: '{{plan}} · seu plano' },
  compare: { en: 'Each month', es: 'Cada mes', pt: 'Por mês' },
  allowance: {
    en: '{{interactions}} coach interactions, {{minutes}} minutes of live talk and {{images}} pictures',
    es: '{{interactions}} interacciones con el tutor, {{minutes}} minutos de conversación y {{images}} imágenes',
    pt: '{{interactions}} interações com o tutor, {{minutes}} minutos de conversa e {{images}} imagens',
  },
  freeDetail: {
    en: 'The whole course, with ads. 3 skill tasks a week.',
    es: 'Todo el curso, con anuncios. 3 tareas de destrezas a la semana.',
    pt: 'O curso inteiro, com anúncios. 3 tarefas de habilidades por semana.',
  },
  premiumDetail: {
    en: 'Unlimited skill tasks, music and news. No ads.',
    es: 'Tareas de destrezas ilimitadas, música y noticias. Sin anuncios.',
    pt: 'Tarefas de habilidades ilimitadas, música e notícias. Sem anúncios.',
  },
  classDetail: {
    en: "With your teacher's code. Unlimited skill tasks, music and school mode. No ads.",
    es: 'Con el código de tu profesor. Tareas de destrezas ilimitadas, música y modo escolar. Sin anuncios.',
    pt: 'Com o código do seu professor. Tarefas de habilidades ilimitadas, música e modo escolar. Sem anúncios.',
  },
  interactions: { en: 'Coach interactions', es: 'Interacciones con el tutor', pt: 'Interações com o tutor' },
  liveSeconds: { en: 'Live talk minutes', es: 'Minutos de conversación', pt: 'Minutos de conversa' },
  images: { en: 'Pictures', es: 'Imágenes', pt: 'Imagens' },
  skillTasks: { en: 'Skill tasks', es: 'Tareas de destrezas', pt: 'Tarefas de habilidades' },
  unlimited: { en: 'Unlimited', es: 'Sin límite', pt: 'Sem limite' },
  remaining: {
    en: '{{remaining}} of {{limit}} left · resets on {{date}}',
    es: 'Disponibles: {{remaining}} de {{limit}} · se renueva el {{date}}',
    pt: 'Disponíveis: {{remaining}} de {{limit}} · renova em {{date}}',
  },
} satisfies MessageGroup;
