interface SliderFieldProps {
  label: string;
  unit: string;
  min: number;
  max: number;
  step: number;
  value: number;
  onChange: (value: number) => void;
}

export function SliderField({
  label,
  unit,
  onChange,
  ...inputProps
}: SliderFieldProps) {
  return (
    <label>
      {label}
      <span className="panel-value" aria-hidden>
        {inputProps.value}
        {unit}
      </span>
      <input
        type="range"
        {...inputProps}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}
