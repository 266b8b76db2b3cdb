export { FeedPage as default } from '@/components/community/FeedPage';
