import { Button } from '../../ui/button';
import { Column, SectionHeading } from '../../ui/layout';
import { QueryFallback, SavedDataBanner } from '../../ui/query-state';
import { Screen, ScrollArea } from '../../ui/screen';
import { Detail } from '../../ui/text';
import { openSearch } from '../routes/search-draft';
import { CalendarSubscription } from './calendar-subscription';
import { useCommuteQuery } from './commute-query';
import { StandingReservationPanel } from './standing-reservation-panel';

export function CommuteScreen() {
  const query = useCommuteQuery();
  const commute = query.data;
  return (
    <Screen title="My commute">
      <SavedDataBanner query={query} />
      {commute ? (
        <ScrollArea>
          <SectionHeading title="Keep my seat" />
          {commute.standing_reservations.map((standing) => (
            <StandingReservationPanel key={standing.id} standing={standing} />
          ))}
          {commute.standing_reservations.length === 0 && (
            <Column padded>
              <Detail>
                Switch on “Keep my seat” when you reserve, and we book each new week for you.
              </Detail>
              <Button icon="search" label="Find a route" onPress={openSearch} />
            </Column>
          )}
          <SectionHeading title="Calendar" />
          <CalendarSubscription token={commute.calendar_token} />
        </ScrollArea>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
