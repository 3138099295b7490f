/** Counts code points, as the server does. The maxlength attribute would count UTF-16 units. */
function enhanceCounter(counter) {
  const input = document.getElementById(counter.dataset.counterFor);
  const maxLength = Number(counter.dataset.maxLength);

  function renderCount() {
    const { length } = [...input.value.trim()];
    counter.textContent = `${length} of ${maxLength}`;
    counter.classList.toggle('exceeded', length > maxLength);
  }

  input.addEventListener('input', renderCount);
  renderCount();
}

function enhancePrintButton(button) {
  button.addEventListener('click', () => window.print());
  button.hidden = false;
}

document.querySelectorAll('[data-counter-for]').forEach(enhanceCounter);
document.querySelectorAll('[data-print]').forEach(enhancePrintButton);
