/** Phrases for kinds of stop, and for where a stop falls as a fraction of the route. */
export const STOP_PHRASES = [
  {
    type: 'stop',
    value: 'coffee',
    phrases: `coffee, coffees, coffee shop, cafe, cafes, café, cafés, caffeine, espresso, latte, lattes,
      cappuccino, flat white, cuppa, brew, tea, tea room, tearoom, morning tea, afternoon tea, smoko,
      bakery, donuts, doughnuts, pastries, cup of joe`,
  },
  {
    type: 'stop',
    value: 'food',
    phrases: `food, lunch, breakfast, brunch, dinner, supper, brekkie, brekky, eat, eats, bite, meal,
      snack, snacks, restaurant, diner, deli, pub, grub, feed, burger, burgers, pizza, sandwich,
      sandwiches, bbq, barbecue, tacos, pancakes, fish and chips, ice cream, creemee, creemees, hungry`,
  },
  {
    type: 'stop',
    value: 'fuel',
    phrases: `fuel, gas, gasoline, petrol, diesel, servo, refuel, refueling, refuelling, fill up, fillup,
      filling up, fuel up, gas up, top up, top off, tank up, fill the tank, gas station, petrol station,
      service station, filling station, fuel station`,
  },
  {
    type: 'stop',
    value: 'viewpoint',
    phrases: `viewpoint, viewpoints, view point, view, lookout, lookouts, look out, overlook, overlooks,
      vista, vistas, panorama, photo, photos, photo op, photoshoot, photographs, picture, pictures, pics,
      scenic overlook, scenic lookout, scenic viewpoint, scenic view, scenic vista, scenic stop,
      scenic spot, for the views, for views, somewhere with views`,
  },
  {
    type: 'position',
    value: 0,
    phrases: `at the start, near the start, at the beginning, near the beginning, to start with,
      first thing, before we go, before we leave, before we set off, before leaving, right away,
      straight away`,
  },
  { type: 'position', value: 0.2, phrases: 'early, early on, on the way out, on the way there' },
  {
    type: 'position',
    value: 0.5,
    phrases: `halfway, half way, midway, mid way, midpoint, middle, partway, part way, mid ride,
      mid drive, mid route, halfway through, half way through, midway through, halfway round,
      halfway around`,
  },
  {
    type: 'position',
    value: 0.8,
    phrases: `late, later, near the end, toward the end, towards the end, close to the end,
      before the end, near the finish, on the way back, on the way home`,
  },
  {
    type: 'position',
    value: 1,
    phrases: 'at the end, at the finish, when we get there, when we arrive, on arrival',
  },
];
