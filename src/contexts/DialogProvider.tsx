import {type PropsWithChildren, createContext, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';

import ConfirmationDialog, {
  type ConfirmationOptions,
} from 'src/components/modals/ConfirmationDialog';
import ModalUnderlay from 'src/components/modals/ModalUnderlay';

import {useRequiredContext} from './useRequiredContext';

type DialogControls = {
  /** Resolves to false when the dialog is cancelled or dismissed. Concurrent requests are queued. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
};

type ConfirmationRequest = {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
};

const DialogControlsContext = createContext<DialogControls | null>(null);

export const useDialog = (): DialogControls =>
  useRequiredContext(DialogControlsContext, 'DialogProvider');

const DialogProvider = ({children}: PropsWithChildren) => {
  const [requests, setRequests] = useState<ConfirmationRequest[]>([]);
  const currentRequest = requests.at(0);

  const controls = useMemo<DialogControls>(
    () => ({
      requestConfirmation: options =>
        new Promise(resolve => {
          Keyboard.dismiss();
          setRequests(current => [...current, {options, resolve}]);
        }),
    }),
    [],
  );

  const resolveRequest = (isConfirmed: boolean) => {
    setRequests(current =>
      current.filter(request => request !== currentRequest),
    );
    currentRequest?.resolve(isConfirmed);
  };

  return (
    <DialogControlsContext value={controls}>
      <ModalUnderlay isCovered={currentRequest !== undefined}>
        {children}
      </ModalUnderlay>
      {currentRequest && (
        <ConfirmationDialog
          {...currentRequest.options}
          onResult={resolveRequest}
        />
      )}
    </DialogControlsContext>
  );
};

export default DialogProvider;
