import { connectServer, disconnectServer, STORED_MANIFEST } from '../../../test/launch-app';
import { setApiUrl } from '../../api/client';
import { classifyScan, createRepeatFilter, explainScan } from './classify-scan';

const [ana, bia] = STORED_MANIFEST.passengers;
const manifest = { ...STORED_MANIFEST, passengers: [ana, { ...bia, status: 'boarded' }] };
const OTHER_TICKET_ID = '00000000-0000-4000-8000-0000000000ff';

beforeEach(() => {
  setApiUrl('https://shuttle.test');
  global.fetch = (url, init) => device.fetch(url, init);
});

test.each([
  ['boarded', ana.booking_id],
  ['already_boarded', bia.booking_id],
  ['cancelled', manifest.cancelled_booking_ids[0]],
  ['other_run', OTHER_TICKET_ID],
  ['not_a_ticket', 'https://example.com/menu'],
])('answers %s with no signal', async (kind, code) => {
  disconnectServer();

  expect(await explainScan(classifyScan(manifest, code))).toMatchObject({ kind });
});

test("names the date of tomorrow's ticket when online", async () => {
  connectServer(() => ({
    body: { date: '2027-03-02', pickup_time: '08:00', is_cancelled: false },
  }));

  const result = await explainScan(classifyScan(manifest, OTHER_TICKET_ID));

  expect(result).toMatchObject({ kind: 'other_run', detail: 'It is for 08:00 on Tue 2 Mar.' });
});

test('passes a code once while it stays in view', () => {
  const isNewCode = createRepeatFilter();

  const passedCodes = ['a', 'a', 'a', 'a', 'a', 'b'].filter((code) => {
    jest.advanceTimersByTime(1000);
    return isNewCode(code);
  });

  expect(passedCodes).toEqual(['a', 'b']);
});
