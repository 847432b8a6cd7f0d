import './dialogs.css';

import type { ComponentProps, ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Resolves to the value of the pressed button in content; to '' on Escape. */
export function showDialog(
  dialogProps: ComponentProps<'dialog'>,
  content: ReactElement,
): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise(resolve => {
    root.render(
      <dialog
        {...dialogProps}
        ref={dialog => dialog?.showModal()}
        onClose={event => {
          resolve(event.currentTarget.returnValue);
          root.unmount();
          container.remove();
        }}
      >
        <form method="dialog">{content}</form>
      </dialog>,
    );
  });
}
