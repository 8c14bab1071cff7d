export { SearchScreen as default } from '@/screens/Search';
