import type { UiLang } from '@coach/domain';
import type { MailMessage } from '../../adapters/mailer/mailer';

export function buildSignInMail(uiLang: UiLang, code: string, lifetimeMinutes: number): Omit<MailMessage, 'to'> {
  return {
    en: {
      subject: `${code} is your Spanish Coach code`,
      text: `Your sign-in code is ${code}.\n\nIt works for ${lifetimeMinutes} minutes. If you didn't ask for it, you can ignore this email.`,
    },
    es: {
      subject: `${code} es tu código de Spanish Coach`,
      text: `Tu código de acceso es ${code}.\n\nCaduca en ${lifetimeMinutes} minutos. Si no lo has pedido, puedes ignorar este correo.`,
    },
    pt: {
      subject: `${code} é o seu código do Spanish Coach`,
      text: `Seu código de acesso é ${code}.\n\nEle vale por ${lifetimeMinutes} minutos. Se você não o pediu, pode ignorar este e-mail.`,
    },
  }[uiLang];
}
