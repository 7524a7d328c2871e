import type en from '@/locales/en/library';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
