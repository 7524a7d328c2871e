import type en from '@/locales/en/profile';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
