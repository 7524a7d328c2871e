import Screen from '@/components/ui/Screen';

export default function SearchScreen() {
  return <Screen />;
}
