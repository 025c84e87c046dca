import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as JotaiProvider} from 'jotai';
import {type PropsWithChildren, useState} from 'react';

import {createQueryClient} from '@/api/queryCache';
import {createRequiredContext} from '@/utils/createRequiredContext';

import type {Session} from './Session';

const [SessionContextProvider, useSession] =
  createRequiredContext<Session>('Session');

export {useSession};

/** While signed out it provides only a query client, for the sign-in forms' mutations. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{session: Session | null}>) {
  const [signedOutQueryClient] = useState(createQueryClient);
  if (!session) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    );
  }
  return (
    <SessionContextProvider key={session.userId} value={session}>
      <QueryClientProvider client={session.queryClient}>
        <JotaiProvider store={session.store}>{children}</JotaiProvider>
      </QueryClientProvider>
    </SessionContextProvider>
  );
}
