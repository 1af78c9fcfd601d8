import type { UiLang } from '@coach/domain';
import type { MailMessage } from '../../adapters/mailer/mailer';
import signInMailTexts from './signInMailTexts.json';

export function buildSignInMail(uiLang: UiLang, code: string, lifetimeMinutes: number): Omit<MailMessage, 'to'> {
  const { subject, text } = signInMailTexts[uiLang];
  return {
    subject: subject.replace('{code}', code),
    text: text.replace('{code}', code).replace('{lifetimeMinutes}', String(lifetimeMinutes)),
  };
}
