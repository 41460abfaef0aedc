import { isInUnitedStates } from '@cavalcade/backend/countries';
import { listEvents } from '@cavalcade/backend/services/events';
import { setEventReminder } from '@cavalcade/backend/services/reminders';
import { importEventRows } from '@cavalcade/backend/test/support/events';
import { eventListQuerySchema } from '@cavalcade/core/schemas/event';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { millisecondsInDay } from 'date-fns/constants';

// Events exist only in the US, so a region elsewhere gets its samples here.
const FALLBACK_TOWN = { name: 'Stowe', detail: 'VT', lat: 44.4654, lon: -72.6874 };
const NEXT_WEEK_SATURDAY_INDEX = 13;

// `dayOffsets` count from the Saturday of next week.
const SAMPLE_EVENTS = [
  {
    title: 'Cars and Coffee on the Green',
    venue: 'Village Green',
    time: '8-11 AM',
    dayOffsets: [0, 14, 28, 42],
    description:
      'Anything you are proud of is welcome, on two wheels or four. Park nose-out around the green, and please leave quietly: the neighbors bake the muffins.',
    url: 'https://club.example/cars-and-coffee',
  },
  {
    title: 'Airfield Autocross',
    venue: 'County Airfield',
    time: '9 AM - 4 PM',
    dayOffsets: [0, 29],
    description: 'Six timed runs. Tech inspection closes at 8:30, and helmets can be borrowed.',
  },
  {
    title: 'Lakeside Concours',
    venue: 'Boathouse Lawn',
    time: '10 AM - 3 PM',
    dayOffsets: [1],
    description: 'Ninety cars in nine classes, with the winners’ parade at two.',
  },
  { title: 'Covered Bridges Road Rally', venue: 'Town Hall', time: 'All day', dayOffsets: [7] },
  { title: 'Friday Night Cruise-In', venue: 'Starlite Diner', time: '5-9 PM', dayOffsets: [6, 20] },
  {
    title: '41st Annual British and European Sports Car Show and Picnic',
    venue: 'Fairgrounds',
    time: '9 AM - 5 PM',
    dayOffsets: [15],
  },
];

function listRows(towns, saturdayMs) {
  return SAMPLE_EVENTS.flatMap(({ dayOffsets, ...cells }, index) => {
    const { name, detail, lat, lon } = towns[index % towns.length];
    return dayOffsets.map((dayOffset) => {
      const date = getLocalDate(saturdayMs + dayOffset * millisecondsInDay, 'UTC');
      return { ...cells, date, address: '', city: name, state: detail, lat, lon };
    });
  });
}

/** Imports sample events in the seed's towns, sets one reminder and returns the upcoming events. */
export async function seedEvents(context, { towns, users }) {
  const usTowns = towns.filter(isInUnitedStates);
  const now = context.getNow();
  const saturdayMs =
    now.getTime() + (NEXT_WEEK_SATURDAY_INDEX - now.getUTCDay()) * millisecondsInDay;
  const rows = listRows(usTowns.length > 0 ? usTowns : [FALLBACK_TOWN], saturdayMs);
  await importEventRows(context, rows, { source: 'Sample data' });

  const query = eventListQuerySchema.parse({
    from: new Date(saturdayMs - millisecondsInDay).toISOString(),
  });
  const { items: events } = await listEvents(context, null, query);
  const autocross = events.find((event) => event.kind === 'autocross');
  await setEventReminder(context, { userId: users.organizer.id }, autocross.id, { leadS: 3600 });
  return events;
}
