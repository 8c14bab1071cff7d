export { AccountSettingsScreen as default } from '@/screens/AccountSettings';
