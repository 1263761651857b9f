const example = document.querySelector('.example');
const placeButtons = example.querySelectorAll('[data-path]');
let activeRequest = new AbortController();

function setText(selector, text) {
  example.querySelector(selector).textContent = text;
}

function showResult({ tempC = null, summary, attribution = '', body }) {
  setText(
    '.example-temperature',
    tempC === null ? '–' : `${Math.round(tempC)}°`,
  );
  setText('.example-summary', summary);
  setText('.example-attribution', attribution);
  setText('.example-response', body ? JSON.stringify(body, null, 2) : '');
  example.ariaBusy = 'false';
}

async function runExample(selectedButton) {
  activeRequest.abort();
  activeRequest = new AbortController();
  const { signal } = activeRequest;
  const url = new URL(selectedButton.dataset.path, window.location.origin);
  for (const button of placeButtons) {
    button.ariaPressed = String(button === selectedButton);
  }
  setText('.code-block pre', `curl --compressed '${url}'`);
  example.ariaBusy = 'true';

  try {
    const response = await fetch(url, { signal });
    const body = await response.json();
    const summary = response.ok
      ? selectedButton.textContent
      : example.dataset.errorText;
    showResult({
      tempC: body.tempC,
      summary,
      attribution: body.attribution,
      body,
    });
  } catch {
    if (!signal.aborted) {
      showResult({ summary: example.dataset.errorText });
    }
  }
}

for (const button of placeButtons) {
  button.addEventListener('click', () => runExample(button));
}
runExample(placeButtons[0]);
