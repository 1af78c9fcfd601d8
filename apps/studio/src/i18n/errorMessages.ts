import type { ErrorCode } from '@coach/contract';
import type { UiLang } from '@coach/domain';

export const errorMessages = {
  unreachable: {
    en: "We couldn't reach the server. Check your connection and try again.",
    es: 'No hay conexión con el servidor. Compruébala y vuelve a intentarlo.',
    pt: 'Sem conexão com o servidor. Verifique-a e tente de novo.',
  },
  internal_error: {
    en: 'Something went wrong. Try again.',
    es: 'Algo ha fallado. Vuelve a intentarlo.',
    pt: 'Algo deu errado. Tente de novo.',
  },
  invalid_request: {
    en: "That wasn't accepted. Check what you entered.",
    es: 'No se ha aceptado. Revisa lo que has escrito.',
    pt: 'Não foi aceito. Confira o que você digitou.',
  },
  code_incorrect: {
    en: "That isn't the code in the latest email.",
    es: 'Ese no es el código del último correo.',
    pt: 'Esse não é o código do último e-mail.',
  },
  code_expired: {
    en: 'That code has expired. Get a new one.',
    es: 'El código ha caducado. Pide otro.',
    pt: 'O código expirou. Peça outro.',
  },
  mail_unavailable: {
    en: "The email wasn't sent. Check the address and try again.",
    es: 'El correo no se ha enviado. Revisa la dirección.',
    pt: 'O e-mail não foi enviado. Confira o endereço.',
  },
  rate_limited: {
    en: 'Too many tries. Try again later.',
    es: 'Demasiados intentos. Prueba más tarde.',
    pt: 'Muitas tentativas. Tente mais tarde.',
  },
  forbidden: {
    en: "This class doesn't exist, or isn't yours.",
    es: 'Esta clase no existe o no es tuya.',
    pt: 'Esta turma não existe ou não é sua.',
  },
  not_found: { en: 'That has been deleted.', es: 'Eso se ha eliminado.', pt: 'Isso foi excluído.' },
  class_inactive: {
    en: 'This class is closed. It has no students, and nobody can join.',
    es: 'Esta clase está cerrada. No tiene estudiantes y nadie puede unirse.',
    pt: 'Esta turma está encerrada. Não tem alunos, e ninguém pode entrar.',
  },
  item_in_use: {
    en: 'The earlier version was saved, and students have started it. Send again to add this as a new one.',
    es: 'La versión anterior se guardó y los estudiantes ya la han empezado. Envía otra vez para añadir esta como nueva.',
    pt: 'A versão anterior foi salva e os alunos já começaram. Envie de novo para adicionar esta como nova.',
  },
  payload_too_large: {
    en: 'That file is too large. The limit is {{megabytes}} MB.',
    es: 'El archivo es demasiado grande. El límite es {{megabytes}} MB.',
    pt: 'O arquivo é grande demais. O limite é {{megabytes}} MB.',
  },
  image_invalid: {
    en: "That image can't be read. Use JPEG, PNG or WebP.",
    es: 'No se puede leer la imagen. Usa JPEG, PNG o WebP.',
    pt: 'Não foi possível ler a imagem. Use JPEG, PNG ou WebP.',
  },
  too_few_questions: {
    en: "There isn't enough there to make questions yet. Choose something else.",
    es: 'Aún no hay material suficiente para hacer preguntas. Elige otra cosa.',
    pt: 'Ainda não há material suficiente para criar perguntas. Escolha outra opção.',
  },
  display_name_taken: {
    en: 'Someone in the class already has that name. Add a surname or an initial.',
    es: 'Alguien de la clase ya tiene ese nombre. Añade un apellido o una inicial.',
    pt: 'Alguém da turma já tem esse nome. Acrescente um sobrenome ou uma inicial.',
  },
} satisfies Partial<Record<ErrorCode | 'unreachable', Record<UiLang, string>>>;
