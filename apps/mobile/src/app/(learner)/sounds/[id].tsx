export { SoundLessonScreen as default } from '@/features/sounds/SoundLessonScreen';
