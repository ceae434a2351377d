import './page.css';

import {createRoot} from 'react-dom/client';

import {DesktopPage} from './panel/DesktopPage';
import {Phone} from './phone/Phone';
import {startSimulator} from './phone/startSimulator';

const MIN_DESKTOP_WIDTH_PX = 800;

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

// DesktopPage loads this page again in a phone-sized iframe, which takes the
// other branch. The app's window, modals and toasts then have the phone's size.
createRoot(rootElement).render(
  window.innerWidth >= MIN_DESKTOP_WIDTH_PX ? (
    <DesktopPage />
  ) : (
    <Phone simulator={startSimulator()} />
  ),
);
