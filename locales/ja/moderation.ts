import type en from '@/locales/en/moderation';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
