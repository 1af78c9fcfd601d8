export { CardEditorScreen as default } from '@/features/exam/rolePlays/CardEditorScreen';
