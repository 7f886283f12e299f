import { zodResolver } from '@hookform/resolvers/zod';
import { createRouteRequest, requestDetails } from '@shuttle/domain/contract/requests';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useApiMutation, useRequestId } from '../../api/queries';
import { Button } from '../../ui/button';
import { WeekdayChips } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Detail, ErrorText } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { JourneyFields } from '../routes/journey-fields';
import { toJourneyCoordinates, useSearchDraft } from '../routes/search-draft';
import { useRequestDraft } from './request-draft';

export function RequestForm({ onSent }: { onSent: () => void }) {
  const { origin, destination } = useSearchDraft();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(requestDetails),
    defaultValues: useRequestDraft.getState(),
  });
  const creation = useApiMutation(createRouteRequest, 'requests');
  const { getRequestId } = useRequestId();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useRequestDraft.setState(values),
      }),
    [subscribe],
  );

  function finishRequest() {
    useRequestDraft.setState({ note: '' });
    useSearchDraft.setState(useSearchDraft.getInitialState());
    onSent();
  }

  const submitForm = handleSubmit((details) => {
    if (!origin || !destination) return;
    const request = {
      ...details,
      ...toJourneyCoordinates(origin, destination),
      origin_label: origin.address,
      dest_label: destination.address,
    };
    creation.mutate(
      { body: { ...request, id: getRequestId(request) } },
      { onSuccess: finishRequest },
    );
  });

  return (
    <>
      <JourneyFields />
      <Column padded gap={16}>
        <FormTextField
          control={control}
          name="arrive_by"
          label="Arrive by"
          variant="largeFigure"
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
        />
        <Controller
          control={control}
          name="weekdays"
          render={({ field, fieldState }) => (
            <WeekdayChips
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField control={control} name="note" label="Note (optional)" multiline />
        <ErrorText message={creation.error?.message} />
        {(!origin || !destination) && (
          <Detail>Choose where you start and where you are going.</Detail>
        )}
        <Button
          variant="primary"
          label="Send request"
          isDisabled={!origin || !destination}
          isBusy={creation.isPending}
          onPress={submitForm}
        />
      </Column>
    </>
  );
}
