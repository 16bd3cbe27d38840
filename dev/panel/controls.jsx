import { useId, useState } from 'react';

/** Disabled while an async `onClick` runs; shows the message of a rejection. */
export function PanelButton({ label, onClick, isDisabled = false }) {
  const [{ isRunning, error }, setState] = useState({ isRunning: false });
  const handleClick = async () => {
    setState({ isRunning: true });
    try {
      await onClick();
      setState({ isRunning: false });
    } catch (cause) {
      setState({ isRunning: false, error: cause });
    }
  };
  return (
    <>
      <button className="panel-button" disabled={isDisabled || isRunning} onClick={handleClick}>
        {label}
      </button>
      {error && <PanelText role="alert">{error.message}</PanelText>}
    </>
  );
}

export function PanelText(props) {
  return <p className="panel-text" {...props} />;
}

function PanelField({ label, Element = 'input', ...elementProps }) {
  const id = useId();
  return (
    <div className="panel-field">
      <label htmlFor={id}>{label}</label>
      <Element id={id} {...elementProps} />
    </div>
  );
}

export function PanelToggle({ label, value, onChange }) {
  return (
    <PanelField
      label={label}
      type="checkbox"
      checked={value}
      onChange={event => onChange(event.target.checked)}
    />
  );
}

/** `options` holds plain values or `{value, label}`. `onChange` gets the value with its own type. */
export function PanelSelect({ label, options, value, onChange }) {
  const entries = options.map(option =>
    typeof option === 'object' ? option : { value: option, label: option },
  );
  return (
    <PanelField
      label={label}
      Element="select"
      value={String(value)}
      onChange={event => onChange(entries[event.target.selectedIndex].value)}
    >
      {entries.map(entry => (
        <option key={entry.label} value={String(entry.value)}>
          {entry.label}
        </option>
      ))}
    </PanelField>
  );
}
