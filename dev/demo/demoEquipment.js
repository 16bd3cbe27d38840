// `titlePattern` picks an item's activities from those of the demo athlete that are unlinked.
// `wear` is about the fraction of `limitKm` that the latest generation has reached.

const definePart = (name, type, limitKm, price, wear, reminder) => ({
  fields: { name, type, limitKm, price },
  wear,
  reminder,
});

const defineShoes = (name, limitKm, price, wear, titlePattern, defaultFor = []) => ({
  fields: { name, type: 'shoe', sport: 'run', limitKm, price, defaultFor },
  wear,
  titlePattern,
});

export const DEMO_EQUIPMENT = [
  defineShoes('Trail shoes', 500, 140, 1.05, /trails|Ridge|singletrack/),
  defineShoes(
    'Tempo trainers',
    400,
    180,
    0.95,
    /Tempo|Threshold|Progression|Hill|Fartlek|race|champ/,
  ),
  defineShoes('Daily trainers', 700, 130, 0.4, /./, ['run:outdoor', 'run:indoor', 'walk:outdoor']),
  {
    fields: { name: 'Gravel bike', type: 'bike', price: 1900 },
    titlePattern: /Gravel|Forest roads|Commute/,
    parts: [
      definePart('Chain', 'chain', 3000, 35, 0.45),
      definePart('Tyres', 'tyre', 4000, 110, 0.3, { name: 'Top up sealant', intervalMonths: 3 }),
    ],
  },
  {
    fields: {
      name: 'Road bike',
      type: 'bike',
      price: 3200,
      defaultFor: ['ride:outdoor', 'ride:indoor'],
    },
    titlePattern: /./,
    reminder: { name: 'Workshop service', intervalKm: 8000, intervalMonths: 12 },
    parts: [
      definePart('Chain', 'chain', 2000, 45, 0.95, { name: 'Wax the chain', intervalKm: 300 }),
      definePart('Cassette', 'cassette', 12_000, 95, 0.7),
      definePart('Chainrings', 'chainring', 25_000, 160, 0.34),
      definePart('Front tyre', 'tyre', 6000, 60, 0.39),
      definePart('Rear tyre', 'tyre', 4000, 60, 0.58),
      definePart('Brake pads', 'brakePads', 3000, 25, 0.21),
    ],
  },
];
