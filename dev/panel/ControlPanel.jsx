import './panel.css';
import { useState } from 'react';
import { PanelText } from './controls.jsx';

/** Shown beside the phone frame, or behind a toggle at the edge of a narrow window. */
export function ControlPanel({ sections, dependencies }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Control panel
      </button>
      <div className="panel-body">
        <header>
          <h2>Control panel</h2>
          <PanelText>Stands in for the phone’s GPS, sensors, watch and app store.</PanelText>
        </header>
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
