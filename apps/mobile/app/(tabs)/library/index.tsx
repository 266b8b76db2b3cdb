export { ExercisesPage as default } from '@/components/library/LibraryPage';
