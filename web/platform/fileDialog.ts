type DialogOptions = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

/** Resolves to an empty array when the user cancels. */
export function openFileDialog(options: DialogOptions): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    options,
  );
  // Safari can collect a detached input while its dialog is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
