import { useCreator } from '@/hooks/use-catalog-queries';
import { updateCreator } from '@/services/account-api';
import ProfileEditor from './ProfileEditor';

interface CreatorEditorProps {
  creatorId: string;
}

export default function CreatorEditor({ creatorId }: CreatorEditorProps) {
  const query = useCreator(creatorId);
  return <ProfileEditor query={query} updateProfile={updateCreator} />;
}
