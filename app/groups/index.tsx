export { GroupsScreen as default } from '@/screens/Groups';
