import { zodResolver } from '@hookform/resolvers/zod';
import { updateAccount } from '@shuttle/domain/contract/accounts';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { useAccount } from '../../api/session';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Footer, Screen, ScrollArea } from '../../ui/screen';
import { Detail } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';

export function NameForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?: () => void }) {
  const name = useAccount()?.name ?? '';
  const form = useForm({ resolver: zodResolver(updateAccount.body), defaultValues: { name } });
  const update = useApiMutation(updateAccount, 'account');
  const submitForm = form.handleSubmit((body) => update.mutate({ body }, { onSuccess: onSaved }));

  return (
    <>
      <ScrollArea>
        <Column padded>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            autoComplete="name"
            autoCapitalize="words"
            autoFocus
            onSubmitEditing={() => submitForm()}
            error={update.error?.message}
          />
          <Detail>It goes on your tickets and on the driver's list.</Detail>
        </Column>
      </ScrollArea>
      <Footer>
        <Button
          variant="primary"
          label={submitLabel}
          isBusy={update.isPending}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}

export function NameScreen() {
  return (
    <Screen kind="root" title="What's your name?">
      <NameForm submitLabel="Continue" />
    </Screen>
  );
}
