import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileRow from '@/components/catalog/ProfileRow';
import ActionSheet from '@/components/ui/ActionSheet';
import Badge from '@/components/ui/Badge';
import IconButton from '@/components/ui/IconButton';
import Section from '@/components/ui/Section';
import { useMembershipChange } from '@/hooks/productions/use-membership-change';
import { requestConfirmation } from '@/store/confirmation-store';
import type { Production, ProfileSummary } from '@/types/api';

interface MemberSectionProps {
  production: Production;
  userId: string;
}

export default function MemberSection({ production, userId }: MemberSectionProps) {
  const { t } = useTranslation();
  const { mutate } = useMembershipChange(production.id);
  // Stays set while the sheet closes, because its action runs after that.
  const [selectedMember, setSelectedMember] = useState<ProfileSummary>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { ownerId, members } = production;

  function openSheet(member: ProfileSummary) {
    setSelectedMember(member);
    setIsSheetOpen(true);
  }

  function confirmAction(action: 'transfer' | 'remove', { id, name }: ProfileSummary) {
    requestConfirmation({
      title: t(`productions.confirm.${action}.title`, { name }),
      message: t(`productions.confirm.${action}.message`),
      confirmLabel: t(`productions.confirm.${action}.label`),
      onConfirm: () => mutate({ action, creatorId: id }),
    });
  }

  return (
    <>
      <Section title={t('productions.manager.members')}>
        {members.map((member) => (
          <ProfileRow
            key={member.id}
            profile={member}
            description={t(`productions.status.${member.id === ownerId ? 'owner' : 'member'}`)}
            accessory={member.id === userId && <Badge label={t('productions.status.you')} />}
            action={
              ownerId === userId &&
              member.id !== userId && (
                <IconButton
                  icon="dots-horizontal"
                  label={t('productions.manager.memberOptions', { name: member.name })}
                  onPress={() => openSheet(member)}
                />
              )
            }
          />
        ))}
      </Section>
      {selectedMember && (
        <ActionSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={selectedMember.name}
          actions={[
            {
              icon: 'crown-outline',
              title: t('productions.actions.transfer'),
              onPress: () => confirmAction('transfer', selectedMember),
            },
            {
              icon: 'account-remove-outline',
              title: t('productions.actions.remove'),
              isDestructive: true,
              onPress: () => confirmAction('remove', selectedMember),
            },
          ]}
        />
      )}
    </>
  );
}
