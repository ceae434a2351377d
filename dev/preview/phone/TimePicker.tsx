import {useState} from 'react';
import {createPortal} from 'react-dom';

import type {TimePickerProps} from '@/services/nativeViews';

function showDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function TimePicker({
  title,
  initialTime,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const [time, setTime] = useState(initialTime);

  return createPortal(
    <dialog
      ref={showDialog}
      className="phone-time-picker"
      aria-label={title}
      onCancel={onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(time);
        }}>
        <label>
          {title}
          <input
            type="time"
            required
            value={time}
            onChange={event => setTime(event.target.value)}
          />
        </label>
        <button type="button" className="page-button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button className="page-button">{confirmLabel}</button>
      </form>
    </dialog>,
    document.body,
  );
}
