// Enhancements for every page. The pages also work without them.

for (const form of document.querySelectorAll('form[data-confirm]')) {
  form.addEventListener('submit', (event) => {
    if (!confirm(form.dataset.confirm)) event.preventDefault();
  });
}

for (const button of document.querySelectorAll('button[data-copy]')) {
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = 'Copied';
  });
}

function formatLocalTime(instant) {
  const now = new Date();
  const time = instant.toLocaleTimeString('en-US', { timeStyle: 'short' });
  if (instant.toDateString() === now.toDateString()) return `Today ${time}`;
  const year = instant.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return `${instant.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year })}, ${time}`;
}

for (const element of document.querySelectorAll('time[data-local]')) {
  element.textContent = formatLocalTime(new Date(element.dateTime));
}

document.querySelector('[aria-invalid="true"]')?.focus();
document
  .querySelector('.sidebar [aria-current]')
  ?.scrollIntoView({ block: 'nearest', inline: 'center' });
