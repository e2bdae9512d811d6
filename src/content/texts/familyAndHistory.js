export default [
  {
    id: 'great-grandfather',
    level: 'B1',
    title: 'A dédapám útja',
    english: "My great-grandfather's journey",
    body: `
A dédapám 1898-ban született egy Kassa melletti faluban. | My great-grandfather was born in 1898 in a village near Kassa.
A település akkor Magyarországhoz tartozott, ma Szlovákiában van. | The place then belonged to Hungary, and today is in Slovakia.
Hatan voltak testvérek, a család földje pedig olyan kicsi volt, hogy nem tudtak belőle megélni. | There were six children, and the family's land was so small that they could not live off it.
Ezért 1923-ban úgy döntött, hogy kivándorol Kanadába. | So in 1923 he decided to emigrate to Canada.
A hajójegy árát egy molnártól kérte kölcsön. | He borrowed the price of the passage from a miller.

Eredetileg csak három évig akart maradni. | At first he meant to stay only three years.
Először egy bányában dolgozott, később pedig, amikor megsérült a lába, pékséget nyitott. | He worked first in a mine, and later, when his leg was injured, he opened a bakery.
A dédanyámat egy magyar bálon ismerte meg, és fél év múlva feleségül vette. | He met my great-grandmother at a Hungarian ball, and married her six months later.
Soha többé nem látta a szülőfaluját, de haláláig minden hónapban írt a nővérének. | He never saw his native village again, but wrote to his elder sister every month until his death.

Ezeket a leveleket a rokonaink megőrizték. | Our relatives have kept these letters.
Ha nem találtam volna meg őket, talán soha nem kezdek el magyarul tanulni. | If I had not found them, I might never have begun to learn Hungarian.`,
    questions: `
Who lent him the money for the voyage? | A miller | A priest | A teacher | An innkeeper
Why did he leave the mine? | He hurt his leg | He got married | It closed down | It paid too little
Who did he write to every month? | His sister | His mother | His brother | His father`,
  },
  {
    id: 'october-1956',
    level: 'B1',
    title: '1956 ősze',
    english: 'The autumn of 1956',
    body: `
1956. október 23-án Budapesten diákok tüntettek a szabadságért. | On 23 October 1956 students demonstrated for freedom in Budapest.
A tüntetésből forradalom lett, amelyet a szovjet hadsereg novemberben levert. | The demonstration became a revolution, which the Soviet army crushed in November.
A következő hónapokban körülbelül kétszázezer ember hagyta el az országot. | In the following months about two hundred thousand people left the country.
Október 23-a ma nemzeti ünnep. | Today 23 October is a national holiday.

A nagymamám akkor húszéves volt, és egy nyomdában dolgozott. | My grandmother was twenty then, and worked at a printer's.
Nem harcolt, de röplapokat nyomtatott, ezért attól félt, hogy le fogják tartóztatni. | She did not fight, but she printed leaflets, so she was afraid that she would be arrested.
Egy ködös éjszakán a barátnőjével együtt gyalog ment át az osztrák határon. | One foggy night she crossed the Austrian border on foot with a friend.
Csak egy kis táskát vitt magával, benne az édesapja órájával. | She took only a small bag with her, with her father's watch in it.

Angliába szeretett volna menni, de a svéd csoportban hamarabb kapott helyet. | She would have liked to go to England, but got a place sooner in the Swedish group.
A szülei csak karácsonykor tudták meg, hogy életben van. | Her parents learnt only at Christmas that she was alive.
Az óra ma az én asztalomon van, és még mindig pontosan jár. | Today the watch is on my desk, and it still keeps good time.`,
    questions: `
Where did the grandmother work? | At a printer's | At a hospital | At a post office | At a shoe factory
What did she take with her? | Her father's watch | Her mother's ring | Her brother's camera | Her sister's coat
Which country did she end up going to? | Sweden | England | Canada | Switzerland`,
  },
  {
    id: 'trianon',
    level: 'B1',
    title: 'Új határok',
    english: 'New borders',
    body: `
Az első világháború után, 1920. június 4-én írták alá a trianoni békeszerződést. | The Treaty of Trianon was signed after the First World War, on 4 June 1920.
Magyarország elvesztette területének körülbelül kétharmadát, és mintegy hárommillió magyar került a határokon túlra. | Hungary lost about two thirds of its territory, and some three million Hungarians found themselves beyond the borders.
Ezért élnek ma is magyar közösségek a szomszédos országokban. | That is why Hungarian communities still live in the neighbouring countries.

A mi családunkat is kettévágta az új határ. | The new border cut our family in two as well.
A dédapám Nagyváradon maradt, mert nem akarta eladni az asztalosműhelyét. | My great-grandfather stayed in Nagyvárad, because he did not want to sell his joiner's workshop.
Az öccse, aki a vasútnál dolgozott, elvesztette az állását, és Debrecenbe költözött. | His younger brother, who worked on the railway, lost his job and moved to Debrecen.
A két város nincs messze egymástól, a testvérek mégis csak nyolc év múlva találkoztak újra, az édesanyjuk temetésén. | The two cities are not far apart, yet the brothers met again only eight years later, at their mother's funeral.

A dédapám gyakran mondta, hogy ő soha nem ment külföldre, a külföld jött el hozzá. | My great-grandfather often said that he never went abroad: abroad came to him.
Az unokák ma minden nyáron összegyűlnek, egyik évben itt, a másikban ott. | Today the grandchildren gather every summer, one year here and the next there.`,
    questions: `
Why did the great-grandfather stay? | He had a workshop | His wife was ill | He had a vineyard | His son was at school
Where had his brother worked? | On the railway | At the post office | In a school | At the law court
At what event did the brothers meet again? | A funeral | A wedding | A christening | A fair`,
  },
  {
    id: 'eger',
    level: 'B1',
    title: 'Az egri vár',
    english: 'The castle of Eger',
    body: `
Eger Észak-Magyarország egyik legszebb városa, amely a váráról és a vörösboráról híres. | Eger is one of the loveliest towns of northern Hungary, famous for its castle and its red wine.
1552-ben hatalmas török sereg támadta meg a várat. | In 1552 a huge Turkish army attacked the castle.
A védők sokkal kevesebben voltak, Dobó István vezetésével mégis sikerült megvédeniük. | The defenders were far fewer, yet under István Dobó they managed to hold it.
Erről szól Gárdonyi Géza regénye, amelyet szinte minden magyar gyerek ismer. | This is the subject of Géza Gárdonyi's novel, which almost every Hungarian child knows.

Én a könyvet a tanáromtól kaptam, amikor letettem az első nyelvvizsgámat. | I was given the book by my teacher when I passed my first language exam.
Szótárral olvastam, és másfél évig tartott, amíg a végére értem{ér,past}. | I read it with a dictionary, and it took a year and a half to reach the end.
Megfogadtam, hogy ha befejezem, megnézem a helyszínt is. | I vowed that if I finished it, I would see the place too.

Májusban végre eljutottam Egerbe. | In May I finally got to Eger.
Angol nyelvű vezetésre váltottam jegyet, de lekéstem, így egy magyar iskolás csoporthoz csatlakoztam. | I bought a ticket for a tour in English, but missed it, so I joined a Hungarian school group.
Meglepődtem, hogy szinte mindent értettem. | I was surprised that I understood almost everything.`,
    questions: `
Who gave the writer the novel? | A teacher | A cousin | A colleague | A neighbour
How long did it take to read? | Eighteen months | Six months | Twelve months | Thirty months
Why did the writer join a school group? | The English tour had left | The English tour was full | The English tour cost more | The English guide was ill`,
  },
  {
    id: 'hortobagy',
    level: 'B1',
    title: 'A Hortobágyon',
    english: 'On the Hortobágy',
    body: `
A Hortobágy az Alföld keleti részén, Debrecentől nem messze terül el. | The Hortobágy lies in the eastern part of the Great Plain, not far from Debrecen.
Itt hozták létre Magyarország első nemzeti parkját, amely ma a világörökség része. | Hungary's first national park was created here, and today it is a World Heritage Site.
A pusztán{noun} évszázadok óta lovakat, juhokat és szürke marhákat tartanak. | Horses, sheep and grey cattle have been kept on the plain for centuries.
Ősszel több tízezer daru{daru#bird} pihen meg itt, mielőtt továbbrepül dél felé. | In autumn tens of thousands of cranes rest here before flying on south.

A férjem szenvedélyesen fényképez, ezért a házassági évfordulónkra ide szerveztem kirándulást. | My husband is a passionate photographer, so I arranged a trip here for our wedding anniversary.
Hajnalban indultunk, de olyan sűrű volt a köd, hogy a madarakat csak hallottuk. | We set out at dawn, but the fog was so thick that we only heard the birds.
Már haza akartunk menni, amikor egy pásztor azt tanácsolta, hogy várjuk meg az estét a halastónál. | We were about to go home when a herdsman advised us to wait for the evening at the fishpond.
Igaza volt: naplementekor az ég megtelt madarakkal. | He was right: at sunset the sky filled with birds.
A férjem annyira csodálta őket, hogy egyetlen képet sem készített. | My husband admired them so much that he did not take a single picture.`,
    questions: `
What was the trip for? | An anniversary | A birthday | A retirement | A competition
What spoilt the morning? | Fog | Rain | Wind | Frost
Where were they told to wait? | At a pond | At a bridge | At an inn | At a well`,
  },
];
