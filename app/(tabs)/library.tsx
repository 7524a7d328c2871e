import Screen from '@/components/ui/Screen';

export default function LibraryScreen() {
  return <Screen />;
}
