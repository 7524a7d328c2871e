import type en from '@/locales/en/productions';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
