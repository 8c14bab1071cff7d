export { GroupViewScreen as default } from '@/screens/GroupView';
