import type { MessageGroup } from '@/i18n/messageGroup';

export const onboarding = {
  pitch: {
    en: 'Five minutes a day, with a coach who marks your Spanish and remembers what you find hard.',
    es: 'Cinco minutos al día, con un tutor que corrige tu español y recuerda lo que te cuesta.',
    pt: 'Cinco minutos por dia, com um tutor que corrige seu espanhol e lembra o que é difícil para você.',
  },
  start: { en: 'Get started', es: 'Empezar', pt: 'Começar' },
  haveAccount: { en: 'I already have an account', es: 'Ya tengo una cuenta', pt: 'Já tenho uma conta' },
  goalTitle: { en: 'Why Spanish?', es: '¿Por qué español?', pt: 'Por que espanhol?' },
  goalBody: {
    en: 'Lessons for your goal come first.',
    es: 'Las lecciones para tu objetivo van primero.',
    pt: 'As lições para o seu objetivo vêm primeiro.',
  },
  levelTitle: { en: 'How much do you know?', es: '¿Cuánto sabes?', pt: 'Quanto você sabe?' },
  levelBody: {
    en: 'A rough guess is fine. Ten quick questions will check it.',
    es: 'Basta con una idea aproximada. Lo comprobaremos con diez preguntas rápidas.',
    pt: 'Um palpite já serve. Dez perguntas rápidas vão confirmar.',
  },
  quizTitle: { en: 'Placement quiz', es: 'Prueba de nivel', pt: 'Teste de nível' },
  questionNumber: {
    en: 'Question {{number}} of {{total}}',
    es: 'Pregunta {{number}} de {{total}}',
    pt: 'Pergunta {{number}} de {{total}}',
  },
  resultTitle: { en: 'Your level', es: 'Tu nivel', pt: 'Seu nível' },
  resultBody: {
    en: 'Your lessons and your coach start here. You can change the level in Settings at any time.',
    es: 'Tus lecciones y tu tutor empiezan aquí. Puedes cambiar el nivel en Ajustes cuando quieras.',
    pt: 'Suas lições e seu tutor começam aqui. Você pode mudar o nível nas Configurações quando quiser.',
  },
  startAt: { en: 'Start at {{level}}', es: 'Empezar en {{level}}', pt: 'Começar no {{level}}' },
  restoring: { en: 'Getting your progress', es: 'Recuperando tu progreso', pt: 'Buscando seu progresso' },
  fromZero: { en: "I'm starting from zero", es: 'Empiezo de cero', pt: 'Estou começando do zero' },
  fromZeroDetail: {
    en: 'No quiz. Go straight to lesson 1',
    es: 'Sin prueba: directo a la lección 1',
    pt: 'Sem teste: direto para a lição 1',
  },
  tripDateTitle: { en: 'When is your trip?', es: '¿Cuándo es tu viaje?', pt: 'Quando é a sua viagem?' },
  examDateTitle: { en: 'When is your exam?', es: '¿Cuándo es tu examen?', pt: 'Quando é o seu exame?' },
  dateBody: {
    en: "We'll count down to it with you. You can set it later, too.",
    es: 'Contaremos los días contigo. También puedes poner la fecha más tarde.',
    pt: 'Vamos contar os dias com você. Também dá para definir depois.',
  },
  noDate: { en: "I don't know yet", es: 'Todavía no lo sé', pt: 'Ainda não sei' },
  startLower: { en: 'Or start lower', es: 'O empieza más abajo', pt: 'Ou comece mais abaixo' },
} satisfies MessageGroup;
