// Comma-separated terms that exporters and users write for each sport. A term matches whole words,
// ignoring case and diacritics. `*` at either end lets the word continue, for compounds and
// inflections. Chinese, Japanese and Korean terms match anywhere.

/** Sports that have no sub-sport and whose names contain a term of another sport. */
const MISLEADING_OTHER_TERMS = `
  motor*, moto, motocross, motocicl*, dirt bike, dirt biking, snowmobil*, car ride, bus ride,
  train ride, boat ride, horseback*, horse rid*, wheelchair*, rollstuhl*, rolstoel*,
  water ski*, waterski*, wasserski*, jet ski*, jetski*, ski nautique, ski erg*, skierg*,
  backcountry ski*, back country ski*, backcountry snowboard*, ski backcountry, skiing back*,
  splitboard*, ski tour*, skitour*, touring ski*, ski mountaineering, skimo, skialp*,
  ski de randonnée, scialpinismo, sci alpinismo, esquí de travesía, esquí de montaña,
  stair*, floor climbing, paddle tennis, paddle ball, water polo, *elliptique, elíptic*, ellittic*`;

/** `[sport, subSport, terms]`. A specific entry precedes those whose terms its own contain. */
export const SPORT_TERMS = [
  ['other', 'custom', MISLEADING_OTHER_TERMS],
  [
    'other',
    'crossCountrySki',
    `cross country ski*, crosscountry ski*, skiing cross country, cross country classic*,
    cross country skat*, xc ski*, xcski*, nordic ski*, nordicski*, classic ski*, skate ski*,
    skating ski*, roller ski*, rollerski*, *langlauf*, rollski*, ski de fond, ski nordique,
    sci di fondo, sci nordico, esquí de fondo, esquí nórdico, esqui de fundo, längdskid*,
    langrenn, langrend, *hiihto, narciarstwo biegowe, biegi narciarskie, běžky, běh na lyžích,
    беговые лыжи, лыжные гонки, クロスカントリースキー, 越野滑雪, 크로스컨트리 스키`,
  ],
  ['other', 'downhillSki', 'resort skiing'],
  [
    'other',
    'snowboard',
    'snowboard*, snow board*, lumilautailu, сноуборд*, スノーボード, スノボ, 单板滑雪, 單板滑雪, 스노보드',
  ],
  [
    'other',
    'downhillSki',
    `ski, skiing, alpineski*, alpinski*, skifahr*, skiën, sci, esquí, utförsåkning, alpint,
    laskettelu, narciarstwo, narty, lyžování, горные лыжи, горнолыж*, スキー, 滑雪, 스키`,
  ],
  [
    'other',
    'skating',
    `*skate, *skating, *skaten, skateboard*, inline, rollerblad*, eislauf*, schlittschuh*,
    rollschuh*, patin, patinage, patinaje, patinação, patinagem, pattinaggio, schaats*, skeeler*,
    skridsko*, skøyte*, skøjte*, *luistelu, łyżw*, rolki, bruslení, коньки, коньках, ролики,
    スケート, 滑冰, 轮滑, 溜冰, 스케이트`,
  ],
  [
    'other',
    'paddling',
    `*paddl*, paddel*, *kayak*, *kajak*, canoe*, sup, rafting, packraft*, surfski*, kanu*, kano,
    kanoën, kanot*, canoa, canoagem, caiaque, piragüismo, melonta, каяк*, байдарк*, каноэ, カヤック,
    カヌー, 皮划艇, 独木舟, 獨木舟, 桨板, 카약`,
  ],
  ['other', 'yoga', '*yoga, joga, jooga, ioga, йога, ヨガ, 瑜伽, 瑜珈, 요가'],
  [
    'other',
    'climbing',
    `*climbing, rock climb, bouldering, bouldern, *kletter*, escalade, escalada, arrampicata,
    *klimmen, klättring, klatring, kiipeily, wspinaczka, lezení, скалолаз*, クライミング, ボルダリング,
    攀岩, 클라이밍`,
  ],
  [
    'ride',
    null,
    `ride, riding, virtualride, *bike, *biking, *biken, *cycling, cycle, bicycle, handcycle,
    cyclocross, cyclo cross, cyclisme, bmx, mtb, emtb, vtt, vttae, btt, spinning, *radfahr*,
    *fahrrad*, radtour, radeln, rennrad*, vélo, velomobile, ciclismo, bici, bicicleta, bicicletta,
    pedalada, *fiets*, wielrennen, rit, ochtendrit, middagrit, avondrit, *cykling, cykel*, *sykling,
    sykkel*, *pyöräily, kolarstwo, rower, rowerze, rowerow*, cyklistika, na kole, kerékpár*,
    bisiklet*, вело*, заезд, サイクリング, ライド, 自転車, バイク, 骑行, 騎行, 骑车, 騎車, 自行车, 自行車, 单车, 單車,
    자전거, 사이클, 라이딩, ciclista, pedalata, virtuelle fahrt, gravelrit, *bikerit, *sepeda`,
  ],
  [
    'run',
    null,
    `run, *running, trailrun, virtualrun, parkrun, jog, jogging, joggen, *lauf, *laufen, laufband*,
    course à pied, course sur tapis, course virtuelle, footing, corsa, correr, carrera, corrida,
    *hardlo*, ochtendloop, middagloop, avondloop, *löpning, *löpband, *løb, *løping, løpetur,
    *juoksu, bieg, biegi, bieganie, běh, běhání, futás, koşu*, alergare, бег, забег, пробежка, біг,
    τρέξιμο, ランニング, ジョギング, トレイルラン, 跑, 달리기, 러닝, trailloop, lari, berlari`,
  ],
  [
    'swim',
    null,
    `*swim, *swimming, *schwimm*, natation, nage, natación, natação, nuoto, nuotata, *zwem*,
    *simning, *svømning, *svømming, *uinti, pływanie, plavání, úszás, yüzme, плавание, заплыв,
    плавання, 水泳, スイム, スイミング, 游泳, 수영, *renang`,
  ],
  [
    'hike',
    null,
    `hike, *hiking, trekking, backpacking, hillwalking, *wandern,
    *wanderung, bergtour, randonnée*, rando, senderismo, excursionismo, escursion*,
    trilha, bergwandel*, *vandring, fottur, fjelltur, vaellus, patikointi, wędrówk*, turystyka piesza,
    turistika, túrázás, doğa yürüyüşü, поход, хайкинг, пеший туризм, ハイキング, トレッキング, 登山, 徒步, 健行,
    하이킹, 등산, excursión, mendaki`,
  ],
  [
    'walk',
    null,
    `walk, *walking, walken, gehen, *spazier*, marche, caminar, caminata, caminhada, camminata,
    passeggiata, *wandel*, *promenad, gång, gåtur, *kävely, spacer, chód, chodzenie, marsz, chůze,
    procházka, séta, gyaloglás, yürü*, ходьба, прогулка, ウォーキング, ウォーク, 散歩, 步行, 健走, 散步, 走路,
    걷기, 산책, berjalan, jalan kaki`,
  ],
  [
    'row',
    null,
    `row, rowing, virtualrow, sculling, *rudern, rudergerät, aviron, rameur, remo, canottaggio,
    vogatore, roei*, rodd, roing, roning, soutu, wioślarstwo, wiosłowanie, veslování, evezés, kürek,
    гребля, ローイング, 划船, 赛艇, 로잉`,
  ],
  [
    'strength',
    null,
    `strength*, weight*, powerlifting, calisthenics, kraft*, gewicht*, musculation, musculación,
    musculação, fuerza, pesas, força, forza, pesi, kracht*, styrke*, voimaharjoittelu, kuntosali,
    siłow*, posilování, силов*, 筋トレ, 筋力, ウェイト, 力量, 重量訓練, 근력, 웨이트,
    aux poids, com peso*, levantamento de peso*`,
  ],
  // A treadmill is for running unless the name says walking.
  ['run', null, 'treadmill, loopband, tapis roulant, bieżnia, беговая дорожка, トレッドミル'],
  [
    'other',
    'custom',
    `*tennis, tenis, padel, squash, badminton, *ball, soccer, fútbol, futebol, calcio, voetbal,
    rugby, cricket, *hockey, lacrosse, golf, golfing, frisbee, sail, sailing, segeln, voile, zeilen,
    *surf, *surfing, *surfen, kite*, wakeboard*, boating, diving, tauchen, snorkel*, fishing,
    hunting, shooting, archery, equestrian, reiten, équitation, *gliding, gleitschirm*, parapente,
    flying, flight, skydiving, driving, sledding, elliptical, crosstrainer, cross trainer,
    cross training, crossfit, cardio, hiit, high intensity interval training, circuit training,
    pilates, barre, stretching, flexibility, meditation, breathwork, aerobic, aerobics, dance,
    dancing, tanzen, zumba, *boxing, martial arts, judo, karate, tai chi, wrestling, fencing,
    gymnastics, jump rope, ping pong, meditating, mountaineering, bergsteigen, snowshoe*`,
  ],
];

