import type {ReactNode} from 'react';

interface Props {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}

export function ControlSection({title, isOpen, children}: Props) {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      <div>{children}</div>
    </details>
  );
}
