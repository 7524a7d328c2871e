import { type ReactionListName, useReactionList } from '@/hooks/library/use-library-lists';
import LibraryList from './LibraryList';

interface ReactionListProps {
  listName: ReactionListName;
}

export default function ReactionList({ listName }: ReactionListProps) {
  const list = useReactionList(listName);
  return <LibraryList listName={listName} {...list} />;
}
