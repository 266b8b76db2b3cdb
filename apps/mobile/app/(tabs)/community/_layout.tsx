export { CommunityLayout as default } from '@/components/community/CommunityLayout';
