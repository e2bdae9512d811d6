export default [
  {
    id: 'budapest',
    level: 'A2',
    title: 'Egy nap Budapesten',
    english: 'A day in Budapest',
    body: `
Budapest Magyarország fővárosa és legnagyobb városa. | Budapest is Hungary's capital and its largest city.
A Duna két részre osztja: Buda dombos, Pest pedig sík. | The Danube divides it in two: Buda is hilly, and Pest is flat.
A mai város 1873-ban jött létre, amikor Pest, Buda és Óbuda egyesült{verb,past}. | Today's city came into being in 1873, when Pest, Buda and Óbuda united.

Tavaly ősszel jártam ott először, a lányommal. | I first went there last autumn, with my daughter.
Reggel felmentünk a várba, ahonnan az egész várost látni lehet. | In the morning we went up to the castle, from where the whole city can be seen.
Utána{adverb} gyalog mentünk át a Lánchídon. | Afterwards we crossed the Chain Bridge on foot.
Az Országházat is meg akartuk nézni belülről, de már nem volt jegy. | We wanted to see the inside of the Parliament too, but there were no tickets left.
Ezért inkább a Margitszigeten sétáltunk, és lángost ettünk. | So we walked on Margaret Island instead, and ate lángos.

Estére elfáradtunk, ezért elmentünk egy fürdőbe. | By the evening we were tired, so we went to a bathhouse.
Nekem ez tetszett a legjobban, a lányomnak viszont a sárga villamos. | That is what I liked best, while my daughter liked the yellow tram.
Jövőre egy egész hétre szeretnénk visszamenni. | Next year we would like to go back for a whole week.`,
    questions: `
Who went with the writer? | A daughter | A son | A sister | A friend
Why did they not go inside the Parliament? | It was sold out | It was closed | It was too dear | It was too far
What did the writer like best? | The baths | The tram | The castle | The island`,
  },
  {
    id: 'march-15',
    level: 'A2',
    title: 'Március 15.',
    english: 'The fifteenth of March',
    body: `
Március 15. nemzeti ünnep Magyarországon. | The fifteenth of March is a national holiday in Hungary.
1848-ban ezen a napon kezdődött a forradalom Pesten. | On this day in 1848 the revolution began in Pest.
A fiatalok{noun} tizenkét pontban írták le, mit kíván a magyar nemzet. | The young people set down in twelve points what the Hungarian nation wished for.
Petőfi Sándor elszavalta híres versét, a Nemzeti dalt. | Sándor Petőfi recited his famous poem, the National Song.
Az emberek ma is piros, fehér és zöld kokárdát viselnek az ünnepen. | People still wear a red, white and green cockade on the holiday.

A mi városunkban az ünnepség mindig a könyvtár előtt van. | In our town the ceremony is always in front of the library.
Idén a kisfiam is szerepelt: ő vitte a zászlót. | This year my little son took part too: he carried the flag.
Előző este annyira izgult, hogy alig tudott elaludni. | The evening before, he was so nervous that he could hardly get to sleep.
A kokárdáját nem boltban vettük, hanem a szomszédunk varrta. | We did not buy his cockade in a shop; our neighbour sewed it.
Az ünnepség után virágot tettünk a költő szobrához, aztán elmentünk a cukrászdába. | After the ceremony we laid flowers at the poet's statue, and then went to the cake shop.`,
    questions: `
Where is the ceremony in the writer's town? | At the library | At the town hall | At the school | At the museum
What did the son do this year? | He carried the flag | He recited a poem | He sang in the choir | He played the drum
Who made his cockade? | A neighbour | A teacher | His grandmother | His sister`,
  },
  {
    id: 'august-20',
    level: 'A2',
    title: 'Augusztus 20.',
    english: 'The twentieth of August',
    body: `
Augusztus 20-án a magyarok{noun} az államalapítást ünneplik. | On 20 August Hungarians celebrate the founding of the state.
Ezen a napon Szent Istvánra, az első magyar királyra emlékeznek. | On this day they remember Saint Stephen, the first Hungarian king.
Őt több mint ezer éve koronázták meg. | He was crowned more than a thousand years ago.
Ez az új kenyér ünnepe is, mert ilyenkor már az új búzából sütnek. | It is also the feast of the new bread, because by then people bake with the new wheat.
Este sok városban tűzijátékot rendeznek. | In the evening many towns put on fireworks.

A mi családunk ilyenkor mindig a nagybátyámnál találkozik, vidéken. | Our family always meets at my uncle's then, in the country.
Őt is Istvánnak hívják, tehát a névnapját is megünnepeljük. | He is called István too, so we celebrate his name day as well.
Délben halászlevet főz a kertben, a kenyeret pedig én viszem. | At noon he cooks fish soup in the garden, and I bring the bread.
A tűzijátékra nem megyünk el, mert a kutyája nagyon fél a zajtól. | We do not go to the fireworks, because his dog is very afraid of the noise.
Inkább kint ülünk a teraszon, és éjfélig beszélgetünk. | We sit out on the terrace instead, and talk until midnight.`,
    questions: `
At whose home does the family meet? | An uncle's | A brother's | A grandfather's | A cousin's
What does the writer bring? | The bread | The wine | The fish | The cake
Why do they miss the fireworks? | A dog is afraid | A baby is asleep | The town is far | The crowd is big`,
  },
  {
    id: 'christmas',
    level: 'A2',
    title: 'Karácsony nálunk',
    english: 'Christmas at our house',
    body: `
Magyarországon a karácsony legfontosabb estéje december 24-e, a szenteste. | In Hungary the most important evening of Christmas is 24 December, Christmas Eve.
A gyerekek úgy tudják, hogy az ajándékot a Jézuska hozza. | Children believe that the presents are brought by the baby Jesus.
A fán szaloncukor lóg, az asztalon pedig ott a mákos és a diós bejgli. | Wrapped sweets hang on the tree, and on the table are the poppy-seed and walnut rolls.

Nálunk délután a nagypapa elviszi a gyerekeket korcsolyázni. | In our family Grandpa takes the children skating in the afternoon.
Közben mi gyorsan feldíszítjük a fát. | Meanwhile we quickly decorate the tree.
Amikor hazaérnek, megszólal egy kis csengő, és mindenki bemehet a szobába. | When they get home a little bell rings, and everyone may go into the room.
Először énekelünk, és csak utána{adverb} bontjuk ki az ajándékokat. | First we sing, and only then unwrap the presents.

Sok családban halat esznek vacsorára, de a férjem nem szereti, ezért mi kacsát sütünk. | Many families eat fish for dinner, but my husband does not like it, so we roast a duck.
Tavaly a macska felmászott a fára, és az egész eldőlt. | Last year the cat climbed the tree, and the whole thing fell over.
Azóta a falhoz kötjük. | Since then we have tied it to the wall.`,
    questions: `
Where does Grandpa take the children? | To skate | To church | To a film | To sledge
What does this family have for dinner? | Duck | Fish | Turkey | Cabbage
What went wrong last year? | The tree fell over | The dinner was burnt | The power went off | The bell was lost`,
  },
  {
    id: 'easter',
    level: 'A2',
    title: 'Húsvét a faluban',
    english: 'Easter in the village',
    body: `
Húsvét hétfőjén a fiúk meglocsolják a lányokat. | On Easter Monday the boys sprinkle the girls.
Ez nagyon régi magyar szokás. | This is a very old Hungarian custom.
Régen egy vödör hideg vízzel locsoltak, ma inkább kölnivel{noun}. | In the old days they used a bucket of cold water, today more often cologne.
A fiúk egy rövid verset mondanak, és piros tojást kapnak. | The boys say a short verse, and are given a red egg.

Idén a feleségem szüleinél töltöttük az ünnepet. | This year we spent the holiday with my wife's parents.
Én külföldön nőttem fel, ezért most locsoltam először. | I grew up abroad, so this was my first time sprinkling.
A verset a sógoromtól tanultam, és egész úton gyakoroltam az autóban. | I learnt the verse from my brother-in-law, and practised it in the car the whole way.
Az első háznál mégis elfelejtettem a végét. | At the first house I forgot the end of it all the same.
Mindenki nevetett, de azért kaptam tojást. | Everyone laughed, but I still got an egg.
Délig hét családot látogattunk meg, és mindenhol sonkával és kaláccsal kínáltak. | By noon we had visited seven families, and everywhere we were offered ham and sweet bread.
Ebédelni már nem tudtam. | I could not manage any lunch.`,
    questions: `
Who taught the writer his verse? | His brother-in-law | His father-in-law | His mother-in-law | His sister-in-law
What happened at the first house? | He forgot the ending | He dropped an egg | He spilt the water | He lost the cologne
How many families did they visit? | Seven | Four | Six | Nine`,
  },
];
