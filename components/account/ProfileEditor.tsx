import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import QueryContent from '@/components/ui/QueryContent';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import ScrollContent from '@/components/ui/ScrollContent';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toast';
import type { Profile } from '@/types/api';
import type { ProfileInput } from '@/types/profile-input';
import ProfileForm from './ProfileForm';

interface ProfileEditorProps {
  query: UseQueryResult<Profile>;
  updateProfile: (profileId: string, input: ProfileInput) => Promise<Profile>;
}

/** Loads a creator or a production into a ProfileForm, and leaves the screen once it is saved. */
export default function ProfileEditor({ query, updateProfile }: ProfileEditorProps) {
  const { t } = useTranslation();
  const skeleton = (
    <ScrollContent>
      <RowListSkeleton rowCount={3} rowHeight={112} />
    </ScrollContent>
  );

  function handleSaved() {
    showToast(t('common.form.saved'));
    navigateBack();
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(profile) => (
        <ProfileForm
          type={profile.type}
          profile={profile}
          submitLabel={t('common.actions.save')}
          saveProfile={(input) => updateProfile(profile.id, input)}
          onSaved={handleSaved}
        />
      )}
    </QueryContent>
  );
}
