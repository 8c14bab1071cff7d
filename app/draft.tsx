export { DraftReviewScreen as default } from '@/screens/ItemForm';
