export { EditItemScreen as default } from '@/screens/ItemForm';
