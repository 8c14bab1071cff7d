export { BriefScreen as default } from '@/screens/Brief';
