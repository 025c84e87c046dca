import type {UseQueryResult} from '@tanstack/react-query';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';

import {getErrorMessage} from '@/api/ApiError';

import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import StaleDataBanner from './StaleDataBanner';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error and offline states around its data. */
export default function QueryView<Data>({query, children}: Props<Data>) {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CloudOffIcon}
        title="That didn't load"
        message={getErrorMessage(query.error)}
        action={{label: 'Try again', onPress: query.refetch}}
      />
    );
  }
  return <LoadingState />;
}
