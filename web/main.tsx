import { healthCalls } from '@guard/core/api/health';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { z } from 'zod';
import App from '../App';
import { callApi } from '../src/services/api/callApi';
import { registerBackgroundWork } from '../src/services/startDutyServices';
import { followPreferences } from './followPreferences';

/** Only the server can switch the simulated phone on; no other page loads its code. */
async function chooseApp() {
  const health = await callApi(healthCalls.health, {}).catch(() => undefined);
  return health?.demo ? (await import('./demoApp')).createDemoApp() : <App />;
}

// Off by default in a browser, which leaves hidden tabs in the keyboard's path.
enableScreens();
registerBackgroundWork();
// The page's security policy forbids eval.
z.config({ jitless: true });
followPreferences();
void chooseApp().then(app =>
  createRoot(document.getElementById('root')!, {
    // A crash that the boundary catches is still an error of the page.
    onCaughtError: error => reportError(error),
  }).render(app),
);
