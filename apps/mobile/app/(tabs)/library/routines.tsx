export { RoutinesPage as default } from '@/components/library/LibraryPage';
