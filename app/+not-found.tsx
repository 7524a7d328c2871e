import NotFoundState from '@/components/ui/NotFoundState';
import Screen from '@/components/ui/Screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
