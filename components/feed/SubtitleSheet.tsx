import { useTranslation } from 'react-i18next';
import BottomSheet from '@/components/ui/BottomSheet';
import RadioRow from '@/components/ui/RadioRow';
import SheetContent from '@/components/ui/SheetContent';
import { getLanguageName } from '@/constants/subtitle-languages';
import { useSettingsStore, type Settings } from '@/store/settings-store';

interface SubtitleSheetProps {
  languages: string[];
  selectedLanguage: string | null;
  isOpen: boolean;
  onClose: () => void;
}

export default function SubtitleSheet({
  languages,
  selectedLanguage,
  isOpen,
  onClose,
}: SubtitleSheetProps) {
  const { t } = useTranslation();

  function saveSettings(settings: Partial<Settings>) {
    useSettingsStore.setState(settings);
    onClose();
  }

  return (
    <BottomSheet title={t('feed.subtitles.title')} isOpen={isOpen} onClose={onClose}>
      <SheetContent>
        <RadioRow
          title={t('feed.subtitles.off')}
          isSelected={selectedLanguage === null}
          onPress={() => saveSettings({ areSubtitlesEnabled: false })}
        />
        {languages.map((language) => (
          <RadioRow
            key={language}
            title={getLanguageName(language)}
            isSelected={language === selectedLanguage}
            onPress={() => saveSettings({ areSubtitlesEnabled: true, subtitleLanguage: language })}
          />
        ))}
      </SheetContent>
    </BottomSheet>
  );
}
