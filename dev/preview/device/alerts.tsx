import type { Alerts } from '@kulis/app/src/device/deviceServices';

import { showDialog } from './showDialog';

export const alerts: Alerts = {
  async showAlert({ title, message, buttons }) {
    const pressedValue = await showDialog(
      {
        className: 'alert',
        role: 'alertdialog',
        'aria-label': title,
        'aria-description': message,
      },
      <>
        <header>
          <h2>{title}</h2>
          {message && <p>{message}</p>}
        </header>
        <footer data-button-count={buttons.length}>
          {buttons.map(({ choice, label, style }) => (
            <button key={choice} value={choice} className={style}>
              {label}
            </button>
          ))}
        </footer>
      </>,
    );
    return (
      buttons.find(button => button.choice === pressedValue)?.choice ?? null
    );
  },
};
