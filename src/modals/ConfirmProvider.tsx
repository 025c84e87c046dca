import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {type PropsWithChildren, useCallback, useState} from 'react';

import Button from '@/components/Button';
import Text from '@/components/Text';
import {createRequiredContext} from '@/utils/createRequiredContext';

import Sheet from './Sheet';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

/** Resolves true if the user confirms. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const [ConfirmContextProvider, useConfirm] =
  createRequiredContext<Confirm>('Confirm');

export {useConfirm};

/** Also hosts every Sheet, so that a sheet's content can ask for confirmation. */
export function ConfirmProvider({children}: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequest({...options, resolve})),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContextProvider value={confirm}>
      <BottomSheetModalProvider>
        {children}
        {request && (
          <Sheet title={request.title} onClose={() => resolveRequest(false)}>
            {request.message ? (
              <Text className="mb-2 text-muted">{request.message}</Text>
            ) : null}
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'emergency' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => resolveRequest(false)}
            />
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </ConfirmContextProvider>
  );
}
