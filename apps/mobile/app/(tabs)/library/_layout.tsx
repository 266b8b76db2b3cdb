export { LibraryTab as default } from '@/components/library/LibraryTab';
