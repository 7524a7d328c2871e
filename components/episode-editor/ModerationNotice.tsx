import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import type { Episode } from '@/types/api';

const APPEARANCE_BY_STATE = {
  hidden: { icon: 'eye-off-outline', color: 'warning' },
  removed: { icon: 'cancel', color: 'danger' },
} as const;

interface ModerationNoticeProps {
  state: Episode['moderationState'];
}

export default function ModerationNotice({ state }: ModerationNoticeProps) {
  const { t } = useTranslation();
  if (state === 'visible') return null;
  return (
    <Notice
      {...APPEARANCE_BY_STATE[state]}
      title={t(`episodeEditor.moderation.${state}.title`)}
      message={t(`episodeEditor.moderation.${state}.message`)}
    />
  );
}
