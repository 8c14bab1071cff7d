export { NewItemScreen as default } from '@/screens/ItemForm';
