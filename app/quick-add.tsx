export { QuickAddScreen as default } from '@/screens/QuickAdd';
