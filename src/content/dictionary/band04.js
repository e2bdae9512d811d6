export default `
kint|adv|outside|A1|Kint hideg van.|It is cold outside.
zuhan|v|to plunge; to fall (from a height); to plummet|B2|Az autó a folyóba zuhant.|The car plunged into the river.
törik|v|to break; to get broken|B1|Az üveg könnyen törik.|Glass breaks easily.
folyamat|n|process|B1|A nyelvtanulás hosszú folyamat.|Learning a language is a long process.
árul|v|to sell (offer for sale); to have for sale|A2|A piacon mézet is árulnak.|They sell honey at the market too.
nehezen|adv|with difficulty|A2|Reggel nehezen kelek fel.|I find it hard to get up in the morning.
kíváncsi|adj|curious {valakire/valamire}; nosy|A2|Kíváncsi vagyok a véleményedre.|I am curious to hear your opinion.
gratulál|v|to congratulate {valakinek, valamihez}|A2|Gratulálok a vizsgához!|Congratulations on the exam!
nekik|pron|to them; for them|A1|Vettem nekik egy kis ajándékot.|I bought them a small present.
bocsát|v|[formal] to let go; [formal] to submit (to a vote) {valamit, valamire}; [formal] to make available (rendelkezésre bocsát)|B2|A javaslatot szavazásra bocsátották.|The proposal was put to the vote.
lemond|v|to cancel {valamit}; to resign {valamiről}; to give up {valamiről}|B1|Le kell mondanom a találkozót.|I have to cancel the meeting.
fa|n|tree; wood|A1|Üljünk a fa alá!|Let's sit under the tree!
bárcsak|part|if only; I wish|B1|Bárcsak itt lennél!|If only you were here!
sajtó|n|the press; press (newspapers)|B2|A sajtó sokat írt az ügyről.|The press wrote a lot about the case.
táncol|v|to dance {valakivel}|A1|Egész este táncoltunk.|We danced all evening.
sorol|v|to list; to classify {valamit, valahova}|B2|A magyart a finnugor nyelvek közé sorolják.|Hungarian is classed among the Finno-Ugric languages.
doboz|n|box; can (of drink); carton; packet|A2|Mi van a dobozban?|What is in the box?
negyedik|num|fourth|A1|A negyedik emeleten lakom.|I live on the fourth floor.
tanulmány|n|study (a piece of research); essay; studies (tanulmányok)|B2|Olvastam egy érdekes tanulmányt az alvásról.|I read an interesting study on sleep.
kölcsön|n|loan|B1|Kölcsönt vettünk fel a házra.|We took out a loan for the house.
jazz|n|jazz|B1|A bátyám nagyon szereti a jazzt.|My elder brother really likes jazz.
szavazás|n|voting; vote (the taking of one)|B1|A szavazás este hétig tart.|Voting goes on until seven in the evening.
lő|v|to shoot {valakire/valamire/valamit}; to fire {valakire/valamire}; to score (a goal)|B1|A vadász a nyúlra lőtt.|The hunter shot at the hare.
adó|n|tax; transmitter; station (radio or TV)|B1|Hol fizet adót?|Where do you pay tax?
bemegy|v|to go in {valahova}; to enter {valahova}|A1|Bemegyek a boltba tejért.|I'll go into the shop for some milk.
helyszín|n|scene; venue; location|B1|A rendőrök gyorsan a helyszínre értek.|The police got to the scene quickly.
merre|adv|which way|A1|Merre van a kijárat?|Which way is the exit?
piros|adj|red|A1|A magyar zászló piros, fehér, zöld.|The Hungarian flag is red, white and green.
előtte|pron|in front of him; in front of her; in front of it; beforehand|A2|Két autó állt előtte.|There were two cars in front of him.
hős|n|hero|B1|Ma a forradalom hőseire emlékezünk.|Today we remember the heroes of the revolution.
mindegyik|pron|each; every one|A2|Mindegyik szobában van tévé.|There is a TV in each room.
normális|adj|normal; sane|A2|Normális, ha izgulsz.|It is normal to be nervous.
sétál|v|to go for a walk; to stroll; to walk (for pleasure)|A1|Ebéd után a parkban sétálunk.|After lunch we stroll in the park.
itthon|adv|at home (here)|A1|Ma egész nap itthon vagyok.|I am here at home all day today.
készülék|n|appliance; device; set (TV or phone)|B1|Használat után kapcsolja ki a készüléket!|Switch off the appliance after use.
bűncselekmény|n|crime; offence; offense|B2|A lopás bűncselekmény.|Theft is a crime.
karácsony|n|Christmas|A1|Karácsonykor együtt van a család.|At Christmas the family is together.
felejt|v|to forget; to be forgetful; to leave behind (by mistake) {valamit, valahol}|A2|Otthon felejtettem a kulcsomat.|I forgot my key at home.
fénykép|n|photograph; photo|A1|Két fénykép kell a kérelemhez.|Two photographs are needed for the application.
közte|pron|between it (and something); between him (and someone); among them|B1|Mi a különbség közte és a bátyja között?|What is the difference between him and his elder brother?
ég|v|to burn; to be on (of a light); to be on fire|A2|A konyhában ég a villany.|The light is on in the kitchen.
harc|n|fight; struggle; battle|B1|A harc három napig tartott.|The fight lasted three days.
bizalom|n|trust; confidence (in someone)|B1|Köszönöm a bizalmát.|Thank you for your trust.
szar|n|[vulgar] shit; [vulgar] crap
csoda|n|miracle; wonder|B1|Nem csoda, hogy fáradt vagy.|No wonder you are tired.
meglepetés|n|surprise|A2|Van egy meglepetésem számodra.|I have a surprise for you.
évforduló|n|anniversary|B1|Ma van a házassági évfordulónk.|Today is our wedding anniversary.
kísér|v|to accompany {valakit, valahova}; to escort|B1|Az állomásig kísérlek.|I'll walk you as far as the station.
egyesület|n|association; club; society|B1|Az egyesületnek száz tagja van.|The association has a hundred members.
vörös|adj|deep red; red (of hair or wine)|A2|A húgomnak vörös haja van.|My younger sister has red hair.
úszik|v|to swim; to float|A1|Nyáron sokat úszunk a Balatonban.|In summer we swim a lot in Lake Balaton.
mire|conj|by the time that; for what; onto what|B1|Mire hazaértem, mindenki aludt.|By the time I got home, everyone was asleep.
ezután|adv|after this; from now on|A2|Mi történt ezután?|What happened after this?
patkány|n|rat|B1|Láttam egy patkányt a pincében.|I saw a rat in the cellar.
elkap|v|to catch; to snatch; to catch (an illness) {valakitől, valamit}|B1|A kutya elkapta a labdát.|The dog caught the ball.
sikeres|adj|successful|B1|Sikeres vizsgát tett.|She passed the exam.
pihen|v|to rest; to relax|A1|Vasárnap egész nap pihenek.|On Sunday I rest all day.
érdekében|postp|for the sake of; in order to; in the interest of|B2|A gyerekek érdekében költöztünk vidékre.|We moved to the country for the sake of the children.
önt|v|to pour {valamit, valahova}; to cast (metal)|A2|Tejet öntök a kávéba.|I pour milk into the coffee.
hajnal|n|dawn|A2|Hajnalban indul a gépünk.|Our plane leaves at dawn.
elégedett|adj|satisfied {valakivel/valamivel}; content {valakivel/valamivel}; pleased {valakivel/valamivel}|B1|Elégedett vagyok a munkámmal.|I am satisfied with my job.
megoszt|v|to share {valakivel, valamit}; to divide (in opinion)|B1|Megosztom veled a receptet.|I'll share the recipe with you.
sír|v|to cry; to weep|A2|Miért sír a baba?|Why is the baby crying?
igény|n|demand; claim; need|B2|Nagy az igény az olcsó lakásokra.|There is great demand for cheap flats.
állampolgár|n|citizen|A2|A dédapám magyar állampolgár volt.|My great-grandfather was a Hungarian citizen.
regény|n|novel|A2|Most egy történelmi regényt olvasok.|I am reading a historical novel now.
rak|v|to put {valamit, valahova}; to stack; to lay (bricks or a fire)|A2|A polcra rakom a könyveket.|I'm putting the books on the shelf.
közötti|adj|between (before a noun); among (before a noun)|B1|A két város közötti út rossz.|The road between the two towns is bad.
nyom|v|to press; to weigh; to push; to print|A2|Hány kilót nyom a bőrönd?|How many kilos does the suitcase weigh?
telik|v|to pass (of time); to fill up; to take (an amount of time) {valamibe}; to be affordable (telik rá) {valamire}|B1|Hogy telt a hétvége?|How was the weekend?
szakma|n|trade; profession|A2|Mi a szakmája?|What is your trade?
szét|prefix|apart; in all directions|B1|Ne szedd szét az órát!|Do not take the clock apart.
rosszul|adv|badly; unwell; wrongly|A1|Rosszul érzem magam.|I feel unwell.
jelentőség|n|significance; importance|B2|Ennek most nincs nagy jelentősége.|This is of no great significance now.
hangos|adj|loud; noisy|A2|Túl hangos a zene.|The music is too loud.
dühös|adj|furious {valakire/valamire}; angry {valakire/valamire}|B1|Dühös voltam magamra.|I was angry with myself.
ló|n|horse; [informal] knight (in chess)|A2|Ültél már lovon?|Have you ever sat on a horse?
kivesz|v|to take out {valamit, valahonnan}; to rent (a flat); to withdraw (money); to make out (discern)|A2|Kivettem a tejet a hűtőből.|I took the milk out of the fridge.
műsor|n|programme; show; program|A2|Nyolckor kezdődik a műsor.|The programme starts at eight.
február|n|February|A1|A február a legrövidebb hónap.|February is the shortest month.
kérelem|n|application; request|B1|Tavaly adtam be a kérelmet.|I handed in the application last year.
együttműködés|n|cooperation; collaboration|B2|Köszönjük az együttműködését.|Thank you for your cooperation.
aha|interj|[informal] uh-huh; [informal] I see|A2|Aha, most már értem!|I see, now I understand!
hord|v|to wear (habitually); to carry|A2|Télen sapkát hordok.|I wear a hat in winter.
hideg|adj|cold|A1|Hideg a kezed.|Your hands are cold.
bolt|n|shop; store|A1|Leugrom a boltba.|I am popping down to the shop.
kapitány|n|captain|B1|A kapitány utolsóként hagyta el a hajót.|The captain was the last to leave the ship.
amennyi|pron|as much as; as many as|B1|Vegyél annyit, amennyit akarsz!|Take as much as you want.
politikus|n|politician|B1|A politikus nem válaszolt a kérdésre.|The politician did not answer the question.
költ|v|to spend (money) {valakire/valamire}; to hatch (eggs); to compose (a poem)|A2|Sokat költök könyvekre.|I spend a lot on books.
fent|adv|up; upstairs; above|A1|A hálószoba fent van.|The bedroom is upstairs.
kurva|n|[vulgar] whore; [vulgar] fucking (for emphasis)
mintegy|part|[formal] about (with a number); [formal] approximately; [formal] as it were|B2|Mintegy kétszáz ember jött el.|About two hundred people came.
kulturális|adj|cultural|B1|A városban sok a kulturális program.|There are many cultural events in the town.
intézmény|n|institution|B2|Az intézmény nyáron zárva tart.|The institution is closed in summer.
szerelmes|adj|in love {valakibe}|A2|Péter szerelmes Annába.|Péter is in love with Anna.
csütörtök|n|Thursday|A1|Csütörtökön van a nyelvóra.|The language lesson is on Thursday.
lefoglal|v|to reserve; to book; to keep busy; to seize (confiscate)|A2|Lefoglaltam a szállást.|I've booked the accommodation.
vicc|n|joke|A2|Nem értem a viccet.|I don't get the joke.
emberi|adj|human; humane|B1|A balesetet emberi hiba okozta.|The accident was caused by human error.
viszonylag|adv|relatively; fairly|B1|A lakás viszonylag olcsó volt.|The flat was relatively cheap.
cipő|n|shoe; pair of shoes|A1|Vedd le a cipődet!|Take off your shoes!
támadás|n|attack|B1|A támadásban senki sem sérült meg.|No one was injured in the attack.
északi|adj|northern; north|A2|A Balaton északi partján nyaralunk.|We spend our holidays on the northern shore of Lake Balaton.
fest|v|to paint; to dye; to look (appear)|A2|Fehérre festjük a falat.|We're painting the wall white.
úgyis|adv|anyway; in any case|B1|Elviszlek, úgyis arra megyek.|I will give you a lift; I am going that way anyway.
személyiség|n|personality; public figure|B1|A nagymamám erős személyiség volt.|My grandmother was a strong personality.
gyilkosság|n|murder|B1|A férfit gyilkossággal vádolják.|The man is accused of murder.
térkép|n|map|A1|Meg tudná mutatni a térképen?|Could you show me on the map?
sokat|adv|a lot; much|A1|Mostanában sokat olvasok.|I read a lot these days.
kutatás|n|research; search|B2|A kutatás három évig tartott.|The research took three years.
átmegy|v|to cross {valamin}; to go over {valahova}; to pass (an exam) {valamin}; to go through {valamin}|A2|Átmegyünk a hídon.|We're crossing the bridge.
látható|adj|visible; on view|B1|A torony messziről is látható.|The tower is visible even from far away.
mostanában|adv|lately; these days; recently|A2|Mostanában sokat dolgozom.|I have been working a lot lately.
környezet|n|environment; surroundings|B1|Védjük a környezetet!|Let's protect the environment!
partner|n|partner|B1|Holnap találkozom az üzleti partneremmel.|I am meeting my business partner tomorrow.
töröl|v|to wipe; to delete; to cancel|B1|Törölték a járatot.|The flight has been cancelled.
speciális|adj|special; specialised|B1|Ehhez speciális szerszám kell.|You need a special tool for this.
létrehoz|v|to create; to establish; to set up|B2|Létrehoztak egy egyesületet.|They set up an association.
vaj|n|butter|A1|Elfogyott a vaj.|We have run out of butter.
oszt|v|to divide {valamit, valamire}; to share out; to divide by (a number) {valamivel}; to deal (cards); to share (an opinion)|B1|Négy részre osztom a tortát.|I'm dividing the cake into four.
belső|adj|inner; internal; inside; interior|B1|Az útlevél a belső zsebemben van.|The passport is in my inside pocket.
szólít|v|to address {valakit, valaminek}; to call (by name) {valakit, valaminek}; to call up (from a queue)|B1|Szólítson Péternek!|Call me Péter.
éhes|adj|hungry|A1|Éhesek a gyerekek.|The children are hungry.
fül|n|ear; handle (of a cup or bag); tab|A1|Fázik a fülem.|My ears are cold.
húg|n|younger sister; sister (younger)|A1|A húgom most érettségizik.|My younger sister is taking her school-leaving exams now.
államügyész|n|public prosecutor; state attorney|B2|Az államügyész vádat emelt ellene.|The public prosecutor brought charges against him.
szenved|v|to suffer {valamitől}; to have (an illness) {valamiben}; to sustain (a loss or injury) {valamit}|B1|Nyáron sokat szenvedek a hőségtől.|In summer I suffer a lot from the heat.
kupon|n|coupon; voucher|B1|Ezzel a kuponnal olcsóbb a kávé.|Coffee is cheaper with this coupon.
manapság|adv|nowadays; these days|B1|Manapság kevesen írnak levelet.|Few people write letters nowadays.
ártatlan|adj|innocent; harmless|B1|Kiderült, hogy ártatlan.|It turned out that he was innocent.
azonos|adj|identical {valakivel/valamivel}; same {valakivel/valamivel}|B2|A másolat azonos az eredetivel.|The copy is identical to the original.
megbeszél|v|to discuss {valakivel, valamit}; to agree on {valakivel, valamit}; to arrange {valakivel, valamit}|A2|Megbeszélem a feleségemmel.|I'll discuss it with my wife.
szerencsés|adj|lucky; fortunate|A2|Szerencsés ember vagy.|You are a lucky person.
egyszerűen|adv|simply|A2|Egyszerűen nem értem.|I simply don't understand.
egység|n|unit; unity|B2|A tankönyv tíz egységből áll.|The textbook consists of ten units.
reggelizik|v|to have breakfast|A1|Hétkor reggelizünk.|We have breakfast at seven.
kényelmes|adj|comfortable; convenient; leisurely|A2|Kényelmes ez a fotel.|This armchair is comfortable.
idegen|adj|foreign; strange; unfamiliar|A2|Milyen idegen nyelven beszél?|What foreign language do you speak?
extra|adj|extra; special|B1|Extra sajtot kérek a pizzára.|I would like extra cheese on the pizza.
tej|n|milk|A1|Tejjel iszod a kávét?|Do you take your coffee with milk?
megváltozik|v|to change (completely); to become different|B1|Megváltozott a lakcímem.|My address has changed.
ebédel|v|to have lunch|A1|Ma étteremben ebédelünk.|We're having lunch in a restaurant today.
hitel|n|credit; loan; credibility|B1|Hitelre vettük az autót.|We bought the car on credit.
dolláros|adj|worth … dollars; …-dollar|B2|Kaptam egy ötszáz dolláros csekket.|I got a five-hundred-dollar cheque.
nappal|adv|by day; in the daytime; during the day|A2|Nappal meleg van, éjjel hideg.|It is warm by day and cold at night.
szolgálat|n|service; duty|B2|A rendőr ma éjjel szolgálatban van.|The police officer is on duty tonight.
körülmény|n|circumstance; conditions (körülmények)|B2|Nehéz körülmények között éltek.|They lived in difficult circumstances.
ideiglenes|adj|temporary; provisional|B1|Ez csak ideiglenes cím.|This is only a temporary address.
megváltoztat|v|to change (something); to alter|B1|Megváltoztatta a nevét.|He changed his name.
rád|pron|onto you (one person, informal); at you (one person, informal)|A2|Egész nap rád gondoltam.|I thought of you all day.
időben|adv|in time; on time|A2|Időben odaértünk.|We got there in time.
keret|n|frame; framework; budget (money set aside); squad (in sport)|B1|Új keretbe tettem a fényképet.|I put the photograph in a new frame.
őriz|v|to guard; to preserve; to keep (safe)|B1|Ma is őrzöm a nagyapám leveleit.|I still keep my grandfather's letters.
álmodik|v|to dream {valakiről/valamiről/valakivel/valamivel}|A2|A tengerről álmodtam.|I dreamt about the sea.
vacsorázik|v|to have dinner; to have supper|A1|A család együtt vacsorázik.|The family has dinner together.
ettől|pron|from this; because of this|A2|Ettől a naptól kezdve itt dolgozom.|I work here from this day on.
százalékos|adj|… per cent; percentage (before a noun)|B2|Huszonöt százalékos kedvezményt adunk.|We give a twenty-five per cent discount.
megenged|v|to allow {valakinek, valamit}; to permit {valakinek, valamit}; to afford (megenged magának)|A2|Engedje meg, hogy bemutatkozzam!|Allow me to introduce myself.
biztosítás|n|insurance|B1|Van biztosítása?|Do you have insurance?
nemrégiben|adv|recently; not long ago|B2|Nemrégiben új könyvtár nyílt a városban.|A new library opened in the town recently.
igazol|v|to certify; to prove; to justify; to confirm; to sign for (a club) {valahova}|B2|Ez az okirat igazolja a származásomat.|This document proves my descent.
szabad|v|to be allowed {-ni}; may {-ni}; must not (nem szabad) {-ni}|A1|Itt nem szabad parkolni.|Parking is not allowed here.
általános|adj|general; universal; primary (of a school)|B1|Ez csak egy általános szabály.|This is only a general rule.
takarít|v|to clean; to tidy up|A1|Szombat délelőtt takarítok.|I do the cleaning on Saturday morning.
költő|n|poet|A2|Petőfi a kedvenc költőm.|Petőfi is my favourite poet.
kölyök|n|[informal] kid; pup; cub|B1|Az a kölyök megint betörte az ablakot.|That kid has broken the window again.
hal|v|to die; to be dying|B1|Mindjárt éhen halok!|I am dying of hunger!
régió|n|region|B2|Ebben a régióban sok szőlő terem.|A lot of grapes grow in this region.
kínai|adj|Chinese|A2|Szeretem a kínai ételeket.|I like Chinese food.
ellik|v|to give birth (of an animal)|B2|A tehén tavasszal fog elleni.|The cow will give birth in spring.
lét|n|existence; being|B2|A cég léte forog kockán.|The firm's existence is at stake.
jármű|n|vehicle|B1|A jármű nem állt meg a pirosnál.|The vehicle did not stop at the red light.
példány|n|copy (of a document or book); specimen|B1|Két példányban írja alá!|Sign two copies.
elveszt|v|to lose (something or someone)|A2|Elvesztettem a pénztárcámat.|I have lost my wallet.
zár|n|lock|B1|Ki kell cserélni a zárat.|The lock needs changing.
zajlik|v|to take place; to go on|B2|A vizsga két teremben zajlik.|The exam takes place in two rooms.
befektető|n|investor|B2|A cég külföldi befektetőt keres.|The firm is looking for a foreign investor.
nyilvánosság|n|the public; publicity (being public)|B2|A kastély nyitva áll a nyilvánosság előtt.|The mansion is open to the public.
szenátor|n|senator|B2|A szenátor a törvény ellen szavazott.|The senator voted against the law.
sziget|n|island|A2|Ezen a szigeten nincsenek autók.|There are no cars on this island.
mérnök|n|engineer|A1|Mérnökként dolgozom.|I work as an engineer.
étterem|n|restaurant|A1|Tudsz egy jó éttermet a közelben?|Do you know a good restaurant nearby?
repülőtér|n|airport|A1|Kimegyek eléd a repülőtérre.|I will meet you at the airport.
énekes|n|singer|A2|Ki a kedvenc énekesed?|Who is your favourite singer?
taxi|n|taxi; cab|A1|Hívna nekem egy taxit?|Would you call me a taxi?
reagál|v|to react {valamire}; to respond {valamire}|B1|Hogyan reagált a hírre?|How did he react to the news?
hogyne|interj|of course; certainly|A2|Hogyne, máris hozom.|Certainly, I will bring it at once.
ebéd|n|lunch|A1|Mi lesz ebédre?|What is for lunch?
kihagy|v|to leave out {valamit, valamiből}; to miss (a chance); to skip|B1|Kihagytál egy betűt.|You left out a letter.
ügynök|n|agent; sales representative|B1|Felhívott egy biztosítási ügynök.|An insurance agent phoned me.
eldönt|v|to decide (a question); to settle; to knock over|B1|Még nem döntöttem el, hová megyek.|I haven't decided yet where I'm going.
visszaad|v|to give back {valakinek, valamit}; to return (something) {valakinek, valamit}; to give change {valamiből}|A2|Holnap visszaadom a könyvedet.|I'll give your book back tomorrow.
akadály|n|obstacle; hindrance|B1|A nyelv már nem akadály.|The language is no longer an obstacle.
miről|pron|about what; off what|A1|Miről szól a film?|What is the film about?
egyenesen|adv|straight; straight on; straight ahead; directly|A1|Menjen tovább egyenesen!|Carry straight on.
nyak|n|neck|A2|Sálat kötött a nyakába.|She tied a scarf round her neck.
roma|adj|Roma; Romani|B1|A faluban sok roma család él.|Many Roma families live in the village.
templom|n|church; temple|A1|Vasárnap templomba járunk.|We go to church on Sundays.
felismer|v|to recognise; to realise; to recognize; to realize|B1|Felismertem a hangodat.|I recognised your voice.
ugrik|v|to jump {valahova}; to leap|A2|A béka a vízbe ugrott.|The frog jumped into the water.
gyilkos|adj|murderous; deadly|B2|Gyilkos pillantást vetett rám.|She gave me a murderous look.
magyar|adj|Hungarian|A1|A nagyapám magyar volt.|My grandfather was Hungarian.
dokumentum|n|document|A2|Kinyomtattam a dokumentumot.|I have printed the document.
funkció|n|function; feature (of a device); office (a post)|B2|Mi ennek a gombnak a funkciója?|What is the function of this button?
vírus|n|virus|B1|Az influenzát vírus okozza.|Flu is caused by a virus.
kamera|n|camera (film or video)|A2|Nézz a kamerába!|Look into the camera.
harcol|v|to fight {valakiért/valamiért/valaki ellen/valami ellen/valakivel/valamivel}|B1|A magyarok a szabadságért harcoltak.|The Hungarians fought for freedom.
park|n|park|A1|Reggelente a parkban futok.|I run in the park in the mornings.
ideges|adj|nervous {valami miatt/valamitől}; irritated|A2|Vizsga előtt mindig ideges vagyok.|I am always nervous before an exam.
büntetés|n|punishment; fine; penalty|B1|Büntetést kellett fizetnem.|I had to pay a fine.
aggodalom|n|worry; concern; anxiety|B2|Nincs ok az aggodalomra.|There is no cause for worry.
elmesél|v|to tell (a whole story) {valakinek, valamit}|A2|Elmesélem a családom történetét.|I'll tell you my family's story.
meghallgat|v|to listen to (to the end); to hear out|A2|Meghallgattuk a híreket.|We listened to the news.
érvényes|adj|valid {valameddig}; applicable {valakire/valamire}|A2|Meddig érvényes az útlevele?|Until when is your passport valid?
csőd|n|bankruptcy; failure|B2|A cég a csőd szélén áll.|The firm is on the verge of bankruptcy.
rádió|n|radio|A1|Vezetés közben rádiót hallgatok.|I listen to the radio while driving.
kifejez|v|to express|B1|Nehezen fejezem ki magam.|I find it hard to express myself.
brit|adj|British|A2|A férjem brit állampolgár.|My husband is a British citizen.
női|adj|women's; female|A2|Hol találom a női cipőket?|Where can I find the women's shoes?
sürgős|adj|urgent|A2|Sürgős ügyben telefonálok.|I am calling about an urgent matter.
lefekszik|v|to go to bed; to lie down {valahova}; [informal] to sleep with {valakivel}|A1|Tízkor fekszem le.|I go to bed at ten.
kifejezés|n|expression; phrase; term|B1|Ezt a kifejezést nem ismerem.|I do not know this expression.
táska|n|bag|A1|Nehéz a táskám.|My bag is heavy.
közigazgatás|n|public administration|B2|Húsz éve dolgozom a közigazgatásban.|I have worked in public administration for twenty years.
állomás|n|station|A1|Kikísérlek az állomásra.|I will see you to the station.
szokás|n|custom; habit|A2|Nálunk ez a szokás.|This is the custom where we live.
ülés|n|seat; session; sitting; meeting (of a body)|B1|A gyerek a hátsó ülésen alszik.|The child is asleep on the back seat.
csinos|adj|pretty; smart (well dressed); good-looking|A2|Csinos vagy ebben a ruhában.|You look pretty in this dress.
leír|v|to write down; to describe|A2|Írja le a nevét, kérem!|Write down your name, please.
fenyeget|v|to threaten {valakit, valamivel}|B2|A főnök kirúgással fenyegette.|The boss threatened him with dismissal.
késik|v|to be late; to be delayed; to be slow (of a clock)|A1|A vonat tíz percet késik.|The train is ten minutes late.
hadsereg|n|army|B1|A nagyapám a hadseregben szolgált.|My grandfather served in the army.
megbocsát|v|to forgive {valakinek, valamit/valamiért}|B1|Bocsásson meg a késésért!|Forgive me for being late.
izgalmas|adj|exciting|A2|Izgalmas meccset láttunk.|We saw an exciting match.
dolgozó|n|worker; employee|B1|A gyárnak ötszáz dolgozója van.|The factory has five hundred workers.
bőr|n|skin; leather|A2|Ez a táska bőrből készült.|This bag is made of leather.
időpont|n|appointment; time and date|A2|Időpontot szeretnék foglalni.|I would like to book an appointment.
megír|v|to write (to the end); to let know in writing {valakinek, valamit}|A2|Megírtam az önéletrajzomat.|I've written my CV.
országos|adj|nationwide; national|B2|Holnap országos sztrájk lesz.|There will be a nationwide strike tomorrow.
feltesz|v|to put up {valamit, valahova}; to pose (a question) {valakinek, valamit}; to suppose; to put on (a hat or glasses)|B1|Felteszek néhány kérdést.|I'll ask a few questions.
tábla|n|sign; board; bar (of chocolate); blackboard|A2|Mi van a táblára írva?|What is written on the sign?
zöld|adj|green|A1|Zöld a lámpa, mehetünk.|The light is green; we can go.
elutasít|v|to reject; to refuse; to turn down|B2|Elutasították a kérelmemet.|My application was rejected.
járat|n|service (a bus or train route); flight; passage|A2|Törölték a londoni járatot.|The London flight has been cancelled.
másnap|adv|the next day|A2|Másnap továbbutaztunk.|The next day we travelled on.
arány|n|proportion; ratio; rate|B2|Nő az idősek aránya.|The proportion of elderly people is growing.
csendes|adj|quiet; silent|A2|Csendes szobát szeretnék.|I would like a quiet room.
őrült|adj|mad; crazy; insane|B1|Ez egy őrült ötlet!|This is a mad idea!
mozog|v|to move; to exercise|A2|Többet kellene mozognom.|I ought to exercise more.
véletlenül|adv|by accident; by chance; accidentally|A2|Véletlenül kitöröltem az üzenetet.|I deleted the message by accident.
vonal|n|line|B1|Megszakadt a vonal.|The line has gone dead.
miatta|pron|because of him; because of her; because of it|B1|Miatta késtünk el.|We were late because of him.
kellemes|adj|pleasant; nice|A2|Kellemes ünnepeket!|Happy holidays!
eső|n|rain|A1|Elállt az eső.|The rain has stopped.
csillag|n|star; asterisk|A2|Ma este látszanak a csillagok.|The stars are visible tonight.
közeli|adj|nearby; close|A2|Egy közeli faluban laknak.|They live in a nearby village.
hazamegy|v|to go home|A1|Munka után hazamegyek.|I go home after work.
megvesz|v|to buy (a particular thing)|A2|Megvettem a jegyeket.|I've bought the tickets.
mentő|n|ambulance; paramedic|A2|Hívják a mentőket!|Call an ambulance!
meddig|adv|until when; how long; how far|A1|Meddig maradtok?|How long are you staying?
növekedés|n|growth; increase|B2|Lassult a gazdasági növekedés.|Economic growth has slowed.
fejlesztés|n|development (of something); improvement|B2|A város sokat költ a közlekedés fejlesztésére.|The city spends a lot on the development of transport.
állami|adj|state; state-run; public (run by the state)|B1|A lányom állami iskolába jár.|My daughter goes to a state school.
máshol|adv|elsewhere; somewhere else|A2|Máshol olcsóbb.|It is cheaper elsewhere.
nyomozás|n|investigation (by the police)|B2|A rendőrség lezárta a nyomozást.|The police have closed the investigation.
regisztrál|v|to register {valahol/valamire}; to sign up {valahol/valamire}; to record|B1|Először regisztrálni kell a honlapon.|First you have to register on the website.
legfeljebb|adv|at most; at worst|B1|Legfeljebb egy órát maradok.|I will stay an hour at most.
üveg|n|bottle; glass (the material); jar|A1|Hoztam egy üveg bort.|I have brought a bottle of wine.
legközelebb|adv|next time; nearest|A2|Legközelebb én fizetek.|Next time I will pay.
indiai|adj|Indian (of India)|A2|Nyílt egy indiai étterem az utcánkban.|An Indian restaurant has opened in our street.
általa|pron|by him; by her; by it|B2|Elolvastam az általa ajánlott könyvet.|I have read the book recommended by her.
íz|n|taste; flavour; flavor|A2|Milyen az íze?|What does it taste like?
gyakori|adj|frequent; common|B1|A Nagy gyakori vezetéknév.|Nagy is a common surname.
idejön|v|to come here|A2|Idejönnél egy percre?|Would you come here for a minute?
osztrák|adj|Austrian|A2|Sopron közel van az osztrák határhoz.|Sopron is close to the Austrian border.
felkel|v|to get up; to rise (of the sun)|A1|Korán felkelek, mert sok a dolgom.|I get up early because I have a lot to do.
kinyit|v|to open (up); to unlock; to turn on (a tap)|A1|Kinyithatom az ablakot?|May I open the window?
teljesít|v|to fulfil; to perform; to fulfill; to grant (a wish)|B2|Minden feltételt teljesítettem.|I've met every condition.
felhasználó|n|user|B1|Minden felhasználónak saját jelszava van.|Every user has their own password.
valamennyi|pron|[formal] all; some (an amount)|B1|Valamennyi vendég megérkezett.|All the guests have arrived.
bonyolult|adj|complicated; complex|B1|Ez a szabály kicsit bonyolult.|This rule is a little complicated.
aranyos|adj|sweet (lovable); cute|A2|De aranyos ez a kiscica!|How sweet this kitten is!
elkerülés|n|avoidance|B2|A félreértések elkerülése érdekében mindent leírok.|To avoid misunderstandings, I will write everything down.
határozat|n|official decision; resolution; ruling|B2|Megkaptam a határozatot.|I have received the decision.
nyomtat|v|to print|A2|Hol tudok nyomtatni?|Where can I print?
megegyezik|v|to come to an agreement {valakivel, valamiben}; to be identical {valamivel}|B1|Megegyeztünk az árban.|We agreed on the price.
távozik|v|[formal] to leave {valahonnan}; [formal] to depart {valahonnan}|B2|A vendégek éjfélkor távoztak.|The guests left at midnight.
kimegy|v|to go out {valahova/valahonnan}; to go abroad|A1|Kimegyünk a kertbe.|We're going out into the garden.
kő|n|stone; rock|A2|A ház kőből épült.|The house is built of stone.
kitölt|v|to fill in; to pour out; to fill out; to serve (a sentence)|A2|Kérem, töltse ki a nyomtatványt!|Please fill in the form.
meglátogat|v|to visit {valakit/valamit}|A2|Vasárnap meglátogatjuk a nagyszüleinket.|On Sunday we're visiting our grandparents.
intézet|n|institute; children's home|B2|Az intézetben ötven kutató dolgozik.|Fifty researchers work at the institute.
villamos|n|tram; streetcar|A1|Szálljon fel a négyes villamosra!|Get on the number four tram.
egészségügyi|adj|health (before a noun); medical; sanitary|B1|Egészségügyi okokból nem dolgozhat.|He cannot work for health reasons.
szellem|n|ghost; spirit; intellect|B1|Hiszel a szellemekben?|Do you believe in ghosts?
várható|adj|expected; to be expected; likely|B1|Holnap eső várható.|Rain is expected tomorrow.
hálás|adj|grateful {valakinek, valamiért}; thankful {valakinek, valamiért}; rewarding|B1|Hálás vagyok a segítségért.|I am grateful for the help.
ebből|pron|out of this; from this; of this|A2|Ebből kérek fél kilót.|I would like half a kilo of this.
meggyőz|v|to convince {valakit, valamiről}; to persuade {valakit, valamiről}|B1|Meggyőztél, veled megyek.|You've convinced me, I'll go with you.
főiskola|n|college|A2|A főiskolán ismertem meg a férjemet.|I met my husband at college.
kijön|v|to come out {valahonnan}; to get along {valakivel}; to manage on (money) {valamiből}|A2|Jól kijövök a kollégáimmal.|I get along well with my colleagues.
öcs|n|younger brother; brother (younger)|A1|Az öcsém még iskolába jár.|My younger brother still goes to school.
élmény|n|experience (something lived through)|B1|Nagy élmény volt az utazás.|The journey was a great experience.
csúcs|n|peak; summit; record; tip|B1|A hegy csúcsán még van hó.|There is still snow on the peak of the mountain.
bemutatkozik|v|to introduce oneself {valakinek}|A1|Szeretnék bemutatkozni.|I'd like to introduce myself.
szeretet|n|love (for family or friends); affection|A2|Szeretettel gondolok rátok.|I think of you all with love.
felirat|n|inscription; subtitle; caption; sign (a notice)|B1|Magyar felirattal nézem a filmet.|I am watching the film with Hungarian subtitles.
lakó|n|resident; tenant; occupant|B1|A ház lakói jól ismerik egymást.|The residents of the building know each other well.
felmegy|v|to go up {valahova}; to rise (of prices)|A2|Felmegyünk a várba.|We're going up to the castle.
színésznő|n|actress|A2|A lányom színésznő szeretne lenni.|My daughter would like to be an actress.
keleti|adj|eastern; east; oriental|A2|Az ország keleti részén születtem.|I was born in the eastern part of the country.
hús|n|meat; flesh|A1|Nem eszem húst.|I do not eat meat.
motor|n|engine; motorbike; motorcycle; motor|A2|Nem indul a motor.|The engine won't start.
kiállít|v|to issue (a document); to exhibit; to send off (in sport)|B2|Hol állították ki az útlevelét?|Where was your passport issued?
rajzol|v|to draw (a picture)|A2|A kislány egy házat rajzol.|The little girl is drawing a house.
titeket|pron|you (as the object, several people)|A2|Várunk titeket!|We are waiting for you!
sziasztok|interj|hi (to several people, informal); bye (to several people, informal)|A1|Sziasztok, gyerekek!|Hi, children!
kereskedelmi|adj|commercial; trade (before a noun)|B2|Ritkán nézek kereskedelmi csatornákat.|I rarely watch commercial channels.
tanú|n|witness|B1|A bátyám volt a tanú az esküvőn.|My elder brother was the witness at the wedding.
parancs|n|order; command|B1|A katonák teljesítették a parancsot.|The soldiers carried out the order.
üdv|interj|[informal] greetings; [informal] hi; [informal] regards (ending a message)|B1|Üdv mindenkinek!|Greetings to everyone!
hegy|n|mountain; hill|A1|A Kékes az ország legmagasabb hegye.|Kékes is the country's highest mountain.
megfigyelő|n|observer|B2|Megfigyelőként vettem részt az ülésen.|I attended the meeting as an observer.
járó|adj|due (owed to someone); involving (with -val); going (regularly)|B2|Megkaptam a nekem járó pénzt.|I have received the money due to me.
egyfajta|pron|a kind of; a sort of|B1|A lecsó egyfajta zöldséges étel.|Lecsó is a kind of vegetable dish.
verzió|n|version|B1|Letöltöttem a program új verzióját.|I have downloaded the new version of the program.
erdő|n|forest; wood (trees); woods|A2|Gombát szedtünk az erdőben.|We picked mushrooms in the forest.
fényképez|v|to photograph; to take photos|A2|Szeretek madarakat fényképezni.|I like photographing birds.
ígéret|n|promise|B1|Betartotta az ígéretét.|He kept his promise.
tiéd|pron|yours (one person, informal)|A2|A tiéd ez a toll?|Is this pen yours?
ugyanolyan|pron|the same kind of; just as|B1|Ugyanolyan magas, mint az apja.|He is just as tall as his father.
pálya|n|track; pitch; career; court (for tennis); field (for sport); orbit|B1|A futók már a pályán vannak.|The runners are already on the track.
alapítvány|n|foundation (a charity or trust)|B2|Az alapítvány beteg gyerekeket támogat.|The foundation supports sick children.
szer|n|substance; remedy; drug|B2|Ez a szer mérgező.|This substance is poisonous.
lehet|v|to be possible {-ni}; to be allowed {-ni}; may be (lehet, hogy: maybe); can be|A1|Itt lehet kártyával fizetni?|Is it possible to pay by card here?
mérges|adj|angry {valakire/valamire}; poisonous; venomous|A2|Ne légy mérges rám!|Don't be angry with me!
eladás|n|sale; selling|B1|A ház eladása fél évig tartott.|The sale of the house took six months.
pozíció|n|position; post (a job)|B2|Vezető pozícióban dolgozik.|She works in a senior position.
gól|n|goal (scored)|A2|Ki rúgta az első gólt?|Who scored the first goal?
lyuk|n|hole|A2|Lyuk van a zsebemen.|There is a hole in my pocket.
sárga|adj|yellow|A1|Budapesten sárgák a villamosok.|The trams in Budapest are yellow.
kutat|v|to research {valamit}; to search {valaki után/valami után}; to rummage {valahol}|B1|A családom történetét kutatom.|I'm researching my family's history.
alapvető|adj|basic; fundamental; essential|B2|A tanulás alapvető jog.|Education is a basic right.
eredeti|adj|original; genuine|B1|Az eredeti példányt visszakapja.|You will get the original copy back.
forradalom|n|revolution|B1|A forradalom 1956. október 23-án tört ki.|The revolution broke out on 23 October 1956.
illik|v|to suit {valakihez/valamihez}; to be proper {-ni}; to go with {valakihez/valamihez}; to fit {valahova}|B1|Ez a sál illik a kabátodhoz.|This scarf goes with your coat.
pozitív|adj|positive|B1|Pozitív választ kaptam.|I got a positive answer.
tea|n|tea|A1|Citrommal kérem a teát.|I would like my tea with lemon.
születés|n|birth|A2|A fiam születése után költöztünk ide.|We moved here after my son's birth.
mindazonáltal|adv|[formal] nevertheless; [formal] nonetheless|B2|A terv drága, mindazonáltal támogatjuk.|The plan is expensive; nevertheless, we support it.
terhes|adj|pregnant; burdensome|B1|A nővérem terhes.|My elder sister is pregnant.
részeg|adj|drunk|B1|A sofőr részeg volt.|The driver was drunk.
kerület|n|district (of a city); perimeter; circumference|A2|Budapestnek huszonhárom kerülete van.|Budapest has twenty-three districts.
klasszikus|adj|classical; classic|B1|Este klasszikus zenét hallgatok.|In the evening I listen to classical music.
különbözik|v|to differ {valakitől/valamitől}; to be different {valakitől/valamitől}|B1|A magyar nagyon különbözik az angoltól.|Hungarian differs a lot from English.
alkalmazás|n|app; application (use); employment|B1|Letöltöttem egy új alkalmazást.|I have downloaded a new app.
felajánl|v|to offer {valakinek, valamit}; to volunteer; to donate|B1|Felajánlotta a segítségét.|She offered her help.
tükör|n|mirror|A2|Nézz a tükörbe!|Look in the mirror!
összeomlás|n|collapse; breakdown|B2|A híd összeomlását az árvíz okozta.|The collapse of the bridge was caused by the flood.
zsaru|n|[informal] cop|B2|Vigyázz, jönnek a zsaruk!|Look out, the cops are coming!
szék|n|chair|A1|Hozok még egy széket.|I will bring one more chair.
felad|v|to give up; to post (a letter); to mail; to check in (luggage); to set (homework)|B1|Szeretnék feladni egy csomagot.|I'd like to post a parcel.
temető|n|cemetery; graveyard|B1|A dédszüleim ebben a temetőben nyugszanak.|My great-grandparents rest in this cemetery.
ideig|adv|for a time (egy ideig: for a while)|A2|Egy ideig Bécsben laktam.|I lived in Vienna for a while.
alak|n|shape; figure; form (of a word); [informal] character (a person)|B1|Milyen az asztal alakja?|What shape is the table?
tartózkodik|v|to stay (in a place) {valahol}; to reside {valahol}; to abstain {valamitől}; to refrain {valamitől}|B2|Mióta tartózkodik Magyarországon?|How long have you been staying in Hungary?
kapcsol|v|to switch; to connect {valamit, valamihez}; to put through (on the phone); [informal] to catch on|B1|Kapcsolj egy másik csatornára!|Switch to another channel.
nép|n|people (a nation); nation; folk|B1|Minden népnek megvannak a szokásai.|Every people has its own customs.
tilos|adj|forbidden {-ni}; prohibited {-ni}|A1|Itt tilos a dohányzás.|Smoking is forbidden here.
nyilvánvaló|adj|obvious; evident|B2|Nyilvánvaló, hogy tévedett.|It is obvious that he was wrong.
elküld|v|to send (off) {valakinek, valamit}; to send away; to dismiss (from a job)|A2|Elküldtem az iratokat.|I've sent off the documents.
elv|n|principle|B2|Ez ellenkezik az elveimmel.|This goes against my principles.
fiók|n|drawer; branch (of a bank); account (online)|A2|A kanalak a felső fiókban vannak.|The spoons are in the top drawer.
típus|n|type; model (of a product)|B1|Melyik típust ajánlja?|Which type do you recommend?
sose|adv|[informal] never|A2|Sose láttam még a tengert.|I have never seen the sea.
ismétel|v|to repeat; to revise (a lesson); to review (a lesson)|A2|Este az új szavakat ismételjük.|In the evening we go over the new words.
virág|n|flower; blossom|A1|Virágot vittem anyámnak.|I took my mother flowers.
november|n|November|A1|Novemberben gyakori a köd.|Fog is common in November.
hátra|adv|backwards; to the back; back; left (hátravan: still to come)|A2|Lépjen hátra!|Step back.
fajta|n|kind; sort; breed; variety|A2|Milyen fajta kutyád van?|What breed of dog do you have?
megkeres|v|to look for and find; to contact; to look up; to earn|A2|Megkeresem a szót a szótárban.|I'll look the word up in the dictionary.
idéz|v|to quote {valakit/valamit}; to summon; to call to mind|B2|A tanár gyakran idézi Petőfit.|The teacher often quotes Petőfi.
professzor|n|professor|B1|A professzor történelmet tanít az egyetemen.|The professor teaches history at the university.
délelőtt|n|morning (from about nine until noon); in the morning|A1|Délelőtt dolgozom.|I work in the morning.
konyha|n|kitchen; cuisine|A1|A konyhában reggelizünk.|We have breakfast in the kitchen.
ügyes|adj|skilful {valamiben}; clever; skillful {valamiben}; handy|A2|Ügyes szerelőt keresek.|I am looking for a skilful mechanic.
kizárólag|adv|exclusively; only; solely|B2|Kizárólag készpénzt fogadunk el.|We accept cash only.
használat|n|use; usage|B1|A medence használata ingyenes.|Use of the pool is free.
halász|n|fisherman|B1|A halászok hajnalban indulnak a tóra.|The fishermen set out on the lake at dawn.
nálunk|pron|at our place; in our country; on us (with us)|A2|Nálunk hétkor van a vacsora.|At our place dinner is at seven.
bor|n|wine|A1|Egri bort ittunk.|We drank wine from Eger.
támad|v|to attack {valakit/valamit/valakire/valamire}; to arise (of an idea or a wind)|B1|A kutya a postásra támadt.|The dog attacked the postman.
ujj|n|finger; toe; sleeve|A2|Elvágtam az ujjam.|I have cut my finger.
abba|pron|into that|A2|Tedd abba a dobozba!|Put it into that box.
sima|adj|smooth; plain; straight (of hair)|B1|Sima joghurtot kérek.|I would like plain yoghurt.
befolyásol|v|to influence; to affect|B2|Az időjárás befolyásolja a hangulatomat.|The weather influences my mood.
szoros|adj|tight; close|B1|Ez az öv túl szoros.|This belt is too tight.
rendező|n|director (of a film or play); organiser; organizer|B1|Ki a film rendezője?|Who is the director of the film?
vágyik|v|to long for {valakire/valamire/valaki után/valami után}; to long to be (somewhere) {valahova}|B1|Egy kis nyugalomra vágyom.|I long for a little peace.
kés|n|knife|A1|Ez a kés nem vág.|This knife does not cut.
állítólag|adv|allegedly; supposedly; apparently|B1|Állítólag holnap havazni fog.|Supposedly it is going to snow tomorrow.
valamelyik|pron|one of them; one or other|B1|Valamelyik nap felhívlak.|I will call you one of these days.
meglepő|adj|surprising|B1|Meglepő választ kaptam.|I got a surprising answer.
orr|n|nose; toe (of a shoe); bow (of a ship)|A1|Folyik az orrom.|My nose is running.
terem|n|hall; room (large, public); classroom|A2|Melyik teremben lesz a vizsga?|Which room will the exam be in?
póló|n|T-shirt; [informal] water polo|A1|Nyáron pólóban járok.|In summer I wear a T-shirt.
nevet|v|to laugh {valakin/valamin}|A2|Sokat nevettünk a viccen.|We laughed a lot at the joke.
szemét|n|rubbish; garbage; trash; litter; [informal] nasty person|A2|Levinnéd a szemetet?|Would you take the rubbish down?
játékos|n|player; playful (as an adjective)|A2|Egy csapatban tizenegy játékos van.|There are eleven players in a team.
nyugati|adj|western; west|A2|Sopron a nyugati határ közelében van.|Sopron is near the western border.
stratégia|n|strategy|B2|Új stratégiára van szükségünk.|We need a new strategy.
otthon|adv|at home|A1|Otthon magyarul beszélünk.|We speak Hungarian at home.
fasz|n|[vulgar] dick
olaj|n|oil|A2|Forró olajban sütjük.|We fry it in hot oil.
növel|v|to increase (something); to raise|B2|A dohányzás növeli a betegség kockázatát.|Smoking increases the risk of illness.
csaj|n|[informal] girl; [informal] chick; [informal] girlfriend|B1|Ki az a csaj a pultnál?|Who is that girl at the bar?
hozzám|pron|to me; to my place|A2|Gyere át hozzám este!|Come over to my place this evening.
bármelyik|pron|any; either; whichever|B1|Bármelyik nap jó nekem.|Any day is fine for me.
ugyanúgy|adv|in the same way|B1|Ugyanúgy főzöm, ahogy anyám.|I cook it the same way as my mother.
előzetes|adj|preliminary; prior; advance (before a noun)|B2|Ezek csak előzetes eredmények.|These are only preliminary results.
következmény|n|consequence|B2|Ennek súlyos következményei lesznek.|This will have serious consequences.
narancs|n|orange (the fruit)|A1|Kérek egy kiló narancsot.|I would like a kilo of oranges.
fogalmaz|v|to phrase; to draft; to put into words|B2|Próbálj egyszerűbben fogalmazni!|Try to phrase it more simply.
hátha|part|in case; maybe (hopefully)|B1|Kérdezd meg, hátha tudja!|Ask him, maybe he knows!
édesanya|n|mother (respectful)|A1|Édesanyámtól tanultam magyarul.|I learnt Hungarian from my mother.
tudományos|adj|scientific; academic|B1|Erre nincs tudományos bizonyíték.|There is no scientific evidence for this.
robot|n|robot; drudgery|B1|A gyárban robotok szerelik össze az autókat.|Robots assemble the cars in the factory.
fölött|postp|above; over|A2|Repülő száll a város fölött.|A plane is flying over the town.
sebesség|n|speed; gear (of a car)|B1|A vonat nagy sebességgel haladt.|The train was travelling at high speed.
készen|adv|ready; finished; ready-made|A2|Készen vagy már?|Are you ready yet?
apró|adj|tiny; minor; small (of change)|A2|Nem látom az apró betűket.|I cannot see the tiny letters.
generáció|n|generation|B1|Három generáció él egy házban.|Three generations live in one house.
anyuka|n|mummy; mother; mum; mom; mommy|A1|Hol van az anyukád?|Where is your mummy?
nehogy|conj|so that … not; mind you don't; lest|B1|Siess, nehogy elkéss!|Hurry, so that you are not late!
magányos|adj|lonely; solitary|B1|Eleinte magányos voltam a városban.|At first I was lonely in the city.
kimond|v|to pronounce; to say out loud; to declare|B1|Nehéz kimondani ezt a szót.|This word is hard to pronounce.
egészséges|adj|healthy|A2|A zöldség egészséges.|Vegetables are healthy.
lényeges|adj|essential; important; substantial|B2|Kihagytál egy lényeges részletet.|You left out an essential detail.
meghív|v|to invite {valakit, valahova}; to treat (pay for) {valakit, valamire}|A2|Meghívtuk a barátainkat vacsorára.|We invited our friends to dinner.
tájékoztat|v|to inform {valakit, valamiről}; to brief {valakit, valamiről}|B2|Tájékoztatjuk Önt a döntésről.|We will inform you of the decision.
azelőtt|adv|before that; formerly|B1|Azelőtt sosem jártam külföldön.|Before that I had never been abroad.
naponta|adv|daily; every day; per day|A2|Naponta húsz szót tanulok meg.|I learn twenty words a day.
megvizsgál|v|to examine; to inspect|B1|Az orvos megvizsgálta a torkomat.|The doctor examined my throat.
bátor|adj|brave; courageous|A2|A bátor tűzoltó megmentette a gyereket.|The brave firefighter saved the child.
`;
