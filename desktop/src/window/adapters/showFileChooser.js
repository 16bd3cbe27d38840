/** Resolves the `File` objects that the user chooses, or [] on Cancel. */
export function showFileChooser(allowMultiple) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: allowMultiple, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
