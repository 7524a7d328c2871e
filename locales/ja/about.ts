import type en from '@/locales/en/about';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
