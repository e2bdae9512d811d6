// Only what is certain and lasting: no office-holder, fee or deadline.

export const HISTORY = `
# conquest | When did the Hungarians settle in the Carpathian Basin?
Mikor volt a honfoglalás? / Mikor érkeztek a magyarok a Kárpát-medencébe? / Melyik században történt a honfoglalás?
> honfoglalás = the settling of the homeland; érkeztek = arrived
- A kilencedik század végén, 895 körül. | At the end of the ninth century, around 895.
+ A magyarokat Árpád vezette. | The Hungarians were led by Árpád.

# firstKing | Who was the first king of Hungary? | august
Ki volt az első magyar király? / Kit koronáztak elsőként magyar királlyá? / Hogy hívták az államalapító királyt?
> első = first; koronáztak = they crowned; államalapító = founder of the state
- Szent István volt az első király. | Saint Stephen was the first king.
+ Ő alapította a keresztény magyar államot. | He founded the Christian Hungarian state.

# mongols | When was the Mongol invasion?
Mikor volt a tatárjárás? / Mikor támadták meg a tatárok az országot? / Mikor törtek be a mongolok Magyarországra?
> tatár = Tatar, Mongol; mongolok = Mongols
- 1241-ben és 1242-ben. | In 1241 and 1242.
+ Utána negyedik Béla király építette újjá az országot. | Afterwards King Béla IV rebuilt the country.

# matthias | Which king is called the Just?
Melyik királyt nevezik igazságosnak? / Ki volt az igazságos király? / Melyik uralkodó kapta az igazságos jelzőt?
> igazságos = just; uralkodó = ruler; jelző = epithet
- Az igazságos király Hunyadi Mátyás volt. | The just king was Matthias Hunyadi.
+ A tizenötödik században uralkodott. | He reigned in the fifteenth century.

# mohacs | When was the battle of Mohács?
Mikor volt a mohácsi csata? / Melyik évben volt a mohácsi vész? / Mikor győzték le a törökök a magyar sereget Mohácsnál?
> csata = battle; vész = disaster; sereg = army
- 1526-ban volt. | It was in 1526.
+ A magyar sereg vereséget szenvedett a törököktől. | The Hungarian army was defeated by the Turks.

# kossuth | Who was Lajos Kossuth? | szechenyi
Ki volt Kossuth Lajos? / Miről híres Kossuth Lajos? / Mit tud Kossuth Lajosról?
> ki volt = who was; híres = famous; mit tud = what do you know
- Az 1848-as szabadságharc egyik vezetője volt. | He was one of the leaders of the war of independence of 1848.
+ Sok teret és utcát neveztek el róla. | Many squares and streets are named after him.

# szechenyi | Who is called the greatest Hungarian?
Kit neveznek a legnagyobb magyarnak? / Ki volt a legnagyobb magyar? / Kire mondják, hogy ő a legnagyobb magyar?
> legnagyobb magyar = the greatest Hungarian; neveznek = they call
- Gróf Széchenyi Istvánt nevezik így. | Count István Széchenyi is called that.
+ Neki köszönhetjük az Akadémiát és a Lánchidat. | We owe the Academy and the Chain Bridge to him.

# bridge | Which was the first permanent bridge between Buda and Pest?
Melyik volt az első állandó híd Buda és Pest között? / Melyik Budapest legrégebbi Duna-hídja? / Melyik állandó híd kötötte össze először Budát és Pestet?
> híd = bridge; állandó = permanent; legrégebbi = oldest
- A Lánchíd. | The Chain Bridge.
+ 1849-ben adták át. | It was opened in 1849.

# unification | When was Budapest formed?
Mikor jött létre Budapest? / Mikor egyesült Pest, Buda és Óbuda? / Melyik évben lett három városból Budapest?
> jött létre = came into being; egyesült = united; három városból = out of three towns
- 1873-ban egyesült a három város. | The three towns were united in 1873.
+ A három város Pest, Buda és Óbuda volt. | The three towns were Pest, Buda and Óbuda.

# trianon | When was the Treaty of Trianon signed?
Mikor írták alá a trianoni békeszerződést? / Mikor volt Trianon? / Melyik évben kötötték meg a trianoni békét?
> Trianon = the treaty after the First World War; béke = peace
- 1920. június 4-én. | On 4 June 1920.
+ Magyarország elvesztette területének körülbelül kétharmadát. | Hungary lost about two thirds of its territory.

# transition | When did communism end in Hungary?
Mikor volt a rendszerváltás? / Mikor ért véget a kommunizmus Magyarországon? / Mikor szűnt meg az egypártrendszer?
> rendszerváltás = the change of regime; ért véget = ended; szűnt meg = ceased
- 1989-ben és 1990-ben. | In 1989 and 1990.
+ 1990 tavaszán szabad választásokat tartottak. | Free elections were held in the spring of 1990.

# union | When did Hungary join the European Union?
Mikor csatlakozott Magyarország az Európai Unióhoz? / Mikor lett az ország az Európai Unió tagja? / Melyik évben lépett be Magyarország az Unióba?
> csatlakozott = joined; tagja = member; lépett be = entered
- 2004. május 1-jén. | On 1 May 2004.
+ Kilenc másik országgal együtt lépett be. | It joined together with nine other countries.
`;

