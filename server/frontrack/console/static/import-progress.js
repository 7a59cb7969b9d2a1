// Updates the progress bar of a pending import, and reloads the page when the import ends.

const POLL_INTERVAL_MS = 500;
const progressBar = document.querySelector('progress');

async function updateProgress() {
  try {
    const response = await fetch(progressBar.dataset.url);
    if (response.redirected) return location.reload();
    if (!response.ok) throw new Error(`Progress request failed with status ${response.status}`);
    const { isPending, isStarted, percent } = await response.json();
    if (!isPending) return location.reload();
    progressBar.value = percent;
    document.querySelector('#progress-percent').textContent = `${percent}%`;
    showLabel(isStarted ? 'In progress' : 'Waiting to start');
  } catch {
    showLabel('Reconnecting to the server');
  }
  setTimeout(updateProgress, POLL_INTERVAL_MS);
}

function showLabel(text) {
  document.querySelector('#progress-label').textContent = text;
}

setTimeout(updateProgress, POLL_INTERVAL_MS);