/** `[subSport, terms]` for the sub-sports of the main sports. The first match wins. */
export const SUB_SPORT_TERMS = [
  ['virtual', 'virtu*, wirtualn*, виртуальн*, バーチャル, 虚拟, 虛擬, 가상'],
  [
    'ebike',
    'e bik*, ebik*, e mountain*, emountain*, e mtb, emtb, vttae, pedelec, electri*, elektr*, elettric*, elétric*, электро*',
  ],
  ['trail', 'trail*, gelände*, трейл*, トレイル, 越野'],
  ['track', 'track, bahn*, piste, pista'],
  ['mountain', 'mountain*, mtb, vtt, btt, montaña, górsk*, горный, マウンテン, 山地'],
  ['gravel', 'gravel*'],
  [
    'openWater',
    'open water, openwater*, freiwasser*, eau libre, aguas abiertas, águas abertas, acque libere, открытой воде',
  ],
  ['pool', 'pool*, lap, schwimmbad*, piscine, piscina, zwembad*, basen*, бассейн*, プール, 泳池'],
];

export const INDOOR_TERMS = `
  indoor*, treadmill, spinning, trainer, stationary, machine, ergometer, elliptical, laufband*,
  rudergerät, intérieur, en salle, tapis, rameur, interior, cinta, esteira, vogatore, binnen*,
  loopband, inomhus*, innendørs*, indendørs*, *löpband, bieżni*, дорожка, тренажер*, 室内, 室內, 屋内,
  トレッドミル, 跑步机, 실내`;
