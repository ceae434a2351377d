import './panel.css';

import {useState} from 'react';

import type {PreviewControls} from '../controls/PreviewControls';
import {ControlPanel} from './ControlPanel';

export function DesktopPage() {
  const [controls, setControls] = useState<PreviewControls>();

  return (
    <main className="desktop-page">
      <iframe
        title="Phone"
        src="?phone"
        onLoad={event =>
          setControls(event.currentTarget.contentWindow?.preview)
        }
      />
      <aside className="panel" aria-label="Preview controls">
        {controls && <ControlPanel controls={controls} />}
      </aside>
    </main>
  );
}
