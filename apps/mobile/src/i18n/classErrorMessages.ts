import type { MessageGroup } from './messageGroup';

export const classErrorMessages = {
  class_not_found: { en: 'Class not found', es: 'No se ha encontrado la clase', pt: 'Turma não encontrada' },
  class_inactive: {
    en: 'This class has closed. Ask your teacher for a new code.',
    es: 'Esta clase está cerrada. Pide otro código a tu profe.',
    pt: 'Esta turma foi encerrada. Peça outro código ao professor.',
  },
  class_full: {
    en: 'This class is full. Let your teacher know.',
    es: 'Esta clase está llena. Díselo a tu profe.',
    pt: 'Esta turma está lotada. Avise o professor.',
  },
  class_removed: {
    en: 'You were removed from this class. Ask your teacher to let you back in.',
    es: 'Te han quitado de esta clase. Pide a tu profe que te deje volver.',
    pt: 'Você não faz mais parte desta turma. Peça ao professor que deixe você voltar.',
  },
  display_name_refused: {
    en: "That name can't be shown to the class. Try your full first name or your surname.",
    es: 'Ese nombre no se puede mostrar en clase. Prueba con tu nombre de pila completo o tu apellido.',
    pt: 'Esse nome não pode ser mostrado à turma. Tente seu primeiro nome por extenso ou seu sobrenome.',
  },
  class_already_joined: {
    en: "You're already in a class. Leave it before you join another.",
    es: 'Ya estás en una clase. Sal de ella antes de unirte a otra.',
    pt: 'Você já está em uma turma. Saia dela antes de entrar em outra.',
  },
  class_own: {
    en: 'You teach this class. To see it as a student, sign in with another address.',
    es: 'Tú das esta clase. Para verla como estudiante, entra con otro correo.',
    pt: 'Você dá aula a esta turma. Para vê-la como estudante, entre com outro e-mail.',
  },
  item_in_use: {
    en: 'Students have already started that.',
    es: 'Los estudiantes ya lo han empezado.',
    pt: 'Os alunos já começaram isso.',
  },
  question_closed: { en: "Time's up", es: 'Se acabó el tiempo', pt: 'O tempo acabou' },
  too_few_questions: {
    en: "There isn't enough material for a quiz.",
    es: 'No hay material suficiente para un cuestionario.',
    pt: 'Não há material suficiente para um quiz.',
  },
  display_name_taken: {
    en: 'Someone in the class already has that name. Add a surname or an initial.',
    es: 'Alguien de la clase ya tiene ese nombre. Añade un apellido o una inicial.',
    pt: 'Alguém da turma já tem esse nome. Acrescente um sobrenome ou uma inicial.',
  },
} satisfies MessageGroup;
