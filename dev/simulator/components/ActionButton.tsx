import {useState} from 'react';

import {describeError} from '../devApi';

interface Props {
  label: string;
  isSelected?: boolean;
  onPress(): unknown;
}

/** Is disabled while `onPress` is pending, and shows its failure. */
export function ActionButton({label, isSelected, onPress}: Props) {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function handleClick() {
    setIsPending(true);
    setFailure(null);
    try {
      await onPress();
    } catch (error) {
      setFailure(describeError(error));
    }
    setIsPending(false);
  }

  return (
    <>
      <button
        aria-pressed={isSelected}
        disabled={isPending}
        onClick={handleClick}>
        {label}
      </button>
      {failure && <p role="alert">{failure}</p>}
    </>
  );
}
