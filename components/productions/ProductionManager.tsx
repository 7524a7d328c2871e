import { useTranslation } from 'react-i18next';
import IdentityCard from '@/components/account/IdentityCard';
import ProfileRow from '@/components/catalog/ProfileRow';
import EmptyState from '@/components/ui/EmptyState';
import Section from '@/components/ui/Section';
import { useCurrentUser } from '@/hooks/use-current-user';
import { openProfile } from '@/services/navigation';
import type { Production } from '@/types/api';
import InviteSection from './InviteSection';
import MemberSection from './MemberSection';
import ProductionSettings from './ProductionSettings';
import ResponseButtons from './ResponseButtons';

interface ProductionManagerProps {
  production: Production;
}

export default function ProductionManager({ production }: ProductionManagerProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openPage = () => openProfile(production);

  if (!user || production.membershipStatus !== 'active') {
    return (
      <EmptyState
        icon="account-group"
        title={t('productions.manager.nonMemberTitle')}
        message={t('productions.manager.nonMemberMessage')}
        action={{ label: t('productions.manager.viewPage'), onPress: openPage }}
      />
    );
  }

  return (
    <>
      <IdentityCard
        profile={production}
        description={t('productions.manager.viewPage')}
        onPress={openPage}
      />
      {production.requestingCreators.length > 0 && (
        <Section title={t('productions.manager.requests')}>
          {production.requestingCreators.map((creator) => (
            <ProfileRow
              key={creator.id}
              profile={creator}
              description={t('productions.status.requested')}
              action={
                <ResponseButtons
                  status="requested"
                  productionId={production.id}
                  creatorId={creator.id}
                  senderName={creator.name}
                />
              }
            />
          ))}
        </Section>
      )}
      <MemberSection production={production} userId={user.id} />
      {production.ownerId === user.id && <InviteSection production={production} />}
      <ProductionSettings production={production} userId={user.id} />
    </>
  );
}
