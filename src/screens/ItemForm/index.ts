export { DraftReviewScreen } from './DraftReviewScreen';
export { EditItemScreen } from './EditItemScreen';
export { NewItemScreen } from './NewItemScreen';
