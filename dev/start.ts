import { probePort, runScript, runServerCommand, startStack } from './stack';

// A debug build of the phone app expects these ports.
const API_PORT = 8000;
const METRO_PORT = 8081;

runScript(async () => {
  await Promise.all([API_PORT, METRO_PORT].map(probePort));
  if (!runServerCommand('prepare')) {
    return 1;
  }
  const { apiUrl, previewUrl, finished } = await startStack({
    apiPort: API_PORT,
    metroPort: METRO_PORT,
    shouldReloadApi: true,
  });
  console.log(`
Sunisle is running. Press Ctrl-C to stop.
  Browser preview   ${previewUrl}
  Phone app         npm run android, or npm run ios, in another terminal
  API and portal    ${apiUrl}
  API reference     ${apiUrl}/docs
  Editor console    ${apiUrl}/console
`);
  await finished;
  return 0;
});
