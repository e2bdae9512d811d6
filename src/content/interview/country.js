// Only what is certain and lasting: no office-holder, fee or deadline.

export const SYMBOLS = `
# flag | What colours is the Hungarian flag?
Milyen színű a magyar zászló? / Melyek a nemzeti színek? / Hogy néz ki Magyarország zászlaja?
> zászló = flag; zászlaja = its flag; színek = colours
- Piros, fehér és zöld. | Red, white and green.
+ A piros az erőt, a fehér a hűséget, a zöld a reményt jelképezi. | Red stands for strength, white for fidelity and green for hope.

# arms | What is in the Hungarian coat of arms? | flag
Mi látható a magyar címerben? / Hogy néz ki Magyarország címere? / Milyen részei vannak a címernek?
> címer = coat of arms
- Vörös és ezüst sávok, kettős kereszt és hármas halom. | Red and silver stripes, a double cross and three hills.
+ A pajzson a Szent Korona nyugszik. | The Holy Crown rests on the shield.

# anthemPoet | Who wrote the words of the national anthem?
Ki írta a Himnusz szövegét? / Melyik költő verse a Himnusz? / Kinek a költeménye a magyar himnusz?
> szöveg = words, text; költő = poet; költemény = poem
- Kölcsey Ferenc írta. | Ferenc Kölcsey wrote it.
+ 1823-ban fejezte be. | He finished it in 1823.

# anthemMusic | Who composed the music of the national anthem?
Ki szerezte a Himnusz zenéjét? / Ki zenésítette meg a Himnuszt? / Melyik zeneszerző műve a Himnusz dallama?
> zenéjét = its music; zenésítette meg = set to music; zeneszerző = composer; dallam = tune
- Erkel Ferenc szerezte a zenéjét. | Ferenc Erkel composed its music.
+ Ő írta a Bánk bán című operát is. | He also wrote the opera Bánk bán.

# anthemLine | How does the national anthem begin?
Hogyan kezdődik a Himnusz? / Mi a Himnusz első sora? / El tudja mondani a Himnusz elejét?
> kezdődik = begins; első sora = its first line; elejét = its beginning
- Isten, áldd meg a magyart! | God, bless the Hungarians!
+ Így folytatódik: jó kedvvel, bőséggel. | It goes on: with good cheer and plenty.

# appeal | Who wrote the Szózat?
Ki írta a Szózatot? / Kinek a verse a Szózat? / Melyik költő a Szózat szerzője?
> Szózat = the Appeal, the second national song; szerző = author
- Vörösmarty Mihály írta. | Mihály Vörösmarty wrote it.
+ A zenéjét Egressy Béni szerezte. | Béni Egressy composed its music.

# holidays | What are Hungary's national holidays?
Melyek Magyarország nemzeti ünnepei? / Milyen nemzeti ünnepeket ismer? / Sorolja fel a három nemzeti ünnepet!
> ünnep = holiday; sorolja fel = list
- A három nemzeti ünnep március 15., augusztus 20. és október 23. | The three national holidays are 15 March, 20 August and 23 October.
+ Augusztus 20. a hivatalos állami ünnep. | 20 August is the official state holiday.

# march | What is remembered on 15 March?
Mit ünneplünk március 15-én? / Mire emlékezünk március 15-én? / Miért ünnep március 15-e?
> március = March; emlékezünk = we remember
- Az 1848-as forradalomra és szabadságharcra emlékezünk. | We remember the revolution and war of independence of 1848.
+ Ezen a napon sokan kokárdát viselnek. | On this day many people wear a cockade.

# august | What is celebrated on 20 August?
Mit ünneplünk augusztus 20-án? / Mire emlékezünk augusztus 20-án? / Miért ünnep augusztus 20-a?
> augusztus = August; ünnep = holiday, celebrate
- Az államalapítást és Szent Istvánt ünnepeljük. | We celebrate the founding of the state and Saint Stephen.
+ Ez az új kenyér ünnepe is. | It is also the feast of the new bread.

# october | What is remembered on 23 October?
Mit ünneplünk október 23-án? / Mire emlékezünk október 23-án? / Miért ünnep október 23-a?
> október = October; emlékezünk = we remember
- Az 1956-os forradalomra emlékezünk. | We remember the revolution of 1956.
+ 1989-ben ezen a napon kiáltották ki a köztársaságot. | In 1989 the republic was proclaimed on this day.

# stateForm | What is Hungary's form of state?
Mi Magyarország államformája? / Királyság vagy köztársaság Magyarország? / Milyen az ország államformája?
> államformája = its form of state; köztársaság = republic
- Magyarország köztársaság. | Hungary is a republic.
+ A törvényeket az Országgyűlés hozza. | The National Assembly makes the laws.

# parliament | What is the Hungarian parliament called?
Hogy hívják a magyar parlamentet? / Mi a parlament hivatalos neve? / Mi a magyar törvényhozás neve?
> parlament = parliament; törvényhozás = legislature
- A magyar parlament neve Országgyűlés. | The Hungarian parliament is called the National Assembly.
+ Az Országházban ülésezik, a Duna partján. | It sits in the Parliament building, on the bank of the Danube.

# currency | What is Hungary's currency?
Mi Magyarország pénzneme? / Milyen pénzzel fizetnek Magyarországon? / Mi a hivatalos fizetőeszköz?
> pénz = money; fizetőeszköz = currency
- A magyar pénz a forint. | Hungarian money is the forint.
+ 1946-ban vezették be. | It was introduced in 1946.
`;

