import { useState } from 'react';

import { AddressStep } from './AddressStep';
import { CodeStep, type CodeRequest } from './CodeStep';

interface EmailConfirmationProps {
  /** The address that already has a code. Without it, the first step asks for an address. */
  recipient?: string;
  submitLabel: string;
  onConfirmed: () => void;
  /** Leaves the first step. */
  onBack?: () => void;
}

/** Confirms the account's address, or replaces it with one that the user enters. */
export function EmailConfirmation({ recipient, onBack, ...codeStepProps }: EmailConfirmationProps) {
  const [enteredRequest, setEnteredRequest] = useState<CodeRequest>();
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const request = enteredRequest ?? (recipient ? { email: recipient } : undefined);

  function handleCodeRequested(nextRequest: CodeRequest) {
    setEnteredRequest(nextRequest);
    setIsEditingAddress(false);
  }

  if (!request || isEditingAddress) {
    return (
      <AddressStep
        onCodeRequested={handleCodeRequested}
        onBack={request ? () => setIsEditingAddress(false) : onBack}
      />
    );
  }
  return (
    <CodeStep
      {...codeStepProps}
      request={request}
      isJustSent={enteredRequest !== undefined}
      onChangeAddress={() => setIsEditingAddress(true)}
      onBack={onBack}
    />
  );
}
