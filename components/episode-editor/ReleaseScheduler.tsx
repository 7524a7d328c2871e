import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import BottomSheet from '@/components/ui/BottomSheet';
import MenuRow from '@/components/ui/MenuRow';
import type { EpisodeForm } from '@/hooks/episode-editor/use-episode-form';
import { useReleaseSchedule } from '@/hooks/episode-editor/use-release-schedule';
import { formatDateTime } from '@/services/format';
import type { Episode } from '@/types/api';
import ReleaseTimeForm from './ReleaseTimeForm';

interface ReleaseSchedulerProps {
  episode: Episode;
  form: EpisodeForm;
}

export default function ReleaseScheduler({
  episode: { id, scheduledAt },
  form,
}: ReleaseSchedulerProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { scheduleRelease, cancelRelease, isSaving } = useReleaseSchedule(id, form);
  const description = scheduledAt
    ? formatDateTime(scheduledAt)
    : t('episodeEditor.release.onPublish');

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function handleSchedule(releaseTime: Date) {
    setIsSheetOpen(false);
    scheduleRelease(releaseTime);
  }

  function handleCancelRelease() {
    setIsSheetOpen(false);
    cancelRelease();
  }

  return (
    <>
      <MenuRow
        icon="calendar-clock"
        title={t('episodeEditor.release.title')}
        description={isSaving ? t('episodeEditor.release.saving') : description}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={openSheet}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('episodeEditor.release.title')}
        description={t('episodeEditor.release.description')}
      >
        <ReleaseTimeForm
          scheduledAt={scheduledAt}
          onSchedule={handleSchedule}
          onCancelRelease={handleCancelRelease}
        />
      </BottomSheet>
    </>
  );
}
