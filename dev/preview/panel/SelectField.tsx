interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [value: Value, label: string])[];
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>) {
  const selectedIndex = options.findIndex(
    ([optionValue]) => JSON.stringify(optionValue) === JSON.stringify(value),
  );

  return (
    <label>
      {label}
      <select
        value={selectedIndex}
        onChange={event => {
          const option = options[Number(event.target.value)];
          if (option) {
            onChange(option[0]);
          }
        }}>
        {selectedIndex === -1 && <option value={-1}>Custom</option>}
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
