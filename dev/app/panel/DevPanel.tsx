import { useState } from 'react';
import { createPortal } from 'react-dom';
import { devSettings } from '../devSettings';
import { useObservableValue } from '../observableValue';
import { transcript } from '../standIns/browserSpeech';
import { displayedOffsetM } from '../standIns/ObservedMapView';
import { ConditionControls } from './ConditionControls';
import { TestLogins } from './TestLogins';

/** From this width, devApp.css positions the open panel beside the app. */
const WIDE_WINDOW_WIDTH_PX = 1100;

/** A strip above the app, where a phone has its status bar. The portal keeps it above the app's modals. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(window.innerWidth >= WIDE_WINDOW_WIDTH_PX);
  const { speedKmh, isOffline } = useObservableValue(devSettings);
  const spokenTexts = useObservableValue(transcript);
  const offsetM = useObservableValue(displayedOffsetM);

  return createPortal(
    <aside className="dev-panel">
      <button className="dev-strip" aria-label="Dev panel" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        <b>Dev panel {isOpen ? '▴' : '▾'}</b>
        {offsetM !== null && (
          <span>
            <output aria-label="Route offset">{Math.round(offsetM)}</output> m
          </span>
        )}
        <span>
          {isOffline && 'no network · '}
          {speedKmh} km/h
        </span>
      </button>
      <div className="dev-content" hidden={!isOpen}>
        {isOpen && <ConditionControls />}
        {isOpen && <TestLogins />}
        <h2>Transcript</h2>
        <ol aria-label="Transcript">
          {spokenTexts.map((text, index) => (
            <li key={index}>{text}</li>
          ))}
        </ol>
        <button onClick={() => transcript.setValue([])}>Clear transcript</button>
      </div>
    </aside>,
    document.body,
  );
}
