import type en from '@/locales/en/feed';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
