import {useState} from 'react';

import type {Coordinates} from '@/models/apiTypes';

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)$/;
const DECIMAL_COUNT = 5;

function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim());
  const lat = Number(match?.[1]);
  const lng = Number(match?.[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}

interface CoordinatesFieldProps {
  value: Coordinates;
  onChange: (value: Coordinates) => void;
}

/** Applies the typed coordinates on Enter, or when the field loses focus. */
export function CoordinatesField({value, onChange}: CoordinatesFieldProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);

  const applyDraft = () => {
    if (draft === null) {
      return;
    }
    const coordinates = parseCoordinates(draft);
    setIsInvalid(!coordinates);
    if (coordinates) {
      onChange(coordinates);
      setDraft(null);
    }
  };

  return (
    <>
      <label>
        Coordinates
        <input
          type="text"
          aria-invalid={isInvalid}
          value={
            draft ??
            `${value.lat.toFixed(DECIMAL_COUNT)}, ${value.lng.toFixed(DECIMAL_COUNT)}`
          }
          onChange={event => setDraft(event.target.value)}
          onBlur={applyDraft}
          onKeyDown={event => {
            if (event.key === 'Enter') {
              applyDraft();
            }
          }}
        />
      </label>
      {isInvalid && (
        <p role="alert">Enter latitude, longitude: -37.8174, 144.966</p>
      )}
    </>
  );
}