export const GEOGRAPHY = `
# capital | What is the capital of Hungary?
Mi Magyarország fővárosa? / Melyik város a magyar főváros? / Hogy hívják az ország fővárosát?
> főváros = capital
- Budapest a főváros. | Budapest is the capital.
+ Ez az ország legnagyobb városa. | It is the country's largest city.

# location | Where is Hungary? | neighbours
Hol fekszik Magyarország? / Európa melyik részén van Magyarország? / Hol található Magyarország a térképen?
> fekszik = lies; részén = in which part; található = is found
- Közép-Európában, a Kárpát-medencében. | In Central Europe, in the Carpathian Basin.
+ Nincs tengerpartja. | It has no coast.

# neighbours | Which countries border Hungary?
Melyek Magyarország szomszédai? / Mely országokkal határos Magyarország? / Sorolja fel a szomszédos országokat!
> szomszéd = neighbour; határos = bordering
- A szomszédai Ausztria, Szlovákia, Ukrajna, Románia, Szerbia, Horvátország és Szlovénia. | Its neighbours are Austria, Slovakia, Ukraine, Romania, Serbia, Croatia and Slovenia.
+ Ez összesen hét ország. | That is seven countries in all.

# rivers | What are Hungary's two largest rivers? | capitalRiver
Melyik Magyarország két legnagyobb folyója? / Milyen magyar folyókat ismer? / Mondjon két nagy magyarországi folyót!
> folyó = river
- A két legnagyobb folyó a Duna és a Tisza. | The two largest rivers are the Danube and the Tisza.
+ Mindkettő északról dél felé halad át az országon. | Both cross the country from north to south.

# capitalRiver | Which river runs through Budapest? | rivers
Melyik folyó szeli ketté Budapestet? / Melyik folyó partján fekszik a főváros? / Melyik folyó választja el Budát Pesttől?
> folyó = river; partján = on the bank of; választja el = separates
- A Duna folyik át a városon. | The Danube flows through the city.
+ Buda a jobb parton van, Pest a bal parton. | Buda is on the right bank, and Pest on the left.

# lake | What is Hungary's largest lake?
Melyik Magyarország legnagyobb tava? / Melyik tó a legnagyobb az országban? / Hogy hívják a legnagyobb magyar tavat?
> tó = lake; tava = its lake; legnagyobb = largest
- A Balaton a legnagyobb tó. | Balaton is the largest lake.
+ Magyar tengernek is nevezik. | It is also called the Hungarian sea.

# peak | What is Hungary's highest point?
Melyik Magyarország legmagasabb hegye? / Hol van az ország legmagasabb pontja? / Hogy hívják a legmagasabb magyarországi hegycsúcsot?
> legmagasabb = highest; hegy = mountain
- A Kékes, a Mátrában. | Kékes, in the Mátra.
+ 1014 méter magas. | It is 1,014 metres high.

# plain | What is Hungary's largest plain?
Melyik az ország legnagyobb síksága? / Hogy hívják a nagy magyar síkságot? / Melyik tájegység a legnagyobb síkság Magyarországon?
> síkság = plain; tájegység = region
- A legnagyobb síkság az Alföld. | The largest is the Great Plain.
+ Ott található a Hortobágy is. | The Hortobágy is there too.

# counties | How many counties does Hungary have?
Hány vármegyéje van Magyarországnak? / Hány megyére oszlik az ország? / Tudja, hány vármegye van?
> vármegye = county; vármegyéje = its county; oszlik = is divided
- Tizenkilenc vármegye van. | There are nineteen counties.
+ Budapest egyikhez sem tartozik. | Budapest belongs to none of them.

# districts | How many districts does Budapest have?
Hány kerülete van Budapestnek? / Hány kerületből áll a főváros? / Hány kerületre oszlik Budapest?
> kerület = district
- Huszonhárom kerülete van. | It has twenty-three districts.
+ A kerületeket római számmal jelölik. | The districts are marked with Roman numerals.

# cities | Name some large Hungarian towns. | placesSeen capital
Milyen magyar nagyvárosokat ismer? / Mondjon néhány várost Budapesten kívül! / Melyek a legnagyobb vidéki városok?
> város = town; vidéki = outside the capital
- Nagyváros például Debrecen, Szeged, Miskolc, Pécs és Győr. | Debrecen, Szeged, Miskolc, Pécs and Győr are large towns, for example.
+ Mindegyikben van egyetem. | Each has a university.

# population | How many people live in Hungary?
Hány lakosa van Magyarországnak? / Hányan élnek Magyarországon? / Mekkora az ország népessége?
> lakos = inhabitant; hányan = how many people; népesség = population
- Kevesebb mint tízmillió ember él ott. | Fewer than ten million people live there.
+ A határon túl is sok magyar él. | Many Hungarians live beyond the border too.

# area | How large is Hungary? | population
Mekkora Magyarország területe? / Hány négyzetkilométer az ország? / Milyen nagy területen fekszik Magyarország?
> terület = area; négyzetkilométer = square kilometre
- Körülbelül kilencvenháromezer négyzetkilométer. | About 93,000 square kilometres.
+ A nagyobb része síkság. | Most of it is flat.

# sights | What sights of Budapest do you know? | bridge
Milyen budapesti látnivalókat ismer? / Mit érdemes megnézni Budapesten? / Mondjon néhány nevezetességet a fővárosból!
> látnivaló = sight; érdemes = is worth; nevezetesség = landmark
- Az Országházat, a Budai Várat és a Hősök terét. | The Parliament, Buda Castle and Heroes' Square.
+ A gyógyfürdők is híresek. | The thermal baths are famous too.
`;
