import type { MessageGroup } from '@/i18n/messageGroup';

export const session = {
  emailTitle: { en: 'Your email', es: 'Tu correo', pt: 'Seu e-mail' },
  emailBody: {
    en: "We'll send you a 6-digit code. There's no password, and your progress follows you to any phone.",
    es: 'Te enviaremos un código de 6 cifras. No hay contraseña y tu progreso te sigue a cualquier móvil.',
    pt: 'Vamos enviar um código de 6 dígitos. Não há senha, e seu progresso acompanha você em qualquer celular.',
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
  codeLabel: { en: '6-digit code', es: 'Código de 6 cifras', pt: 'Código de 6 dígitos' },
  signIn: { en: 'Sign in', es: 'Iniciar sesión', pt: 'Entrar' },
  resend: { en: 'Send a new code', es: 'Enviar otro código', pt: 'Enviar outro código' },
  resent: {
    en: 'A new code is on its way.',
    es: 'Te hemos enviado otro código.',
    pt: 'Um novo código está a caminho.',
  },
} satisfies MessageGroup;
