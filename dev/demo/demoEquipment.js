// `titlePattern` picks an item's activities from those of the demo athlete that are unlinked.
// `wear` is about the fraction of `limitKm` that the latest generation has reached.

const definePart = (name, type, limitKm, price, wear, reminder) => ({
  fields: { name, type, limitKm, price },
  wear,
  reminder,
});

const defineWheelset = (name, [frontWear, rearWear, cassetteWear]) => ({
  fields: { name, type: 'wheelset' },
  parts: [
    {
      ...definePart('Front wheel', 'wheel', 30_000, 350, cassetteWear / 2.5),
      parts: [definePart('Front tyre', 'tyre', 6000, 60, frontWear)],
    },
    {
      ...definePart('Rear wheel', 'wheel', 30_000, 450, cassetteWear / 2.5),
      parts: [
        definePart('Rear tyre', 'tyre', 4000, 60, rearWear),
        definePart('Cassette', 'cassette', 12_000, 95, cassetteWear),
      ],
    },
  ],
});

const defineShoes = (name, limitKm, price, wear, titlePattern, rules = []) => ({
  fields: { name, type: 'shoe', sport: 'run', limitKm, price, rules },
  wear,
  titlePattern,
});

export const DEMO_EQUIPMENT = [
  defineShoes('Trail shoes', 500, 140, 1.05, /trails|Ridge|singletrack/, [
    { sport: 'run', subSport: 'trail' },
  ]),
  defineShoes(
    'Tempo trainers',
    400,
    180,
    0.95,
    /Tempo|Threshold|Progression|Hill|Fartlek|race|champ/,
  ),
  defineShoes('Daily trainers', 700, 130, 0.4, /./, [
    { sport: 'run' },
    { sport: 'walk', isIndoor: false },
  ]),
  {
    fields: {
      name: 'Gravel bike',
      type: 'bike',
      price: 1900,
      rules: [{ sport: 'ride', subSport: 'gravel' }, { tag: 'commute' }],
    },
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
      definePart('Chainrings', 'chainring', 25_000, 160, 0.34),
      defineWheelset('Training wheels', [0.39, 0.58, 0.7]),
      { ...defineWheelset('Race wheels', [0.1, 0.15, 0.05]), isSpare: true, rideCount: 3 },
      definePart('Brake pads', 'brakePads', 3000, 25, 0.21),
    ],
  },
];
