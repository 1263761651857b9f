const COPIED_LABEL_DURATION_MS = 2000;

async function copyCodeBlock(button) {
  const label = button.querySelector('span');
  await navigator.clipboard.writeText(
    button.parentElement.querySelector('pre').textContent,
  );
  label.textContent = button.dataset.copiedLabel;
  setTimeout(
    () => (label.textContent = button.dataset.copyLabel),
    COPIED_LABEL_DURATION_MS,
  );
}

document.addEventListener('click', (event) => {
  const button = event.target.closest('button');
  if (button?.dataset.copyLabel) {
    copyCodeBlock(button);
  }
  if (button?.dataset.openDialog) {
    document.getElementById(button.dataset.openDialog).showModal();
  }
});

// A double click must not create two keys or upload a file twice.
document.addEventListener('submit', (event) => {
  if (event.submitter?.formMethod === 'dialog') {
    return;
  }
  if (event.target.ariaBusy) {
    event.preventDefault();
  }
  event.target.ariaBusy = 'true';
});

// The back/forward cache restores a page with its forms still marked busy.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) {
    form.ariaBusy = null;
  }
});

document.querySelector('[aria-invalid="true"]')?.focus();
