import type { Account } from '@shuttle/domain/contract/accounts';
import { payOwedCharges } from '@shuttle/domain/contract/payments';
import { formatMoney } from '@shuttle/domain/money';
import { router } from 'expo-router';
import { useApiMutation } from '../../api/queries';
import { useAccount } from '../../api/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ErrorText } from '../../ui/text';

type Props = { hasCardLink?: boolean };

function OwedAmountBanner({ account, hasCardLink = true }: Props & { account: Account }) {
  const payment = useApiMutation(payOwedCharges, 'charges');

  const owed = `You owe ${formatMoney(account.owed_cents, account.currency)}.`;
  return (
    <Banner
      icon="card"
      tone={account.is_blocked ? 'negative' : 'accent'}
      title={account.is_blocked ? 'Payment failed — update card' : 'Your card was declined'}
      detail={
        account.is_blocked
          ? `${owed} You keep your seats, and can book again once it is paid.`
          : `${owed} We will try again in a few hours.`
      }
    >
      <ErrorText
        message={
          payment.isSuccess
            ? 'Your bank has not approved the payment. Check back soon, or try another card.'
            : payment.error?.message
        }
      />
      <Row gap={8} wrap>
        {hasCardLink && <Button grow label="Update card" onPress={() => router.push('/payment')} />}
        <Button
          grow
          label="Pay now"
          isBusy={payment.isPending}
          onPress={() => payment.mutate({})}
        />
      </Row>
    </Banner>
  );
}

/** Shows what a declined card has left unpaid. */
export function PaymentBanner(props: Props) {
  const account = useAccount();
  return account?.owed_cents ? <OwedAmountBanner account={account} {...props} /> : null;
}
