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
  extraMinutes: {
    en: 'Extra minutes: {{minutes}}',
    es: 'Minutos extra: {{minutes}}',
    pt: 'Minutos extras: {{minutes}}',
  },
  extraMinutesDetail: {
    en: 'They never expire, and are used after your monthly minutes.',
    es: 'No caducan y se usan después de los minutos del mes.',
    pt: 'Eles nunca expiram e são usados depois dos minutos do mês.',
  },
  buyMinutes: {
    en: 'Buy {{minutes}} minutes · {{price}}',
    es: 'Comprar {{minutes}} minutos · {{price}}',
    pt: 'Comprar {{minutes}} minutos · {{price}}',
  },
  buyPremium: {
    en: 'Get Premium · {{price}} a month',
    es: 'Obtener Premium · {{price}} al mes',
    pt: 'Assinar Premium · {{price}} por mês',
  },
  renewalTerms: {
    en: 'Renews each month until you cancel.',
    es: 'Se renueva cada mes hasta que canceles.',
    pt: 'Renova todo mês até você cancelar.',
  },
  subscriptionBought: {
    en: 'Welcome to Premium. ¡Gracias!',
    es: 'Ya tienes Premium. ¡Gracias!',
    pt: 'Agora você tem o Premium. ¡Gracias!',
  },
  consumableBought: {
    en: 'Your minutes have been added. ¡A hablar!',
    es: 'Ya tienes tus minutos. ¡A hablar!',
    pt: 'Seus minutos foram adicionados. ¡A hablar!',
  },
  interrupted: {
    en: 'Your purchase is safe. It will be added as soon as the app reaches the server.',
    es: 'Tu compra está a salvo. Se añadirá en cuanto la aplicación conecte con el servidor.',
    pt: 'Sua compra está segura. Ela será adicionada assim que o aplicativo se conectar ao servidor.',
  },
  storeClosed: {
    en: "The store isn't available right now.",
    es: 'La tienda no está disponible ahora.',
    pt: 'A loja não está disponível agora.',
  },
  purchases: { en: 'Purchases', es: 'Compras', pt: 'Compras' },
  restore: { en: 'Restore purchases', es: 'Restaurar compras', pt: 'Restaurar compras' },
  restored: { en: 'Your purchases are up to date.', es: 'Tus compras están al día.', pt: 'Suas compras estão em dia.' },
  nothingToRestore: {
    en: 'This store account has nothing to restore.',
    es: 'Esta cuenta de la tienda no tiene nada que restaurar.',
    pt: 'Esta conta da loja não tem nada para restaurar.',
  },
  manage: { en: 'Manage subscription', es: 'Gestionar la suscripción', pt: 'Gerenciar assinatura' },
  activeStatus: {
    en: 'Premium renews on {{date}}',
    es: 'Premium se renueva el {{date}}',
    pt: 'O Premium renova em {{date}}',
  },
  cancelledStatus: {
    en: 'Cancelled. Premium lasts until {{date}}',
    es: 'Cancelada. Tienes Premium hasta el {{date}}',
    pt: 'Cancelada. O Premium vale até {{date}}',
  },
  expiredStatus: {
    en: 'Your subscription has ended',
    es: 'Tu suscripción ha terminado',
    pt: 'Sua assinatura terminou',
  },
  otherStore: {
    en: 'Manage it in the store where you bought it.',
    es: 'Gestiónala en la tienda donde la compraste.',
    pt: 'Gerencie na loja em que você a comprou.',
  },
  terms: { en: 'Terms of use', es: 'Condiciones de uso', pt: 'Termos de uso' },
  privacy: { en: 'Privacy policy', es: 'Política de privacidad', pt: 'Política de privacidade' },
  paidFeature: { en: 'Part of Premium', es: 'Incluido en Premium', pt: 'Incluído no Premium' },
} satisfies MessageGroup;
