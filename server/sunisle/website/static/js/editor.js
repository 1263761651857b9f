const form = document.querySelector('form[data-editor]');
// A form that came back with errors holds edits that were never saved.
let hasUnsavedEdits = form.dataset.editor === 'unsaved';

function addEntry(list) {
  const index = Number(list.dataset.nextIndex);
  const template = list.querySelector('template');
  template.insertAdjacentHTML(
    'beforebegin',
    template.innerHTML.replaceAll('__index__', index),
  );
  list.dataset.nextIndex = index + 1;
  template.previousElementSibling.querySelector('input').focus();
}

function previewImage(input) {
  const [file] = input.files;
  const isTooLarge = file?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.tooLargeText : '');
  if (file && input.reportValidity()) {
    const picker = input.closest('.image-picker');
    const image = picker.querySelector('img');
    image.src = URL.createObjectURL(file);
    image.hidden = false;
    picker.querySelector('.empty')?.remove();
  }
}

form.addEventListener('click', ({ target }) => {
  if (target.closest('.add-entry')) {
    addEntry(target.closest('[data-next-index]'));
  }
  if (target.closest('.remove-entry')) {
    target.closest('.entry').remove();
    hasUnsavedEdits = true;
  }
});

form.addEventListener('input', ({ target }) => {
  hasUnsavedEdits = true;
  if (target.type === 'file') {
    previewImage(target);
  }
});

document.addEventListener('submit', ({ submitter }) => {
  if (submitter?.formMethod !== 'dialog') {
    hasUnsavedEdits = false;
  }
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedEdits) {
    event.preventDefault();
  }
});
