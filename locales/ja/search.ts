import type en from '@/locales/en/search';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
