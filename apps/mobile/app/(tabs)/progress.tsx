export { ProgressTab as default } from '@/components/progress/ProgressTab';
