import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useCallback } from 'react';

/**
 * Closes the enclosing Sheet. Only a presented sheet has content, so this cannot dismiss a sheet that
 * is not presented, which would block its next presentation.
 */
export function useCloseSheet(): () => void {
  const { forceClose } = useBottomSheet();
  return useCallback(() => forceClose(), [forceClose]);
}
