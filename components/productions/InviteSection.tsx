import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileRow from '@/components/catalog/ProfileRow';
import CreatorSearchSheet from '@/components/studio/CreatorSearchSheet';
import Button from '@/components/ui/Button';
import Section from '@/components/ui/Section';
import { useMembershipChange } from '@/hooks/productions/use-membership-change';
import { showToast } from '@/services/toast';
import type { Production, ProfileSummary } from '@/types/api';
import RetractButton from './RetractButton';

interface InviteSectionProps {
  production: Production;
}

export default function InviteSection({ production }: InviteSectionProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMembershipChange(production.id);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function sendInvite({ id, name }: ProfileSummary) {
    const isMember = production.members.some((member) => member.id === id);
    if (isMember) showToast(t('productions.manager.alreadyMember', { name }));
    else mutate({ action: 'invite', creatorId: id });
  }

  return (
    <>
      <Section title={t('productions.manager.invites')}>
        {production.invitedCreators.map((creator) => (
          <ProfileRow
            key={creator.id}
            profile={creator}
            description={t('productions.status.invited')}
            action={
              <RetractButton
                action="cancelInvite"
                productionId={production.id}
                creatorId={creator.id}
                recipientName={creator.name}
              />
            }
          />
        ))}
        <Button
          icon="account-plus-outline"
          label={t('productions.actions.invite')}
          isBusy={isPending}
          onPress={() => setIsSearchOpen(true)}
        />
      </Section>
      <CreatorSearchSheet
        title={t('productions.actions.invite')}
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={sendInvite}
      />
    </>
  );
}
