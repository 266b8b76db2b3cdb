export { ComposeScreen as default } from '@/components/community/ComposeScreen';
