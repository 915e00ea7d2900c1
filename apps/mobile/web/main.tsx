import './noEval';
import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {i18n} from '../src/i18n';
import {keepOfflineCopy, switchToNewRelease} from './offlineCopy';
import {OtherTabNotice} from './OtherTabNotice';

i18n.on(
  'languageChanged',
  language => (document.documentElement.lang = language),
);

const AFTER_START_UP_MS = 500;

const root = createRoot(document.getElementById('root')!);

// Two tabs would overwrite each other's entries, so the newest takes over.
// The older one reloads into a notice, which also ends whatever it had in flight.
const pausedIn = new URLSearchParams(location.search).get('paused');
if (pausedIn) {
  root.render(<OtherTabNotice locale={pausedIn === 'ar' ? 'ar' : 'en'} />);
} else {
  const tabs = new BroadcastChannel('rifq');
  tabs.postMessage('opened');
  tabs.onmessage = () => {
    // An open form would otherwise ask, and could refuse.
    root.unmount();
    location.replace(`/?paused=${i18n.language}`);
  };
  if (!(await switchToNewRelease())) {
    root.render(<App />);
    setTimeout(() => void keepOfflineCopy(), AFTER_START_UP_MS);
  }
}
