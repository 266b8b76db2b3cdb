export { PostScreen as default } from '@/components/community/PostScreen';
