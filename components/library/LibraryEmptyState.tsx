import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';

const OPTIONS_BY_SUBJECT = {
  favorites: { icon: 'bookmark', iconColor: 'favorite', tabPath: '/search' },
  liked: { icon: 'heart', iconColor: 'like', tabPath: '/' },
  history: { icon: 'history', tabPath: '/' },
  follows: { icon: 'account-heart', tabPath: '/search' },
  watchTime: { icon: 'clock', tabPath: '/' },
} as const;

interface LibraryEmptyStateProps {
  subject: keyof typeof OPTIONS_BY_SUBJECT;
}

/** From a screen above the tabs, `navigate` would push a second tab navigator. */
function openTab(path: '/' | '/search'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export default function LibraryEmptyState({ subject }: LibraryEmptyStateProps) {
  const { t } = useTranslation();
  const { tabPath, ...iconProps } = OPTIONS_BY_SUBJECT[subject];

  return (
    <EmptyState
      {...iconProps}
      title={t(`library.${subject}.emptyTitle`)}
      message={t(`library.${subject}.emptyMessage`)}
      action={{
        label: t(tabPath === '/' ? 'library.openFeed' : 'library.openSearch'),
        onPress: () => openTab(tabPath),
      }}
    />
  );
}
