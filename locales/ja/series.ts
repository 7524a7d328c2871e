import type en from '@/locales/en/series';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
