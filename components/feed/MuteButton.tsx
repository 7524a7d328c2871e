import { useTranslation } from 'react-i18next';
import IconButton from '@/components/ui/IconButton';
import { useSettingsStore } from '@/store/settings-store';

export default function MuteButton() {
  const { t } = useTranslation();
  const isMuted = useSettingsStore((state) => state.isMuted);
  return (
    <IconButton
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={t('feed.mute')}
      isChecked={isMuted}
      onPress={() => useSettingsStore.setState({ isMuted: !isMuted })}
    />
  );
}
