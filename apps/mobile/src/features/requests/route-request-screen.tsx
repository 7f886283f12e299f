import { listRouteRequests } from '@shuttle/domain/contract/requests';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { callApi } from '../../api/client';
import { PERSISTED } from '../../api/query-persistence';
import { Banner } from '../../ui/banner';
import { Column, SectionHeading } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { QueryFallback, SavedDataBanner } from '../../ui/query-state';
import { Screen, ScrollArea } from '../../ui/screen';
import { Detail } from '../../ui/text';
import { RequestForm } from './request-form';
import { RequestRow } from './request-row';

export function RouteRequestScreen() {
  const { from } = useLocalSearchParams<{ from?: 'search' }>();
  const [step, setStep] = useState<'list' | 'form' | 'sent'>(from === 'search' ? 'form' : 'list');
  const requests = useQuery({
    queryKey: ['requests'],
    queryFn: () => callApi(listRouteRequests),
    ...PERSISTED,
  });

  return (
    <Screen title="Route Request">
      <SavedDataBanner query={requests} />
      <ScrollArea>
        {step === 'sent' && (
          <Banner
            icon="check"
            tone="positive"
            title="Request sent"
            detail="We will tell you as soon as a van can take you."
          />
        )}
        {step === 'form' ? (
          <RequestForm onSent={() => setStep('sent')} />
        ) : (
          <LinkRow
            icon="route"
            tone="accent"
            title="Ask for a new route"
            onPress={() => setStep('form')}
          />
        )}
        <SectionHeading title="Your requests" />
        {requests.data?.map((request) => <RequestRow key={request.id} request={request} />) ?? (
          <QueryFallback query={requests} />
        )}
        <Column padded>
          <Detail>
            {requests.data?.length === 0 ? 'None yet. ' : ''}You can have up to five open requests.
          </Detail>
        </Column>
      </ScrollArea>
    </Screen>
  );
}
