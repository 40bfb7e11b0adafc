import { createRoot } from 'react-dom/client';
import { Desktop } from './Desktop';
import { startApp } from './startApp';

const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';

const wideWindowQuery = matchMedia('(min-width: 800px)');

if (new URLSearchParams(location.search).has('framed')) {
  window.preview = startApp(container, true);
} else {
  wideWindowQuery.addEventListener('change', () => location.reload());
  if (wideWindowQuery.matches) {
    createRoot(container).render(<Desktop />);
  } else {
    window.preview = startApp(container, false);
  }
}
