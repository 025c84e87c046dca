import {ControlSection} from './ControlSection';

const MAX_VISIBLE_COUNT = 30;

interface Props {
  title: string;
  /** Oldest first. */
  entries: {heading: string; text: string}[];
}

export function LogSection({title, entries}: Props) {
  return (
    <ControlSection title={`${title} (${entries.length})`}>
      {entries.length === 0 && <p>Nothing yet.</p>}
      {entries
        .map(({heading, text}, index) => (
          <article key={index}>
            <strong>{heading}</strong>
            <p>{text}</p>
          </article>
        ))
        .slice(-MAX_VISIBLE_COUNT)
        .reverse()}
    </ControlSection>
  );
}
