export { AdaptedScreen as default } from '@/components/details/AdaptedScreen';
