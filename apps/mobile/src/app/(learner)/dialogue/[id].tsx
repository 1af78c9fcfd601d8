export { DialogueScreen as default } from '@/features/dialogues/DialogueScreen';
