import { showSystemAlert } from './systemOverlays';

/** Shows one button for each choice, and returns its result. Returns null after Cancel. */
export function showSystemChoice<Result>(
  title: string,
  message: string,
  choices: Record<string, () => Promise<Result>>,
): Promise<Result | null> {
  const dialog = showSystemAlert(title, message);
  const actions = dialog.appendChild(
    Object.assign(document.createElement('div'), { className: 'actions' }),
  );
  return new Promise((resolve) => {
    for (const [label, choose] of Object.entries({ ...choices, Cancel: async () => null })) {
      const button = actions.appendChild(
        Object.assign(document.createElement('button'), { textContent: label }),
      );
      button.style.flexBasis = '100%';
      button.onclick = () => {
        resolve(choose());
        dialog.close();
      };
    }
    dialog.addEventListener('close', () => resolve(null));
  });
}
