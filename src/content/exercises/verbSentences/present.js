export const PRESENT = `
Ön hol [lakik Ön]? | Where do you live?
Én egy kis faluban [lakik 1sg]. | I live in a small village.
A feleségem egy kórházban [dolgozik 3sg]. | My wife works in a hospital.
Én otthonról [dolgozik 1sg]. | I work from home.
Én <holnap> Szegedre [utazik 1sg]. | I am travelling to Szeged tomorrow.
Ön egyedül [utazik Ön]? | Are you travelling alone?
Mikor [érkezik 3sg] a vonat? | When does the train arrive?
Én <holnap> délben [érkezik 1sg]. | I am arriving at noon tomorrow.
Én <holnap> a konzullal [találkozik 1sg]. | I am meeting the consul tomorrow.
Anna gyakran [találkozik 3sg] a nővérével. | Anna often meets her sister.
A kisfiam a kertben [játszik 3sg]. | My little son is playing in the garden.
Én minden este [játszik 1sg] a lányommal. | I play with my daughter every evening.
Ön mivel [foglalkozik Ön]? | What do you do for a living?
Én könyveléssel [foglalkozik 1sg]. | I work in accounting.
A családom Erdélyből [származik 3sg]. | My family comes from Transylvania.
Én Kanadából [származik 1sg]. | I come from Canada.
Én hétkor [reggelizik 1sg]. | I have breakfast at seven.
Péter soha nem [reggelizik 3sg]. | Péter never has breakfast.
Ön mikor [vacsorázik Ön]? | When do you have dinner?
Én ma a szüleimnél [vacsorázik 1sg]. | I am having dinner at my parents’ today.
A baba már [alszik 3sg]. | The baby is already asleep.
Én nyitott ablaknál [alszik 1sg]. | I sleep with the window open.
Ön [emlékszik Ön] a nagyapjára? | Do you remember your grandfather?
Én jól [emlékszik 1sg] a házra. | I remember the house well.
Ön [dohányzik Ön]? | Do you smoke?
Én nem [dohányzik 1sg]. | I do not smoke.
A lányom nagyon jól [úszik 3sg]. | My daughter swims very well.
Én hetente kétszer [úszik 1sg]. | I swim twice a week.
Nagyon [tetszik 3sg] nekem ez a város. | I like this town very much.
A film nyolckor [kezdődik 3sg]. | The film starts at eight.
A lift nem [működik 3sg]. | The lift is not working.
Én <jövőre> Budapestre [költözik 1sg]. | I am moving to Budapest next year.
A bátyám <jövő héten> új lakásba [költözik 3sg]. | My brother is moving to a new flat next week.
Én télen mindig [fázik 1sg]. | I am always cold in winter.
Anyám sokat [aggódik 3sg] értem. | My mother worries about me a lot.
Én {almát} [eszik 1sg]. | I am eating an apple.
Ön [eszik Ön] {húst}? | Do you eat meat?
Én reggel {teát} [iszik 1sg]. | I drink tea in the morning.
Apám csak {vizet} [iszik 3sg]. | My father only drinks water.
A fiam minden szombaton [focizik 3sg]. | My son plays football every Saturday.
Én a tanfolyam iránt [érdeklődik 1sg]. | I am enquiring about the course.
Én soha nem [unatkozik 1sg]. | I am never bored.

Te {mit} [olvas 2sg]? | What are you reading?
Apám minden reggel [elolvas 3sg def] {az újságot}. | My father reads the paper every morning.
Mi most {ezt a regényt} [olvas 1pl def]. | We are reading this novel now.
Önök is [olvas Önök def] {a híreket}? | Do you read the news too?
Te gyakran [néz 2sg] {tévét}? | Do you often watch television?
Mi {a meccset} [néz 1pl def]. | We are watching the match.
Ti is [néz 2pl def] {ezt a sorozatot}? | Are you watching this series too?
Te nagyon jól [főz 2sg]. | You cook very well.
Ma mi [főz 1pl def] {az ebédet}. | We are cooking the lunch today.
Te {kit} [keres 2sg]? | Who are you looking for?
Mi {a kijáratot} [keres 1pl def]. | We are looking for the exit.
A pincér már [hoz 3sg def] {a levest}. | The waiter is already bringing the soup.
Te [hoz 2sg] {bort}? | Are you bringing wine?
A szüleim [hoz 3pl def] {a tortát}. | My parents are bringing the cake.
Te hol [dolgozik 2sg]? | Where do you work?
Te {mit} [játszik 2sg]? | What are you playing?
Anna {az autót} [mos 3sg def]. | Anna is washing the car.
Te mikor [mos 2sg] {hajat}? | When do you wash your hair?
Te miért [kérdez 2sg] {ilyen sokat}? | Why do you ask so much?
Mindig {ugyanazt} [kérdez 1pl def]. | We always ask the same thing.
Te gyakran [úszik 2sg]? | Do you often swim?
Mi együtt [szervez 1pl def] {az esküvőt}. | We are organising the wedding together.
Te hová [utazik 2sg]? | Where are you travelling to?
A gyerekek {a szánkót} [húz 3pl def]. | The children are pulling the sledge.
Te mikor [végez 2sg]? | When do you finish?
Ti hogy [érez 2pl def] {magatokat}? | How are you feeling?
A tanár jól [magyaráz 3sg def] {a nyelvtant}. | The teacher explains the grammar well.

Te [ért 2sg] magyarul? | Do you understand Hungarian?
Önök [ért Önök] angolul? | Do you understand English?
Ti {mindent} [ért 2pl]? | Do you understand everything?
Én nem [ért 1sg you] {téged}. | I do not understand you.
Te hol [tanít 2sg]? | Where do you teach?
A szüleim {matematikát} [tanít 3pl]. | My parents teach maths.
Te [segít 2sg] nekem? | Are you helping me?
A szomszédok sokat [segít 3pl]. | The neighbours help a lot.
Ti is [segít 2pl] otthon? | Do you help at home too?
A gyerekek az udvaron [játszik 3pl]. | The children are playing in the yard.
Ti {mit} [játszik 2pl]? | What are you playing?
Te [hall 2sg] {engem}? | Can you hear me?
Önök jól [hall Önök] {minket}? | Can you hear us well?
Te {melyik napot} [választ 2sg def]? | Which day do you choose?
Ti {mit} [választ 2pl]? | What do you choose?
A barátaim {új házat} [épít 3pl]. | My friends are building a new house.
Te mikor [takarít 2sg]? | When do you do the cleaning?
A nagyszüleim {tyúkokat} [tart 3pl]. | My grandparents keep hens.
Ti {mit} [készít 2pl] vacsorára? | What are you making for dinner?
Te [küld 2sg] {egy képet}? | Are you sending a picture?
Te hány órát [tölt 2sg] tanulással? | How many hours do you spend studying?
Ezek a szerelők {autókat} [javít 3pl]. | These mechanics mend cars.
A kollégáim {szerződéseket} [fordít 3pl]. | My colleagues translate contracts.
Ti sokat [költ 2pl] ételre? | Do you spend a lot on food?
Önök mikor [kezd Önök]? | When do you start?

Én jól [érez 1sg def] {magam}. | I feel well.
Ön hogy [érez Ön def] {magát}? | How are you feeling?
Mi nem [érez 1pl] {fájdalmat}. | We feel no pain.
Én ötkor [végez 1sg]. | I finish at five.
Mi <holnap> korán [végez 1pl]. | We finish early tomorrow.
A kutya [őriz 3sg def] {a házat}. | The dog guards the house.
Én [megőriz 1sg def] {a leveleidet}. | I keep your letters.
Én [megszerez 1sg def] {az iratokat}. | I am getting hold of the documents.
Mi keveset [mozog 1pl]. | We take little exercise.
Én gyalog járok, így sokat [mozog 1sg]. | I go on foot, so I get a lot of exercise.
A gyerekek a tóban [fürdik 3pl]. | The children are bathing in the lake.

Én magyar [van 1sg]. | I am Hungarian.
Te hol [van 2sg]? | Where are you?
Mi már itthon [van 1pl]. | We are at home already.
Ti testvérek [van 2pl]? | Are you brother and sister?
Te hová [megy 2sg]? | Where are you going?
Mi <holnap> moziba [megy 1pl]. | We are going to the cinema tomorrow.
Önök busszal [megy Önök]? | Are you going by bus?
Ti mikor [megy 2pl] haza? | When are you going home?
Te is [jön 2sg] velünk? | Are you coming with us too?
Én a munkából [jön 1sg]. | I am coming from work.
Mi vonattal [jön 1pl]. | We are coming by train.
Ti honnan [jön 2pl]? | Where are you coming from?

Én {egy kávét} [kér 1sg]. | I am asking for a coffee.
Én {a számlát} [kér 1sg def]. | I am asking for the bill.
Ön [ismer Ön def] {a nagymamámat}? | Do you know my grandmother?
Én {senkit} sem [ismer 1sg] itt. | I do not know anybody here.
Én [szeret 1sg you] {téged}. | I love you.
Mi [szeret 1pl def] {Magyarországot}. | We love Hungary.
Ön [beszél Ön] magyarul? | Do you speak Hungarian?
Önök {kit} [vár Önök]? | Who are you waiting for?
Én a ház előtt [vár 1sg you] {titeket}. | I am waiting for you in front of the house.
Te [lát 2sg def] {azt a tornyot}? | Can you see that tower?
Ön [tud Ön def] {a címet}? | Do you know the address?
Mi {két nyelvet} [tanul 1pl]. | We are learning two languages.

Én nem [hall 1sg you] {téged}. | I cannot hear you.
Én jól [ismer 1sg you] {téged}. | I know you well.
Én már egy órája [keres 1sg you] {téged}. | I have been looking for you for an hour.
Én innen nem [lát 1sg you] {titeket}. | I cannot see you from here.
Én nagyon [tisztel 1sg you] {téged}. | I respect you very much.
Remélem, nem [zavar 1sg you] {titeket}. | I hope that I am not disturbing you.
Én mindenben [támogat 1sg you] {téged}. | I support you in everything.
Én jól [ismer 1sg def] {a bátyádat}. | I know your elder brother well.
Én nagyon [szeret 1sg def] {a magyar konyhát}. | I like Hungarian cooking very much.
Én nem [ért 1sg def] {ezt a szót}. | I do not understand this word.
Én már tíz perce [vár 1sg def] {a buszt}. | I have been waiting for the bus for ten minutes.
Én innen nem [lát 1sg def] {a táblát}. | I cannot see the board from here.
Én {a postát} [keres 1sg def]. | I am looking for the post office.
Én nem [hall 1sg def] {a tanárt}. | I cannot hear the teacher.
Én {egy gyógyszertárat} [keres 1sg]. | I am looking for a pharmacy.
Én {egy fontos levelet} [vár 1sg]. | I am waiting for an important letter.
Én szemüveg nélkül nem [lát 1sg] {semmit}. | I cannot see anything without glasses.
Én {matematikát} [tanít 1sg]. | I teach maths.
Én főzés közben {zenét} [hallgat 1sg]. | I listen to music while cooking.
Én {minden gyümölcsöt} [szeret 1sg]. | I like every kind of fruit.
`;
