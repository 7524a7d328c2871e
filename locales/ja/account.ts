import type en from '@/locales/en/account';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
