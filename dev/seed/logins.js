/** Test logins. Their sign-in codes appear in the output of `npm run dev`. */
export const LOGINS = {
  organizer: {
    email: 'organizer@cavalcade.test',
    displayName: 'Mara',
    description: 'organizes the drives; subscriber',
    isSubscriber: true,
  },
  driver: {
    email: 'driver@cavalcade.test',
    displayName: 'Jo',
    description: 'attends the drives; free tier',
  },
  newcomer: { email: 'new@cavalcade.test', displayName: 'Sam', description: 'has no data' },
};
