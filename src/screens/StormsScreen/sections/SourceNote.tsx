import Text from '@/components/Text';

export default function SourceNote() {
  return (
    <Text variant="footnote">
      Sources: National Weather Service, National Hurricane Center and FEMA,
      which cover the United States. Arrival times are estimates. Always follow
      local officials.
    </Text>
  );
}
