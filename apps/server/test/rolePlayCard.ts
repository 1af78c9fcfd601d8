export const ROLE_PLAY_CARD = {
  title: 'Airport',
  setting: '',
  turns: [{ examiner: 'Dígame.', instruction: 'Say you lost your case.', answer: 'He perdido mi maleta.' }],
  unseenQuestions: '',
};
