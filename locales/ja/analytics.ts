import type en from '@/locales/en/analytics';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
