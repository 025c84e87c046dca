import {LogSection} from '../components/LogSection';
import {useSimulator} from '../SimulatorProvider';

/** What the app handed to the dialer, the browser, the share sheet and the speaker. */
export function PhoneOutput() {
  const {linking, share, speech} = useSimulator();

  return (
    <>
      <LogSection
        title="Opened URLs"
        entries={linking.openedUrls.map(text => ({heading: 'Opened', text}))}
      />
      <LogSection
        title="Shares"
        entries={[
          ...share.sharedTexts.map(text => ({heading: 'Text', text})),
          ...share.sharedFiles.map(file => ({
            heading: file.name,
            text: `${file.mimeType}, ${file.content.length} characters`,
          })),
        ]}
      />
      <LogSection
        title="Speech"
        entries={speech.utterances.map(text => ({heading: 'Spoken', text}))}
      />
    </>
  );
}
