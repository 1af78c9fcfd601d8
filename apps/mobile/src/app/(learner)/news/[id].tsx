export { ArticleScreen as default } from '@/features/news/ArticleScreen';
