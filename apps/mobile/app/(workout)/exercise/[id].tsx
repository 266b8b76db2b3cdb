export { ExerciseScreen as default } from '@/components/details/ExerciseScreen';
