import { useCallback, useState } from "react";

/** State for a ConfirmationSheet about one subject, which stays set while the sheet closes. */
export function useConfirmation<Subject>(
  onConfirmed: (subject: Subject) => unknown,
) {
  const [request, setRequest] = useState<{
    subject: Subject;
    isOpen: boolean;
  } | null>(null);

  const requestConfirmation = useCallback(
    (subject: Subject) => setRequest({ subject, isOpen: true }),
    [],
  );

  function closeSheet() {
    setRequest(request && { ...request, isOpen: false });
  }

  function confirmRequest() {
    closeSheet();
    if (request?.isOpen) onConfirmed(request.subject);
  }

  return {
    subject: request?.subject,
    requestConfirmation,
    sheetProps: {
      isOpen: request?.isOpen ?? false,
      onConfirm: confirmRequest,
      onCancel: closeSheet,
    },
  };
}
