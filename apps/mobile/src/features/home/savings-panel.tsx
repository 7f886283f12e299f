import { getSavings } from '@shuttle/domain/contract/bookings';
import { formatMoney } from '@shuttle/domain/money';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../../api/client';
import { PERSISTED } from '../../api/query-persistence';
import { LabelledFigure } from '../../ui/figures';
import { Column, Row, SectionHeading } from '../../ui/layout';
import { Detail } from '../../ui/text';

export function SavingsPanel() {
  const { data: savings } = useQuery({
    queryKey: ['charges', 'savings'],
    queryFn: () => callApi(getSavings),
    ...PERSISTED,
  });
  if (!savings) return null;
  return (
    <>
      <SectionHeading title="Compared with driving" />
      <Column padded gap={8}>
        <Row spread>
          <LabelledFigure label="Ridden" value={`${savings.km.toFixed(1)} km`} />
          <LabelledFigure
            label="Saved"
            value={formatMoney(savings.saved_cents, savings.currency)}
          />
          <LabelledFigure label="CO2 avoided" value={`${savings.co2_kg.toFixed(1)} kg`} />
        </Row>
        <Detail>Money saved and CO2 avoided are estimates.</Detail>
      </Column>
    </>
  );
}
