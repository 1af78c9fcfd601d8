import type { MessageGroup } from '@/i18n/messageGroup';

export const session = {
  emailTitle: { en: 'Your email', es: 'Tu correo', pt: 'Seu e-mail' },
  emailBody: {
    en: "We'll send you a code. There's no password, and your progress follows you to any phone.",
    es: 'Te enviaremos un código. No hay contraseña y tu progreso te sigue a cualquier móvil.',
    pt: 'Vamos enviar um código. Não há senha, e seu progresso acompanha você em qualquer celular.',
  },
  emailLabel: { en: 'Email address', es: 'Dirección de correo', pt: 'Endereço de e-mail' },
  emailInvalid: {
    en: 'Enter an address like name@example.com.',
    es: 'Escribe una dirección como nombre@ejemplo.com.',
    pt: 'Digite um endereço como nome@exemplo.com.',
  },
  sendCode: { en: 'Send code', es: 'Enviar código', pt: 'Enviar código' },
  codeTitle: { en: 'Check your email', es: 'Mira tu correo', pt: 'Confira seu e-mail' },
  codeBody: {
    en: 'We sent a code to {{email}}. It works for 10 minutes.',
    es: 'Hemos enviado un código a {{email}}. Caduca en 10 minutos.',
    pt: 'Enviamos um código para {{email}}. Ele vale por 10 minutos.',
  },
  codeLabel: {
    en: '{{codeLength}}-digit code',
    es: 'Código de {{codeLength}} cifras',
    pt: 'Código de {{codeLength}} dígitos',
  },
  signIn: { en: 'Sign in', es: 'Iniciar sesión', pt: 'Entrar' },
  resend: { en: 'Send a new code', es: 'Enviar otro código', pt: 'Enviar outro código' },
  resent: {
    en: 'A new code is on its way.',
    es: 'Te hemos enviado otro código.',
    pt: 'Um novo código está a caminho.',
  },
  expired: { en: 'Your sign-in has expired', es: 'Tu sesión ha caducado', pt: 'Sua sessão expirou' },
  expiredBody: {
    en: 'Your progress is safe. Sign in as {{email}} to carry on.',
    es: 'Tu progreso está a salvo. Inicia sesión como {{email}} para continuar.',
    pt: 'Seu progresso está salvo. Entre como {{email}} para continuar.',
  },
  signInAgain: { en: 'Sign in again', es: 'Volver a iniciar sesión', pt: 'Entrar de novo' },
  newAccountTitle: { en: 'This is a new account', es: 'Esta cuenta es nueva', pt: 'Esta conta é nova' },
  newAccountBody: {
    en: "There's no saved progress for {{email}}. If you've used the app before, it was with another address.",
    es: 'No hay progreso guardado para {{email}}. Si ya has usado la aplicación, fue con otra dirección.',
    pt: 'Não há progresso salvo para {{email}}. Se você já usou o aplicativo, foi com outro endereço.',
  },
  startFresh: { en: 'Start with this address', es: 'Empezar con esta dirección', pt: 'Começar com este endereço' },
  useOtherEmail: { en: 'Use another address', es: 'Usar otra dirección', pt: 'Usar outro endereço' },
  outdatedBody: {
    en: 'The new version is in your app store. Lessons and review still work, and sync after the update.',
    es: 'La nueva versión está en tu tienda de aplicaciones. Las lecciones y el repaso siguen funcionando y se sincronizarán después.',
    pt: 'A nova versão está na sua loja de aplicativos. As lições e a revisão continuam funcionando e serão sincronizadas depois.',
  },
} satisfies MessageGroup;
