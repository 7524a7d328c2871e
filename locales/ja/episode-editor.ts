import type en from '@/locales/en/episode-editor';
import type { Translation } from '@/types/translation';

export default {} satisfies Translation<typeof en>;
