import type { ComponentType, ReactElement } from 'react';
import { create } from 'zustand';

export type DialogProps<Request, Result> = {
  request: Request;
  /** Null means that the user cancelled. */
  onClose: (result: Result | null) => void;
};

type Dialog<Request, Result> = {
  open: (request: Request) => Promise<Result | null>;
  Host: ComponentType;
};

/** Gives a dialog component a promise-based API. `Host` draws it while a request is open. */
export function createDialog<Request, Result>(
  Content: ComponentType<DialogProps<Request, Result>>,
): Dialog<Request, Result> {
  const useOpenDialog = create<DialogProps<Request, Result> | null>(() => null);

  function open(request: Request): Promise<Result | null> {
    // A second request, as from a double tap, leaves the open dialog as it is.
    if (useOpenDialog.getState()) return Promise.resolve(null);

    return new Promise((resolve) => {
      function onClose(result: Result | null): void {
        useOpenDialog.setState(null);
        resolve(result);
      }
      useOpenDialog.setState({ request, onClose });
    });
  }

  function Host(): ReactElement | null {
    const props = useOpenDialog();
    return props && <Content {...props} />;
  }

  return { open, Host };
}
