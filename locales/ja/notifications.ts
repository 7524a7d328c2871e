import type en from '@/locales/en/notifications';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
