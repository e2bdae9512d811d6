export default [
  {
    id: 'introduction',
    level: 'A1',
    title: 'Bemutatkozom',
    english: 'Let me introduce myself',
    body: `
Jó napot kívánok! | Good afternoon!
A nevem Kovács Anna, és harminckét éves vagyok. | My name is Anna Kovács, and I am thirty-two years old.
Kanadában élek, egy kis városban. | I live in Canada, in a small town.
Tanár vagyok, de most nem iskolában dolgozom, hanem egy könyvtárban. | I am a teacher, but at present I work not in a school but in a library.
A férjem mérnök, és nagyon sokat utazik. | My husband is an engineer, and he travels a great deal.
Van egy lányunk és egy öreg kutyánk. | We have a daughter and an old dog.

Angolul és franciául jól beszélek. | I speak English and French well.
Magyarul még csak egy kicsit tudok. | So far I know only a little Hungarian.
Azért tanulok magyarul, mert a nagymamám magyar. | I am learning Hungarian because my grandmother is Hungarian.
Minden szerdán órára megyek, és vasárnap a nagymamámmal beszélgetek. | I go to a class every Wednesday, and on Sunday I chat with my grandmother.
Ő lassan beszél, ezért majdnem mindent értek. | She speaks slowly, so I understand almost everything.
A magyar nyelv nehéz, de nagyon szép. | The Hungarian language is hard, but very beautiful.`,
    questions: `
Where does Anna work now? | In a library | In a school | In a hospital | In a bank
Which pet does the family have? | An old dog | A young dog | An old cat | A young cat
When is her Hungarian class? | On Wednesday | On Sunday | On Thursday | On Monday`,
  },
  {
    id: 'my-family',
    level: 'A1',
    title: 'A családom',
    english: 'My family',
    body: `
A családom nem nagy, de nagyon vidám. | My family is not big, but it is very cheerful.
Az apám hatvanéves, és egy kórházban dolgozik. | My father is sixty, and works in a hospital.
Nem orvos, hanem szakács. | He is not a doctor but a cook.
Az anyám már nyugdíjas, és egész nap a kertben van. | My mother is already retired, and is in the garden all day.
A szüleim egy kis faluban laknak. | My parents live in a small village.

Két testvérem van: egy bátyám és egy húgom. | I have two siblings: an elder brother and a younger sister.
A bátyám Szegeden él a feleségével és a három fiával. | My brother lives in Szeged with his wife and his three sons.
A húgom még diák, és Pécsen tanul. | My sister is still a student, and studies in Pécs.
Én Győrben lakom egy kis lakásban. | I live in Győr, in a small flat.
Ritkán vagyunk együtt, de minden este írunk egymásnak. | We are seldom together, but we write to each other every evening.
Nyáron mindenki hazamegy, és akkor az apám főz. | In summer everyone goes home, and then my father cooks.`,
    questions: `
What is the father's job? | Cook | Doctor | Driver | Gardener
Who lives in Pécs? | The sister | The brother | The parents | The writer
How often do they write to each other? | Every evening | Every morning | Every Sunday | Every summer`,
  },
  {
    id: 'my-day',
    level: 'A1',
    title: 'Egy napom',
    english: 'A day of mine',
    body: `
Minden reggel hat órakor kelek fel. | I get up at six o'clock every morning.
Először kinyitom az ablakot, aztán iszom egy teát. | First I open the window, and then I drink a cup of tea.
Kávét csak délután iszom. | I drink coffee only in the afternoon.
Reggelire vajas kenyeret eszem egy kis mézzel. | For breakfast I eat bread and butter with a little honey.
Hét órakor indulok a munkába. | I leave for work at seven o'clock.
Ha szép az idő, gyalog megyek, ha esik az eső, villamossal. | If the weather is fine I walk, and if it rains I go by tram.

Egy kis irodában dolgozom a városban. | I work in a small office in town.
Délelőtt leveleket írok és sokat telefonálok. | In the morning I write letters and make a lot of calls.
Délben a kollégáimmal ebédelek egy étteremben. | At noon I have lunch with my colleagues in a restaurant.
Négy órakor hazamegyek, és útközben kenyeret veszek. | At four o'clock I go home, and buy bread on the way.
Este nem nézek tévét, inkább olvasok vagy zenét hallgatok. | In the evening I do not watch television; I would rather read or listen to music.
Tíz órakor már nagyon fáradt vagyok, ezért lefekszem. | By ten o'clock I am very tired, so I go to bed.`,
    questions: `
What does the writer drink in the morning? | Tea | Coffee | Milk | Water
How does the writer get to work in the rain? | By tram | By bus | By car | On foot
What does the writer buy on the way home? | Bread | Fruit | Cheese | Flowers`,
  },
  {
    id: 'at-the-market',
    level: 'A1',
    title: 'A piacon',
    english: 'At the market',
    body: `
Szombat reggel Éva a piacra megy. | On Saturday morning Éva goes to the market.
Este vendégek jönnek, ezért sok mindent kell vennie. | Guests are coming in the evening, so she has a lot to buy.

– Jó reggelt! | Good morning!
Mit adhatok? | What can I get you?

– Kérek két kiló krumplit és egy kiló paradicsomot. | I would like two kilos of potatoes and a kilo of tomatoes.
Mennyibe kerül az alma? | How much are the apples?

– A piros hatszáz forint, a zöld ötszáz. | The red ones are six hundred forints, the green ones five hundred.
A piros nagyon édes. | The red ones are very sweet.

– Akkor a pirosból kérek három kilót. | Then I would like three kilos of the red.
Tojás is van? | Do you have eggs too?

– Sajnos ma már nincs, csak holnap lesz. | I am afraid there are none left today; there will be some only tomorrow.

– Nem baj. | Never mind.
Lehet kártyával fizetni? | Can I pay by card?

– Igen, természetesen. | Yes, of course.

Éva fizet, és elköszön. | Éva pays and says goodbye.
A sarkon még vesz egy csokor virágot is. | On the corner she buys a bunch of flowers as well.
A táskája nagyon nehéz, ezért busszal megy haza. | Her bag is very heavy, so she goes home by bus.`,
    questions: `
How many kilos of apples does Éva buy? | Three | Two | One | Five
What has the stall run out of? | Eggs | Tomatoes | Potatoes | Onions
Why does she take the bus? | Her bag is heavy | It is raining | She is running late | Her foot is sore`,
  },
  {
    id: 'in-a-cafe',
    level: 'A1',
    title: 'A kávézóban',
    english: 'In a café',
    body: `
Péter és Júlia egy kis kávézóban ülnek. | Péter and Júlia are sitting in a small café.
Kint hideg van, de bent jó meleg. | It is cold outside, but nice and warm inside.
Az asztalon egy szál virág van. | There is a single flower on the table.
Jön a pincér. | The waiter comes.

– Jó napot kívánok! | Good afternoon!
Mit kérnek? | What would you like?

– Én egy kávét kérek tejjel, de cukor nélkül – mondja Júlia. | "I would like a coffee with milk, but without sugar," says Júlia.

– Én nem szeretem a kávét. | I do not like coffee.
Egy pohár narancslevet kérek – mondja Péter. | "I would like a glass of orange juice," says Péter.

– Süteményt is kérnek? | Would you like some cake too?
Nagyon finom az almás rétes. | The apple strudel is delicious.

– Köszönjük, inkább két sajtos szendvicset kérünk, mert éhesek vagyunk. | Thank you, we would rather have two cheese sandwiches, because we are hungry.

Egy óráig beszélgetnek, aztán kérik a számlát. | They talk for an hour, and then ask for the bill.
Ma Júlia fizet, mert Péter pénze otthon van. | Today Júlia pays, because Péter's money is at home.
Péter holnap moziba viszi Júliát. | Tomorrow Péter is taking Júlia to the cinema.`,
    questions: `
How does Júlia take her coffee? | With milk only | With sugar only | With milk and sugar | Black, with no sugar
What do they eat? | Sandwiches | Strudels | Pancakes | Sausages
Where are they going tomorrow? | To the cinema | To the theatre | To a concert | To a museum`,
  },
];
