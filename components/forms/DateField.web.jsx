import { fieldLook, Labelled } from './Field';

/** The browser's own picker. Half-typed, it holds no value, so it goes back to the last whole one. */
export function DateField({ label, mode = 'date', value, onChange, problem }) {
  return (
    <Labelled label={label} problem={problem}>
      <input
        required
        type={mode}
        aria-label={label}
        defaultValue={value}
        {...(mode === 'date' && { min: '1900-01-01', max: '2199-12-31' })}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        onBlur={({ target }) => Object.assign(target, { value })}
        style={{ ...fieldLook, boxSizing: 'border-box', width: '100%' }}
      />
    </Labelled>
  );
}
