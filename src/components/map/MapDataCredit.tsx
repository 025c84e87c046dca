import Text from '@/components/Text';

/** The ODbL requires this attribution for the imported roads and places. */
export default function MapDataCredit() {
  return (
    <Text variant="footnote" className="mt-auto text-center">
      Roads and places © OpenStreetMap contributors
    </Text>
  );
}
