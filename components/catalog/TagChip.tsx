import { router } from 'expo-router';
import upperFirst from 'lodash/upperFirst';
import Chip from '@/components/ui/Chip';

interface TagChipProps {
  tag: string;
}

export default function TagChip({ tag }: TagChipProps) {
  return (
    <Chip
      label={upperFirst(tag)}
      onPress={() => router.push({ pathname: '/tags/[tag]', params: { tag } })}
    />
  );
}
