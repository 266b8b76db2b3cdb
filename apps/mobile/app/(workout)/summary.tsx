export { SummaryScreen as default } from '@/components/player/SummaryScreen';
