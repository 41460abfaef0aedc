import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../support/controls';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpRealServer();

/** Runs the clock forward until `notifier` has nothing left to deliver. */
function deliverAllNotifications(notifier) {
  notifier.dispose();
  jest.useFakeTimers();
  notifier.restartTimer();
  jest.runAllTimers();
  jest.useRealTimers();
}

// The event is at 8 AM in Vermont, where the clocks change on March 10 and November 3, 2047.
test.each([
  ['on an ordinary day', '2047-06-15', '2047-06-14T08:00-04:00'],
  ['across the start of daylight saving', '2047-03-10', '2047-03-09T07:00-05:00'],
  ['across the end of daylight saving', '2047-11-03', '2047-11-02T09:00-04:00'],
])(
  'acceptance check 12: Remind me delivers a notification 24 hours before the event %s',
  async (_day, date, expectedTime) => {
    const user = await server.createUser();
    const event = await server.callBackend('test/support/events.js', 'createEvent', { date });
    const params = { eventId: event.id };
    const { services } = await renderApp({ server, user, screenName: 'EventDetail', params });

    await pressControl('Remind me');
    await screen.findByText('Reminder set');
    await waitFor(async () => expect(await services.notifier.listScheduled()).toHaveLength(1));
    deliverAllNotifications(services.notifier);

    expect(services.notifier.delivered).toMatchObject([
      {
        title: event.title,
        body: expect.stringContaining('8:00 AM'),
        deliveredAt: new Date(expectedTime).toISOString(),
      },
    ]);
  },
);
