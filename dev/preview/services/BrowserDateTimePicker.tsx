import dayjs from 'dayjs';
import {type FormEvent, useState} from 'react';
import {createPortal} from 'react-dom';

import type {DateTimePickerProps} from '@/services/dateTimePicker';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

function showDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

/** Like Android's picker, it applies `minimumDate` only in `date` mode. */
export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [fields, setFields] = useState({
    date: dayjs(value).format(DATE_FORMAT),
    time: dayjs(value).format(TIME_FORMAT),
  });

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onConfirm(new Date(`${fields.date}T${fields.time}`));
  }

  // React bubbles a portal's clicks to its ancestors, which may be pressable.
  return createPortal(
    <dialog
      ref={showDialog}
      onCancel={onCancel}
      onClick={event => event.stopPropagation()}>
      <form onSubmit={handleSubmit}>
        <label>
          {title}
          <input
            required
            type={mode}
            value={fields[mode]}
            min={
              mode === 'date' && minimumDate
                ? dayjs(minimumDate).format(DATE_FORMAT)
                : undefined
            }
            onChange={event =>
              setFields({...fields, [mode]: event.target.value})
            }
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>,
    document.body,
  );
}
