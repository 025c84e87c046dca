import Screen from '@/components/Screen';

export default function SafetyScreen() {
  return <Screen title="Safety" />;
}
