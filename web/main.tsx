import { healthCalls } from '@guard/core/api/health';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { callApi } from '../src/services/api/callApi';
import { followPreferences } from './followPreferences';

/** Only the server can switch the simulated phone on; no other page loads its code. */
async function chooseApp() {
  const health = await callApi(healthCalls.health, {}).catch(() => undefined);
  return health?.demo ? (await import('./demoApp')).createDemoApp() : <App />;
}

followPreferences();
void chooseApp().then(app =>
  createRoot(document.getElementById('root')!).render(app),
);
