export { RoutineScreen as default } from '@/components/details/RoutineScreen';
