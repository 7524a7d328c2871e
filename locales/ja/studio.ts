import type en from '@/locales/en/studio';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
