export { ChatPage as default } from '@/components/community/ChatPage';
