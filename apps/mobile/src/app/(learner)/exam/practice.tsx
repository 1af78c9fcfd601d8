export { SelfMarkedScreen as default } from '@/features/exam/selfMarked/SelfMarkedScreen';
