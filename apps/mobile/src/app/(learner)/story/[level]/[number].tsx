export { ChapterScreen as default } from '@/features/story/ChapterScreen';
