import { classErrorMessages } from '@/i18n/classErrorMessages';
import type { MessageGroup } from '@/i18n/messageGroup';

export const errors = {
  unreachable: {
    en: "We couldn't reach the server. Check your connection and try again.",
    es: 'No hemos podido conectar con el servidor. Comprueba la conexión y vuelve a intentarlo.',
    pt: 'Não foi possível conectar ao servidor. Verifique a conexão e tente de novo.',
  },
  save_failed: {
    en: "That wasn't saved. Free some space on your phone and try again.",
    es: 'No se ha guardado. Libera espacio en el móvil y vuelve a intentarlo.',
    pt: 'Não foi salvo. Libere espaço no celular e tente de novo.',
  },
  invalid_request: {
    en: "The server didn't accept that. Update the app and try again.",
    es: 'El servidor no lo ha aceptado. Actualiza la aplicación y vuelve a intentarlo.',
    pt: 'O servidor não aceitou. Atualize o aplicativo e tente de novo.',
  },
  app_outdated: {
    en: 'Update the app to use online features.',
    es: 'Actualiza la aplicación para usar las funciones en línea.',
    pt: 'Atualize o aplicativo para usar os recursos on-line.',
  },
  code_incorrect: {
    en: "That code isn't right. Check the latest email.",
    es: 'El código no es correcto. Mira el último correo.',
    pt: 'O código não está certo. Confira o último e-mail.',
  },
  code_expired: {
    en: 'That code has expired. Ask for a new one.',
    es: 'El código ha caducado. Pide uno nuevo.',
    pt: 'O código expirou. Peça um novo.',
  },
  account_deleted: {
    en: 'This account has been deleted.',
    es: 'Esta cuenta se ha eliminado.',
    pt: 'Esta conta foi excluída.',
  },
  storage_full: {
    en: 'Your account is full. New progress stays on this phone.',
    es: 'Tu cuenta está llena. El progreso nuevo se queda en este móvil.',
    pt: 'Sua conta está cheia. O novo progresso fica neste celular.',
  },
  unauthenticated: {
    en: 'Please sign in again. Your progress is safe.',
    es: 'Vuelve a iniciar sesión. Tu progreso está a salvo.',
    pt: 'Entre de novo. Seu progresso está salvo.',
  },
  quota_exceeded: {
    en: "You've used your plan's allowance for this.",
    es: 'Has agotado el límite de tu plan para esto.',
    pt: 'Você usou todo o limite do seu plano para isto.',
  },
  not_found: {
    en: "That isn't available any more.",
    es: 'Ya no está disponible.',
    pt: 'Isso não está mais disponível.',
  },
  request_in_progress: {
    en: "We're still working on that. Try again in a moment.",
    es: 'Aún estamos en ello. Inténtalo en un momento.',
    pt: 'Ainda estamos processando. Tente de novo em instantes.',
  },
  payload_too_large: {
    en: "That's too large to send.",
    es: 'Es demasiado grande para enviarlo.',
    pt: 'É grande demais para enviar.',
  },
  rate_limited: {
    en: 'Too many tries. Wait a while and try again.',
    es: 'Demasiados intentos. Espera un rato y vuelve a intentarlo.',
    pt: 'Muitas tentativas. Espere um pouco e tente de novo.',
  },
  internal_error: {
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
    pt: 'Algo deu errado do nosso lado. Tente de novo.',
  },
  coach_busy: {
    en: "The coach is very busy. Try again in a few minutes. You weren't charged.",
    es: 'El tutor está muy ocupado. Inténtalo en unos minutos. No se te ha descontado nada.',
    pt: 'O tutor está muito ocupado. Tente de novo em alguns minutos. Nada foi descontado.',
  },
  coach_unavailable: {
    en: "Coach unavailable. You weren't charged.",
    es: 'Tutor no disponible. No se te ha descontado nada.',
    pt: 'Tutor indisponível. Nada foi descontado.',
  },
  mail_unavailable: {
    en: "We couldn't send the email. Check the address and try again.",
    es: 'No hemos podido enviar el correo. Revisa la dirección y vuelve a intentarlo.',
    pt: 'Não foi possível enviar o e-mail. Confira o endereço e tente de novo.',
  },
  image_invalid: {
    en: "That image can't be read. Use a JPEG or PNG photo.",
    es: 'No se puede leer esa imagen. Usa una foto JPEG o PNG.',
    pt: 'Não foi possível ler a imagem. Use uma foto JPEG ou PNG.',
  },
  forbidden: { en: "You don't have access to that.", es: 'No tienes acceso a eso.', pt: 'Você não tem acesso a isso.' },
  school_mode: {
    en: "That's switched off in school mode.",
    es: 'Eso está desactivado en el modo escolar.',
    pt: 'Isso fica desativado no modo escolar.',
  },
  content_blocked: {
    en: "The coach can't answer that. You weren't charged.",
    es: 'El tutor no puede responder a eso. No se te ha descontado nada.',
    pt: 'O tutor não pode responder a isso. Nada foi descontado.',
  },
  plan_required: {
    en: 'That comes with Premium or a class.',
    es: 'Eso viene con Premium o con una clase.',
    pt: 'Isso vem com o Premium ou com uma turma.',
  },
  payment_declined: {
    en: "The payment didn't go through.",
    es: 'El pago no se ha completado.',
    pt: 'O pagamento não foi concluído.',
  },
  payment_pending: {
    en: "The payment is waiting for approval. You'll get your purchase as soon as it clears.",
    es: 'El pago está pendiente de aprobación. Tendrás tu compra en cuanto se confirme.',
    pt: 'O pagamento aguarda aprovação. Você recebe sua compra assim que ele for confirmado.',
  },
  purchase_not_owned: {
    en: 'That purchase belongs to another account. Sign in with the address that bought it.',
    es: 'Esa compra es de otra cuenta. Inicia sesión con la dirección con la que se hizo.',
    pt: 'Essa compra é de outra conta. Entre com o endereço usado na compra.',
  },
  store_unavailable: {
    en: "We couldn't check with the store. If you paid, your purchase will be added when you next open the app.",
    es: 'No hemos podido consultar a la tienda. Si has pagado, la compra se añadirá cuando vuelvas a abrir la aplicación.',
    pt: 'Não foi possível consultar a loja. Se você pagou, a compra será adicionada quando abrir o aplicativo de novo.',
  },
  ...classErrorMessages,
  session_ended: {
    en: 'This session has ended, or has moved to another phone.',
    es: 'Esta sesión ha terminado o ha pasado a otro móvil.',
    pt: 'Esta sessão terminou ou passou para outro celular.',
  },
} satisfies MessageGroup;
