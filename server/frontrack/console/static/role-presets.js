// Ticks the permissions of a role's preset when that role is chosen.

const roleSelect = document.querySelector('select[data-presets]');
const presets = JSON.parse(roleSelect.dataset.presets);

roleSelect.addEventListener('change', () => {
  for (const checkbox of roleSelect.form.elements.permissions) {
    checkbox.checked = presets[roleSelect.value].includes(checkbox.value);
  }
});
