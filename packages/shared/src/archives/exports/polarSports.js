import { parseNamesById } from './exportFields.js';

const SPORT_NAMES_BY_ID = parseNamesById(`
  1 running, 2 cycling, 3 walking, 4 jogging, 5 mountain biking, 6 cross country skiing,
  7 downhill skiing, 8 rowing, 9 nordic walking, 10 skating, 11 hiking, 12 tennis, 13 squash,
  14 badminton, 15 strength training, 16 other outdoor, 17 treadmill running, 18 indoor cycling,
  19 road running, 20 circuit training, 22 snowboarding, 23 swimming, 24 25 xc skiing,
  27 trail running, 28 29 30 skating, 32 group exercise, 33 yoga, 34 crossfit, 35 golf,
  36 track running, 38 road biking, 39 soccer, 40 cricket, 41 basketball, 42 104 baseball, 43 rugby,
  44 field hockey, 45 volleyball, 46 ice hockey, 47 american football, 48 handball,
  49 beach volleyball, 50 futsal, 51 floorball, 52 67 119 120 121 122 123 124 125 dancing,
  53 trotting, 54 horse riding, 55 cross trainer, 56 martial arts, 57 functional training,
  58 bootcamp, 59 60 roller skiing, 61 aerobics, 62 163 164 aqua fitness, 63 step workout,
  64 body and mind, 65 pilates, 66 stretching, 68 70 triathlon, 69 71 duathlon, 82 multisport,
  83 other indoor, 84 orienteering run, 85 xc ski orienteering, 86 mtb orienteering, 87 biathlon,
  88 sailing, 89 wheelchair racing, 90 disc golf, 91 table tennis, 92 ultra running,
  94 indoor climbing, 95 kayaking, 96 canoeing, 100 kitesurfing, 101 windsurfing, 102 surfing,
  103 pool swimming, 105 open water swimming, 107 wakeboarding, 108 196 water skiing,
  109 144 boxing, 110 kickboxing, 111 127 mobility, 112 telemark skiing, 113 backcountry skiing,
  114 gymnastics, 115 judo, 116 snowshoeing, 117 indoor rowing, 118 135 138 141 spinning, 126 core,
  128 129 130 131 132 133 134 136 137 139 140 142 143 group exercise, 147 curling, 148 kettlebell,
  149 kick scooter, 153 obstacle racing, 154 ringette, 155 194 shooting, 156 skateboarding, 157 sup,
  158 taekwondo, 173 174 175 180 181 182 183 motorsports, 176 padel, 177 e-biking,
  178 cross country running, 179 climbing, 184 jump rope, 185 stair workout, 186 ultimate frisbee,
  187 sled hockey, 188 pickleball, 189 handcycle, 190 agility, 191 esports,
  192 wheelchair basketball, 193 wheelchair tennis, 195 gravel cycling, 197 beach tennis, 202 hyrox,
  203 rucking, 204 calisthenics, 205 ski erg`);

// Out of context, these names state no sport or another one.
const SPORT_IDS_BY_VAGUE_NAME = new Map([
  ['ROLLER_BLADING', 30],
  ['RIDING', 54],
  ['ORIENTEERING', 84],
  ['ORIENTEERING_SKI', 85],
  ['SNOWSHOE_TREKKING', 116],
  ['KICKBIKE', 149],
  ['WATER_RUNNING', 163],
  ['GRAVEL', 195],
]);

/** The name of a sport that Polar gives as `{id}` or as a name. Undefined for an unknown id. */
export function getPolarSportName(sport) {
  const id = sport?.id ?? SPORT_IDS_BY_VAGUE_NAME.get(sport);
  return typeof sport === 'string' && !id ? sport : SPORT_NAMES_BY_ID.get(Number(id));
}
