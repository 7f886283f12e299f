import {
  getStatement,
  listReceipts,
  RECEIPT_STATUS_LABELS,
  type Receipt,
} from '@shuttle/domain/contract/payments';
import { formatMoney } from '@shuttle/domain/money';
import { formatDate, formatMonth, formatStops } from '@shuttle/domain/format';
import { useMutation } from '@tanstack/react-query';
import { callApi } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import { exportCsvFile } from '../../platform/export-file';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Status } from '../../ui/figures';
import { Column, Row, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { Detail, ErrorText, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { openSearch } from '../routes/search-draft';
import { PaymentBanner } from './payment-banner';

const STATUS_TONES: Record<Receipt['status'], Tone> = {
  pending: 'accent',
  succeeded: 'positive',
  failed: 'negative',
  written_off: 'muted',
};

// Decoding the response drops it, and Excel needs it to read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

function getMonth(receipt: Receipt): string {
  return receipt.date.slice(0, 7);
}

function MonthHeading({ month }: { month: string }) {
  const download = useMutation({
    mutationFn: async () => {
      const csv = await callApi(getStatement, { params: { month } });
      await exportCsvFile(`shuttle-${month}.csv`, BYTE_ORDER_MARK + csv.trimStart());
    },
  });
  return (
    <SectionHeading title={formatMonth(month)}>
      <Button
        variant="link"
        icon="download"
        label="Statement"
        accessibleLabel={`Statement for ${formatMonth(month)}`}
        isBusy={download.isPending}
        onPress={download.mutate}
      />
      <ErrorText message={download.error?.message} />
    </SectionHeading>
  );
}

function ReceiptRow({ receipt }: { receipt: Receipt }) {
  return (
    <ListRow>
      <Column accessible fill gap={2}>
        <Row spread>
          <Text variant="strong">{formatDate(receipt.date)}</Text>
          <Text variant="figure">{formatMoney(receipt.amount_cents, receipt.currency)}</Text>
        </Row>
        <Detail>{formatStops(receipt)}</Detail>
        <Row spread>
          <Detail>{`${receipt.pickup_time} · ${receipt.km} km`}</Detail>
          <Status
            label={RECEIPT_STATUS_LABELS[receipt.status]}
            tone={STATUS_TONES[receipt.status]}
          />
        </Row>
        {receipt.refunded_cents > 0 && (
          <Detail tone="positive">{`Refunded ${formatMoney(receipt.refunded_cents, receipt.currency)}`}</Detail>
        )}
      </Column>
    </ListRow>
  );
}

function renderReceipt(receipt: Receipt, previous: Receipt | undefined) {
  const startsMonth = !previous || getMonth(previous) !== getMonth(receipt);
  return (
    <>
      {startsMonth && <MonthHeading month={getMonth(receipt)} />}
      <ReceiptRow receipt={receipt} />
    </>
  );
}

export function ReceiptsScreen() {
  const receipts = usePagedQuery(['charges'], (query) => callApi(listReceipts, { query }));
  return (
    <Screen kind="tab" title="Receipts">
      <QueryList
        query={receipts}
        items={receipts.data}
        renderItem={renderReceipt}
        header={<PaymentBanner />}
        emptyState={
          <EmptyState
            icon="receipt"
            title="No receipts yet"
            detail="You pay after each trip, and its receipt appears here."
          >
            <Button label="Find a route" onPress={openSearch} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
