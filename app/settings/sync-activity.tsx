export { SyncActivityScreen as default } from '@/screens/SyncActivity';