export const CULTURE = `
# petofi | Who wrote the Nemzeti dal?
Ki írta a Nemzeti dalt? / Kinek a verse a Nemzeti dal? / Melyik költő a Nemzeti dal szerzője?
> Nemzeti dal = the National Song; verse = poem; költő = poet
- Petőfi Sándor írta. | Sándor Petőfi wrote it.
+ Ő volt az 1848-as forradalom leghíresebb költője. | He was the most famous poet of the revolution of 1848.

# poets | Which Hungarian poets do you know? | petofi anthemPoet appeal
Milyen magyar költőket ismer? / Mondjon néhány híres magyar költőt! / Kiket ismer a magyar költők közül?
> költő = poet; kiket = whom
- Arany Jánost, Ady Endrét és József Attilát. | János Arany, Endre Ady and Attila József.
+ József Attila születésnapja a magyar költészet napja. | Attila József's birthday is the day of Hungarian poetry.

# novel | Who wrote Egri csillagok?
Ki írta az Egri csillagokat? / Kinek a regénye az Egri csillagok? / Ki az Egri csillagok szerzője?
> írta = wrote; regény = novel; szerző = author
- Gárdonyi Géza regénye. | It is a novel by Géza Gárdonyi.
+ Eger 1552-es ostromáról szól. | It is about the siege of Eger in 1552.

# composers | Which Hungarian composers do you know? | anthemMusic
Milyen magyar zeneszerzőket ismer? / Mondjon egy-két híres magyar zeneszerzőt! / Kiket ismer a magyar komolyzenéből?
> zeneszerző = composer; komolyzenéből = classical music
- Liszt Ferencet, Bartók Bélát és Kodály Zoltánt. | Franz Liszt, Béla Bartók and Zoltán Kodály.
+ Bartók és Kodály népdalokat is gyűjtött. | Bartók and Kodály also collected folk songs.

# inventions | What Hungarian inventions do you know? | vitamin
Milyen magyar találmányokat ismer? / Mit találtak fel magyarok? / Tud mondani egy híres magyar találmányt?
> találmány = invention; találtak fel = invented
- A Rubik-kockát és a golyóstollat. | The Rubik's Cube and the ballpoint pen.
+ A golyóstollat Bíró László találta fel. | The ballpoint pen was invented by László Bíró.

# vitamin | Who won a Nobel Prize for work on vitamin C?
Ki kapott Nobel-díjat a C-vitamin kutatásáért? / Melyik magyar tudós lett Nobel-díjas a C-vitamin révén? / Hogy hívták a C-vitamin Nobel-díjas kutatóját?
> C-vitamin = vitamin C; tudós = scientist
- Ez a tudós Szent-Györgyi Albert volt. | That scientist was Albert Szent-Györgyi.
+ 1937-ben kapott Nobel-díjat. | He received the Nobel Prize in 1937.

# football | Who was the captain of the Golden Team?
Ki volt az Aranycsapat kapitánya? / Melyik labdarúgó volt az Aranycsapat csapatkapitánya? / Hogy hívták az Aranycsapat kapitányát?
> Aranycsapat = the Golden Team of the 1950s; labdarúgó = footballer; kapitány = captain
- Puskás Ferenc volt a kapitány. | Ferenc Puskás was the captain.
+ Ő a leghíresebb magyar labdarúgó. | He is the most famous Hungarian footballer.

# dishes | What Hungarian dishes do you know? | favouriteFood
Milyen magyar ételeket ismer? / Mondjon néhány jellegzetes magyar ételt! / Mely fogásokról híres a magyar konyha?
> étel = dish; fogás = course, dish
- Híres magyar étel a gulyás, a halászlé és a töltött káposzta. | Goulash, fish soup and stuffed cabbage are famous Hungarian dishes.
+ Sok magyar étel pirospaprikával készül. | Many Hungarian dishes are made with paprika.

# wine | What is the most famous Hungarian wine?
Melyik a leghíresebb magyar bor? / Mi Magyarország legismertebb bora? / Melyik magyar bort ismerik a legtöbben?
> bor = wine
- A leghíresebb a tokaji aszú. | The most famous is Tokaji aszú.
+ Az egri bikavér is híres. | Bull's Blood of Eger is famous too.

# easter | What is the Hungarian custom at Easter? | traditions
Milyen húsvéti népszokást ismer? / Mit csinálnak a magyarok húsvéthétfőn? / Hogyan ünneplik a húsvétot Magyarországon?
> húsvét = Easter; népszokás = folk custom
- A fiúk meglocsolják a lányokat. | The boys sprinkle the girls with water.
+ Cserébe festett tojást kapnak. | They get painted eggs in return.

# stNicholas | When does Saint Nicholas come?
Mikor jön a Mikulás? / Melyik napon van Mikulás? / Hányadikán hoz ajándékot a Mikulás?
> Mikulás = Saint Nicholas; ajándék = present
- December 6-án. | On 6 December.
+ A gyerekek előző este kiteszik a csizmájukat az ablakba. | The evening before, children put their boots in the window.
`;
