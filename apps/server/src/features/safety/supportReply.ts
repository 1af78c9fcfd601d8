import type { UiLang } from '@coach/domain';

/** The fixed reply to a learner who writes or speaks about self-harm. */
export function buildSupportReply(uiLang: UiLang, helpline: string): string {
  return {
    en: `I'm really sorry you're feeling this way, and I'm glad you said it. You deserve support from a real person. Please talk to someone you trust, or contact ${helpline}. If you're in danger right now, call 112 or your local emergency number.`,
    es: `Siento mucho que te sientas así, y me alegro de que lo hayas dicho. Mereces el apoyo de una persona de verdad. Habla con alguien de confianza o contacta con ${helpline}. Si estás en peligro ahora mismo, llama al 112 o al número de emergencias de tu país.`,
    pt: `Sinto muito que você esteja se sentindo assim, e que bom que você falou. Você merece o apoio de uma pessoa de verdade. Converse com alguém de confiança ou entre em contato com ${helpline}. Se estiver em perigo agora, ligue para o 112 ou para o número de emergência do seu país.`,
  }[uiLang];
}
