import { installStoredData, launchHeadless } from '../../test/launch-app';

function acceptLatestSocket() {
  const socket = device.sockets.at(-1);
  socket.emitEvent('open');
  socket.emitEvent('message', { type: 'ready' });
  return socket;
}

function openWatchingSocket() {
  installStoredData('rider');
  launchHeadless();
  const { openLiveSocket, watchRun } = require('./live-socket');
  const onMessage = jest.fn();
  watchRun('run-1');
  return { ...openLiveSocket(onMessage), onMessage, socket: acceptLatestSocket() };
}

test("passes on the server's messages", () => {
  const { socket, onMessage } = openWatchingSocket();

  socket.emitEvent('message', { type: 'changed', topic: 'bookings' });

  expect(onMessage).toHaveBeenLastCalledWith({ type: 'changed', topic: 'bookings' });
});

test('authenticates and watches again after a reconnection', () => {
  openWatchingSocket().socket.emitEvent('close');

  jest.advanceTimersByTime(6000);

  expect(device.sockets).toHaveLength(2);
  expect(acceptLatestSocket().sentMessages).toEqual([
    { type: 'authenticate', token: 'token' },
    { type: 'watch', run_id: 'run-1' },
  ]);
});

test('replaces a silent socket within 30 seconds', () => {
  openWatchingSocket();

  jest.advanceTimersByTime(30_000);

  expect(device.sockets).toHaveLength(2);
});

test('keeps a socket that answers its heartbeats', () => {
  const { socket } = openWatchingSocket();

  for (let heartbeatCount = 0; heartbeatCount < 6; heartbeatCount++) {
    jest.advanceTimersByTime(10_000);
    socket.emitEvent('message', { type: 'pong' });
  }

  expect(device.sockets).toHaveLength(1);
});

test('stays closed once it is closed', () => {
  const { socket, close } = openWatchingSocket();

  close();
  socket.emitEvent('close');
  jest.advanceTimersByTime(60_000);

  expect(device.sockets).toHaveLength(1);
});
