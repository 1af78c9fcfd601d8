export { MyClassScreen as default } from '@/features/classes/MyClassScreen';
