import { Platform, Share } from 'react-native';
import type { SharedLink } from '@/types/native-modules';

export async function shareLink({ title, url }: SharedLink): Promise<void> {
  // Android ignores `url`.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}
