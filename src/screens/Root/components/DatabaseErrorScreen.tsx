import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { type ConfirmOptions, useServices } from '@/lib/services';

import { FailureScreen } from './FailureScreen';

const RESET_DIALOG: ConfirmOptions = {
  title: 'Reset local data?',
  message:
    'Changes that haven’t reached Google are lost, and so are your settings. You’ll connect your accounts again. Nothing is deleted in Google.',
  confirmLabel: 'Reset',
  isDestructive: true,
};

const RESET_FAILURE_MESSAGE = 'The reset didn’t work. Restart the phone, or reinstall Daybraid.';

type DatabaseErrorScreenProps = {
  onRetry: () => void;
  /** Called once the user has confirmed. */
  onReset: () => void;
  hasResetFailed?: boolean;
};

export function DatabaseErrorScreen({
  onRetry,
  onReset,
  hasResetFailed = false,
}: DatabaseErrorScreenProps): ReactElement {
  const { confirm, DialogHost } = useServices();

  async function confirmReset(): Promise<void> {
    if (await confirm(RESET_DIALOG)) onReset();
  }

  return (
    <FailureScreen
      title="Your day didn’t open"
      message="Daybraid can’t read what it saved on this phone. Your calendars and tasks are safe in Google. If the phone is low on storage, free some space first."
      onRetry={onRetry}
      footer={
        <>
          {hasResetFailed && <FieldError message={RESET_FAILURE_MESSAGE} className="px-1" />}
          <Button
            label="Reset local data"
            variant="dangerLink"
            size="medium"
            onPress={() => void confirmReset()}
          />
        </>
      }
      overlay={<DialogHost />}
    />
  );
}
