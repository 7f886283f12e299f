import type { Trip } from '@shuttle/domain/contract/bookings';
import { formatMoney } from '@shuttle/domain/money';
import { formatDate } from '@shuttle/domain/format';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAccount } from '../../api/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { LabelledFigure, Status } from '../../ui/figures';
import { Board, Row, Rule } from '../../ui/layout';
import { QueryFallback, SavedDataBanner } from '../../ui/query-state';
import { Footer, Screen, ScrollArea } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsTrackable } from '../tracking/use-tracking';
import { StopTimes } from './stop-times';
import { TicketActions } from './ticket-actions';
import { useScreenTrip } from './trip-queries';
import { CANCEL_REASON_TEXTS, getTripStatusStyle, hasValidTicket } from './trip-status';

const QR_CODE_SIZE = 200;

function Ticket({ trip }: { trip: Trip }) {
  const riderName = useAccount()?.name;
  const isTrackable = useIsTrackable(trip);
  // A rider marked as a no-show can still be scanned until the run finishes.
  const isScannable =
    hasValidTicket(trip) || (trip.status === 'no_show' && trip.run_status === 'in_progress');

  return (
    <>
      <ScrollArea>
        <Board padded style={styles.board}>
          <Row spread>
            <Text variant="largeFigure" tone="accent">
              {formatDate(trip.date)}
            </Text>
            <Status {...getTripStatusStyle(trip)} />
          </Row>
          {isScannable && (
            <View accessible role="img" aria-label="Ticket QR code" style={styles.qrCode}>
              <QRCode value={trip.id} size={QR_CODE_SIZE} />
            </View>
          )}
          <Text variant="title">{riderName}</Text>
          <StopTimes {...trip} />
          <Rule />
          <Row spread>
            <LabelledFigure label="Van" value={trip.vehicle_plate ?? 'Not set'} />
            <LabelledFigure label="Seats" value="1" />
            <LabelledFigure
              label={`${trip.km} km`}
              value={formatMoney(trip.price_cents, trip.currency)}
            />
          </Row>
        </Board>
        {trip.cancel_reason && (
          <Banner
            tone="text"
            title={CANCEL_REASON_TEXTS[trip.cancel_reason]}
            detail="You are not charged."
          />
        )}
        <TicketActions trip={trip} />
      </ScrollArea>
      {isTrackable && (
        <Footer>
          <Button
            variant="primary"
            icon="van"
            label="Track"
            onPress={() => router.push(`/track/${trip.id}`)}
          />
        </Footer>
      )}
    </>
  );
}

export function TicketScreen() {
  const query = useScreenTrip();
  return (
    <Screen title="Ticket">
      <SavedDataBanner query={query} />
      {query.data ? <Ticket trip={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { paddingTop: 8 },
  // Scanners need dark on white, with a margin, in either colour scheme.
  qrCode: { alignItems: 'center', padding: 28, backgroundColor: '#FFFFFF' },
});
