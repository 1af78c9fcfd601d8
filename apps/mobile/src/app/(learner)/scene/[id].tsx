export { SceneScreen as default } from '@/features/lesson/scene/SceneScreen';
