import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import MenuRow from '@/components/ui/MenuRow';
import Section from '@/components/ui/Section';
import type { User } from '@/types/api';
import CreatorCard from './CreatorCard';
import IdentityCard from './IdentityCard';
import ProductionsRow from './ProductionsRow';
import StudioRow from './StudioRow';

interface AccountOverviewProps {
  user: User;
}

/** The user's card and the Create section, which both differ for a creator. */
export default function AccountOverview({ user }: AccountOverviewProps) {
  const { t } = useTranslation();

  if (user.isCreator) {
    return (
      <>
        <CreatorCard user={user} />
        <Section title={t('account.create.title')}>
          <StudioRow />
          <ProductionsRow />
        </Section>
      </>
    );
  }

  return (
    <>
      <IdentityCard
        profile={{ type: 'creator', name: user.displayName ?? user.email, avatar: null }}
        description={user.displayName ? user.email : t('account.unnamed')}
        onPress={() => router.push('/account/name')}
      />
      <Section title={t('account.create.title')}>
        <MenuRow
          icon="movie-open-plus-outline"
          title={t('account.registration.title')}
          description={t('account.create.becomeCreatorDescription')}
          onPress={() => router.push('/studio/register')}
        />
      </Section>
    </>
  );
}
