import Screen from '@/components/Screen';

export default function RoutesScreen() {
  return <Screen title="Routes" />;
}
