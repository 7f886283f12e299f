import { saveCard } from '@shuttle/domain/contract/payments';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { use, type ReactNode } from 'react';
import { callApi } from '../../api/client';
import { completeCardStep, saveAccount, useAccount } from '../../api/session';
import { navigateBack } from '../../navigation/navigate';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Board } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Footer, Screen, ScrollArea } from '../../ui/screen';
import { ErrorText, Label, Text } from '../../ui/text';
import { formatCard } from './format-card';
import { PaymentBanner } from './payment-banner';
import { PaymentProviderContext } from './provider-context';

function PaymentSetup({
  onSaved,
  secondaryAction,
}: {
  onSaved?: () => void;
  secondaryAction?: ReactNode;
}) {
  const provider = use(PaymentProviderContext);
  const card = useAccount()?.card;
  const walletFlow = useMutation({
    mutationFn: async () => {
      const authorisation = await provider?.authorise();
      if (!authorisation) return;
      saveAccount(await callApi(saveCard, { body: authorisation }));
      onSaved?.();
    },
  });

  return (
    <>
      <ScrollArea>
        <Board padded gap={4} aria-live="polite">
          <Label>Your card</Label>
          <Text variant="largeFigure" tone="accent">
            {card ? formatCard(card) : 'No card yet'}
          </Text>
          {!card && <Text tone="muted">Add a card to reserve a seat.</Text>}
        </Board>
        {!provider && (
          <Banner
            title="Payments are not set up"
            detail="This version of the app cannot take a card. Contact the operator."
          />
        )}
        <PaymentBanner hasCardLink={false} />
        <LinkRow
          icon="card"
          title="Pay after each trip"
          detail="Nothing is taken when you reserve. No cash."
        />
        <LinkRow
          icon="route"
          title="A fixed price per kilometre"
          detail="Traffic never changes it."
        />
        <LinkRow icon="clock" title="Cancel for free" detail="Until one hour before your pickup." />
      </ScrollArea>
      <Footer>
        <ErrorText message={walletFlow.error?.message} />
        <Button
          variant="primary"
          icon="wallet"
          label={card ? 'Change card in wallet' : 'Add card from wallet'}
          isDisabled={!provider}
          isBusy={walletFlow.isPending}
          onPress={walletFlow.mutate}
        />
        {secondaryAction}
      </Footer>
    </>
  );
}

/** The step that follows sign-in while no card is stored. */
export function FirstCardScreen() {
  return (
    <Screen kind="root" title="Payment Setup">
      <PaymentSetup
        onSaved={completeCardStep}
        secondaryAction={<Button variant="link" label="Skip for now" onPress={completeCardStep} />}
      />
    </Screen>
  );
}

export function PaymentSetupScreen() {
  const { from } = useLocalSearchParams<{ from?: 'reserve' }>();
  return (
    <Screen title="Payment Setup">
      <PaymentSetup onSaved={from === 'reserve' ? navigateBack : undefined} />
    </Screen>
  );
}
