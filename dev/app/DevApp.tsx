import { App } from '@third-exit/mobile/src/App';
import { devAdapters } from './devAdapters';
import { DevPanel } from './panel/DevPanel';
import './devApp.css';

export function DevApp() {
  return (
    <>
      <div className="phone-frame">
        <App adapters={devAdapters} />
      </div>
      <DevPanel />
    </>
  );
}
