import './panel.css';
import { useState } from 'react';

/** Shown beside the phone frame, or behind a toggle at the edge of a narrow window. */
export function ControlPanel({ sections, dependencies }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Control panel
      </button>
      <div className="panel-body">
        <h2>Control panel</h2>
        {sections.map(({ title, Component }) => (
          <details key={title} open aria-label={title} className="panel-section">
            <summary>{title}</summary>
            <div className="panel-controls">
              <Component {...dependencies} />
            </div>
          </details>
        ))}
      </div>
    </>
  );
}
